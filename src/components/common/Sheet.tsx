import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_STYLE, RADII, SPACING } from "../../theme/layout";
import { useEntranceStyle } from "../../theme/motion";
import { useTheme } from "../../theme/useTheme";
import { AfterFirstPaint } from "./AfterFirstPaint";
import { AppText } from "./AppText";
import { FieldScrollView } from "./FieldScrollView";
import { GuardedPressable } from "./GuardedPressable";
import { IconButton } from "./IconButton";
import { ModalLayer } from "./ModalLayer";
import { useDragToDismiss } from "./useDragToDismiss";

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  onClose(): void;
}

/** A bottom sheet, shown while mounted. To open a second one above it, render that among `children`. */
export function Sheet({ title, children, footer, onClose }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { gesture, offsetY } = useDragToDismiss(onClose);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const fadeStyle = useEntranceStyle("fade");
  const slideStyle = useEntranceStyle("slide");
  const panelStyle = {
    backgroundColor: colors.background,
    borderColor: colors.inset,
    paddingBottom: insets.bottom,
  };

  return (
    <ModalLayer accessibilityLabel={title} onRequestClose={() => onClose()}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
      >
        <GuardedPressable tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <AfterFirstPaint>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + SPACING.sm }]}
        >
          <Animated.View style={[styles.column, slideStyle]}>
            <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle, dragStyle]}>
              <GestureDetector gesture={gesture}>
                <View collapsable={false} style={styles.header}>
                  <View style={[styles.handle, { backgroundColor: colors.placeholder }]} />
                  <View style={styles.titleRow}>
                    <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
                      {title}
                    </AppText>
                    <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
                  </View>
                </View>
              </GestureDetector>
              <FieldScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                {children}
              </FieldScrollView>
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Animated.View>
          </Animated.View>
        </KeyboardAvoidingView>
      </AfterFirstPaint>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  column: { ...COLUMN_STYLE, flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
  handle: { alignSelf: "center", width: 40, height: 4, borderRadius: RADII.pill, opacity: 0.5 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
});
