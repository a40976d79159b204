import type { ReactElement } from "react";
import { SegmentedControl, type SegmentedControlProps } from "../common/SegmentedControl";
import { Field, type FieldProps } from "./Field";

type SegmentedFieldProps<Value> = Omit<SegmentedControlProps<Value>, "accessibilityLabel"> &
  Pick<FieldProps, "label" | "hint">;

export function SegmentedField<Value>({
  label,
  hint,
  ...controlProps
}: SegmentedFieldProps<Value>): ReactElement {
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl accessibilityLabel={label} {...controlProps} />
    </Field>
  );
}
