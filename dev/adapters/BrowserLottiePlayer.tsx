import lottie from "lottie-web/build/player/lottie_light";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import type { LottiePlayerProps } from "../../src/adapters/NativeViews";

export function BrowserLottiePlayer({ source, size, onFinish }: LottiePlayerProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    const container = containerRef.current;
    if (container === null) return;
    // lottie-web mutates `animationData`.
    const animation = lottie.loadAnimation({
      container,
      animationData: structuredClone(source),
      loop: false,
    });
    animation.addEventListener("complete", () => handleFinish());
    return () => animation.destroy();
  }, [source]);

  return <div ref={containerRef} aria-hidden style={{ width: size, height: size }} />;
}
