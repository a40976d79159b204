import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

interface DragToDismiss {
  gesture: PanGesture;
  offsetY: SharedValue<number>;
}

export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const offsetY = useSharedValue(0);
  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      offsetY.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      // Also after a dismissal, since onDismiss may keep the view mounted to ask for confirmation.
      offsetY.set(withTiming(0));
    });
  return { gesture, offsetY };
}
