import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactElement, type ReactNode, type RefObject } from "react";
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollView,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN_STYLE, SPACING, TAB_BAR_OVERLAP } from "../../theme/layout";
import { useEntranceStyle } from "../../theme/motion";
import { AfterFirstPaint } from "./AfterFirstPaint";
import { FieldScrollView } from "./FieldScrollView";
import { ScreenBackground } from "./ScreenBackground";

interface ScreenProps {
  children: ReactNode;
  /** Fixed above the body. */
  header?: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** False gives an unpadded body for a list, which takes `LIST_CONTENT_STYLE`. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  contentStyle,
  scrollRef,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const fadeStyle = useEntranceStyle("fade");
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    marginTop: Math.max(insets.top, SPACING.sm),
    marginBottom: footer ? insets.bottom : 0,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  // Without a footer the content scrolls behind the tab bar or the home indicator.
  const bottomStyle = { paddingBottom: SPACING.md + (isInsideTabs ? TAB_BAR_OVERLAP : insets.bottom) };

  return (
    <ScreenBackground>
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, safeAreaStyle]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        <AfterFirstPaint>
          <Animated.View style={[styles.fill, fadeStyle]}>
            {isScrollable ? (
              <FieldScrollView
                ref={scrollRef}
                // Lets a hardware keyboard scroll a screen that holds only text.
                tabIndex={0}
                contentContainerStyle={[styles.content, !footer && bottomStyle, contentStyle]}
              >
                {children}
              </FieldScrollView>
            ) : (
              <View style={[styles.fill, COLUMN_STYLE, contentStyle]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </AfterFirstPaint>
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const PADDED_COLUMN_STYLE = { ...COLUMN_STYLE, paddingHorizontal: SPACING.gutter };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...PADDED_COLUMN_STYLE, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  content: {
    ...PADDED_COLUMN_STYLE,
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  footer: { ...PADDED_COLUMN_STYLE, gap: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
