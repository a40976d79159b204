import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/layout";
import { AppText } from "../common/AppText";
import { FieldError } from "./FieldError";

export interface FieldProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string | null;
}

/** The label, hint and error around a control. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="muted" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      {hint && !error ? (
        <AppText variant="caption" color="muted" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  hint: { paddingHorizontal: SPACING.xs },
});
