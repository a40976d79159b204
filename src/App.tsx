import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ErrorBoundary } from "./components/common/ErrorBoundary";
import { AdaptersContext, type AppAdapters } from "./hooks/useAdapters";
import { AppStoreContext } from "./hooks/useAppStore";
import { useSplashScreen } from "./hooks/useSplashScreen";
import { useStartup } from "./hooks/useStartup";
import { WindowSizeContext } from "./hooks/useWindowSize";
import { AppShell } from "./navigation/AppShell";
import { ErrorScreen } from "./screens/ErrorScreen/ErrorScreen";
import { DARK_THEME, LIGHT_THEME } from "./theme/colors";
import { FONT_ASSETS } from "./theme/fontAssets";
import { ThemeContext } from "./theme/useTheme";

export function App({ adapters }: { adapters: AppAdapters }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { state, restartApp } = useStartup(adapters);
  const isReady = state.status !== "loading" && (areFontsLoaded || fontError !== null);
  useSplashScreen(isReady);

  function renderError(error: unknown): ReactElement {
    return <ErrorScreen error={error} onRetry={restartApp} />;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <DisplayProvider>
            <StatusBar style="auto" />
            {isReady && state.status === "failed" && renderError(state.error)}
            {isReady && state.status === "ready" && (
              <ErrorBoundary renderFallback={renderError}>
                <AppStoreContext value={state.store}>
                  <AppShell />
                </AppStoreContext>
              </ErrorBoundary>
            )}
          </DisplayProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function DisplayProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const windowSize = useWindowDimensions();
  return (
    <ThemeContext value={theme}>
      <WindowSizeContext value={windowSize}>{children}</WindowSizeContext>
    </ThemeContext>
  );
}
