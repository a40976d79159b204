import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While `onBack` is not null, Android Back calls it instead of leaving the screen. */
export function useAndroidBack(onBack: (() => void) | null): void {
  const isEnabled = Platform.OS === "android" && onBack !== null;
  const handleBackPress = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
