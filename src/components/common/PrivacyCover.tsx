import { useEffect, useState, type ReactElement } from "react";
import { AppState, StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/useTheme";
import { Piggy } from "../artwork/Piggy";

/** Covers its window outside the foreground, so neither the app switcher nor an expired session shows a balance. */
export function PrivacyCover(): ReactElement | null {
  const { colors } = useTheme();
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => {
    // iOS reports "inactive", not "background", while the app switcher shows the app.
    const subscription = AppState.addEventListener("change", (appState) =>
      setIsAppActive(appState === "active"),
    );
    return () => subscription.remove();
  }, []);

  if (isAppActive) return null;
  return (
    <View
      testID="privacy-cover"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
    >
      <Piggy size={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: "center", justifyContent: "center" },
});
