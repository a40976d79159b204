import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useWindowSize } from "../../hooks/useWindowSize";
import { DARK_THEME } from "../../theme/colors";
import { COLUMN_STYLE, MAX_COLUMN_WIDTH, SPACING } from "../../theme/layout";
import { useEntranceStyle } from "../../theme/motion";
import { PictureFill, type PictureSource } from "../artwork/Picture";
import { AfterFirstPaint } from "../common/AfterFirstPaint";
import { Entrance } from "../common/Entrance";

const BACKDROP: PictureSource = require("../../../assets/pictures/backdrops/celebration.webp");
const RAYS: PictureSource = require("../../../assets/pictures/backdrops/rays.webp");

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
  const { width, height, fontScale } = useWindowSize();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle("fade");
  const availableHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT * fontScale;
  const artworkSize = Math.max(Math.min(width, availableHeight, MAX_COLUMN_WIDTH), MIN_ARTWORK_SIZE);
  useAnnouncement(announcement);

  return (
    <Animated.View role="dialog" aria-modal aria-label={announcement} style={[styles.overlay, entranceStyle]}>
      <StatusBar style="light" />
      <PictureFill source={BACKDROP} />
      <AfterFirstPaint>
        <View style={[styles.content, { paddingTop: insets.top }]}>
          <View style={{ width: artworkSize, height: artworkSize }}>
            <View style={styles.rays}>
              <PictureFill source={RAYS} />
            </View>
            {renderArtwork(artworkSize)}
          </View>
          <Entrance index={3} style={styles.textColumn}>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
              {children}
            </ScrollView>
          </Entrance>
        </View>
        {action}
      </AfterFirstPaint>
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
  rays: { position: "absolute", inset: 0, pointerEvents: "none", transform: [{ scale: 2.1 }] },
  textColumn: { ...COLUMN_STYLE, flexShrink: 1 },
  text: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter },
});
