import type { ReactElement } from "react";
import type { DateTimePickerProps } from "../../adapters/NativeViews";
import { toLocalDate } from "../../domain/localDate";
import { useAdapters } from "../../hooks/useAdapters";
import { useFormatter } from "../../hooks/useFormatter";
import { Field, type FieldProps } from "./Field";
import { FieldBox } from "./FieldBox";

type DateTimeFieldProps = Pick<FieldProps, "label" | "hint"> &
  Pick<DateTimePickerProps, "mode" | "value" | "onChange">;

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useAdapters();
  const { formatDateWithYear, formatTime } = useFormatter();
  return (
    <Field {...fieldProps}>
      <FieldBox icon={mode === "date" ? "calendar-outline" : "time-outline"}>
        <DateTimePicker
          mode={mode}
          value={value}
          formattedValue={mode === "date" ? formatDateWithYear(toLocalDate(value)) : formatTime(value)}
          accessibilityLabel={fieldProps.label}
          onChange={onChange}
        />
      </FieldBox>
    </Field>
  );
}
