import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ComponentType, ReactElement } from "react";
import { Platform, StyleSheet } from "react-native";
import { AppText } from "../../components/common/AppText";
import { Touchable } from "../../components/common/Touchable";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import type { DateTimePickerProps } from "../NativeViews";

function IosDateTimePicker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps): ReactElement {
  const { isDark, tones } = useTheme();
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display="compact"
      accessibilityLabel={accessibilityLabel}
      accentColor={tones.violet.foreground}
      themeVariant={isDark ? "dark" : "light"}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** On Android, mounting the library's component opens its dialog, so a button opens it imperatively. */
function AndroidDateTimePicker({
  mode,
  value,
  formattedValue,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, tones } = useTheme();

  function openDialog(): void {
    const dialogButton = { textColor: tones.violet.foreground };
    DateTimePickerAndroid.open({
      mode,
      value,
      positiveButton: dialogButton,
      negativeButton: dialogButton,
      onValueChange: (_event, date) => onChange(date),
    });
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={formattedValue}
      style={[styles.button, { backgroundColor: colors.inset }]}
      onPress={openDialog}
    >
      <AppText variant="bodyStrong">{formattedValue}</AppText>
    </Touchable>
  );
}

export const DeviceDateTimePicker: ComponentType<DateTimePickerProps> =
  Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({
  button: { justifyContent: "center", paddingHorizontal: SPACING.md, borderRadius: RADII.tile },
});
