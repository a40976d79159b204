import { hide } from "expo-splash-screen";
import { useEffect } from "react";

export function useSplashScreen(isAppReady: boolean): void {
  useEffect(() => {
    if (isAppReady) hide();
  }, [isAppReady]);
}
