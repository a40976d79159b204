import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { DARK_THEME } from "../../theme/colors";
import { COLUMN_STYLE, MAX_COLUMN_WIDTH, SPACING } from "../../theme/layout";
import { useEntranceStyle } from "../../theme/motion";
import { Entrance } from "../common/Entrance";
import { RadialGradientFill } from "../common/RadialGradientFill";
import { RayBackdrop } from "./RayBackdrop";

const MIN_ARTWORK_SIZE = 130;
/** The height kept for the text and the action at a font scale of 1. */
const RESERVED_HEIGHT = 250;

interface CelebrationLayoutProps {
  /** Names the dialog and is spoken on mount. */
  announcement: string;
  renderArtwork(size: number): ReactNode;
  /** The text under the artwork. */
  children: ReactNode;
  action: ReactNode;
}

/** Fills its parent, and is dark in both colour schemes. */
export function CelebrationLayout({
  announcement,
  renderArtwork,
  children,
  action,
}: CelebrationLayoutProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle("fade");
  const availableHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT * fontScale;
  const artworkSize = Math.max(Math.min(width, availableHeight, MAX_COLUMN_WIDTH), MIN_ARTWORK_SIZE);
  useAnnouncement(announcement);

  return (
    <Animated.View role="dialog" aria-modal aria-label={announcement} style={[styles.overlay, entranceStyle]}>
      <StatusBar style="light" />
      <RadialGradientFill
        color={DARK_THEME.gradients.brand[0]}
        ellipse={{ cx: 50, cy: 38, rx: 220, ry: 84 }}
      />
      <View style={[styles.content, { paddingTop: insets.top }]}>
        <View style={{ width: artworkSize, height: artworkSize }}>
          <RayBackdrop />
          {renderArtwork(artworkSize)}
        </View>
        <Entrance index={3} style={styles.textColumn}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
            {children}
          </ScrollView>
        </Entrance>
      </View>
      {action}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    backgroundColor: DARK_THEME.colors.background,
  },
  content: { flex: 1, alignItems: "center", justifyContent: "center" },
  textColumn: { ...COLUMN_STYLE, flexShrink: 1 },
  text: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
});
