import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { KeypadKey } from "../../domain/amountInput";
import { useAdapters } from "../../hooks/useAdapters";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

const KEY_ROWS: readonly (readonly KeypadKey[])[] = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
  ["decimal", "0", "delete"],
];
const LABEL_BY_KEY: Partial<Record<KeypadKey, string>> = {
  decimal: "Decimal separator",
  delete: "Delete digit",
};
const KEY_HEIGHTS = { regular: CONTROL_HEIGHT, large: 66 };

interface KeypadProps {
  onKeyPress(key: KeypadKey): void;
  hasDecimalKey?: boolean;
  isDisabled?: boolean;
  /** Short screens get the minimum height at either size. */
  size?: keyof typeof KEY_HEIGHTS;
}

export const Keypad = memo(function Keypad({
  onKeyPress,
  hasDecimalKey,
  isDisabled,
  size = "regular",
}: KeypadProps): ReactElement {
  const { haptics, locale } = useAdapters();
  const { colors, shadows } = useTheme();
  const { isShort } = useCompactLayout();
  const gap = isShort ? 6 : SPACING.sm;
  const keyStyle = {
    minHeight: isShort ? MIN_TOUCH_SIZE : KEY_HEIGHTS[size],
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  };

  function pressKey(key: KeypadKey): void {
    haptics.playPattern("tap");
    onKeyPress(key);
  }

  function renderKey(key: KeypadKey): ReactElement {
    if (key === "decimal" && !hasDecimalKey) return <View key={key} style={styles.key} />;
    return (
      <Touchable
        key={key}
        aria-label={LABEL_BY_KEY[key] ?? key}
        disabled={isDisabled}
        onPress={() => pressKey(key)}
        style={[styles.key, keyStyle]}
      >
        {key === "delete" ? (
          <Icon name="backspace-outline" size={26} />
        ) : (
          <AppText variant="key">{key === "decimal" ? locale.decimalSeparator : key}</AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={{ gap }}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={[styles.row, { gap }]}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  // Yoga adds the free space to minWidth, so the empty key needs the same minWidth as the buttons.
  key: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
  },
});
