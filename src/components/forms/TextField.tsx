import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { getTextLength } from "../../domain/text";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { MIN_TOUCH_SIZE } from "../../theme/layout";
import { getMaxFontScale, TYPOGRAPHY } from "../../theme/typography";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import type { IconName } from "../common/Icon";
import { Field, type FieldProps } from "./Field";
import { FieldBox } from "./FieldBox";

interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  value: string;
  /** Shows a code-point counter. Longer text is kept, so that validation can report it. */
  maxLength?: number;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  value,
  maxLength,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, tones } = useTheme();
  const { hasLargeText } = useCompactLayout();
  const [isFocused, setIsFocused] = useState(false);
  const length = getTextLength(value);
  const isTooLong = maxLength !== undefined && length > maxLength;
  // Large text needs the counter's width until the limit matters.
  const hasCounter = maxLength !== undefined && (!hasLargeText || isTooLong);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <FieldBox icon={icon} isFocused={isFocused} hasError={Boolean(error) || isTooLong}>
        <TextInput
          aria-label={label}
          value={value}
          // iOS number pads have no return key; with this hint they get a Done button.
          enterKeyHint="done"
          placeholderTextColor={colors.muted}
          cursorColor={tones.violet.foreground}
          maxFontSizeMultiplier={getMaxFontScale("body")}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {hasCounter && (
          <AppText variant="caption" color={isTooLong ? "error" : "muted"}>
            {`${length}/${maxLength}`}
          </AppText>
        )}
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    // FieldBox draws the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
