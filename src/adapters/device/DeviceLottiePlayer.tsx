import LottieView from "lottie-react-native";
import type { ReactElement } from "react";
import type { LottiePlayerProps } from "../NativeViews";

export function DeviceLottiePlayer({ source, size, onFinish }: LottiePlayerProps): ReactElement {
  return (
    <LottieView
      source={source}
      autoPlay
      loop={false}
      style={{ width: size, height: size }}
      onAnimationFinish={() => onFinish()}
      onAnimationFailure={() => onFinish()}
    />
  );
}
