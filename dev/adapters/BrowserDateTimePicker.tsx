import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";
import type { ReactElement } from "react";
import type { DateTimePickerProps } from "../../src/adapters/NativeViews";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function BrowserDateTimePicker({
  mode,
  value,
  formattedValue,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <span className="date-time-picker">
      <span aria-hidden>{formattedValue}</span>
      <input
        type={mode}
        required
        aria-label={accessibilityLabel}
        max="9999-12-31"
        value={lightFormat(value, INPUT_FORMATS[mode])}
        onChange={({ target }) => {
          if (target.value !== "") onChange(parse(target.value, INPUT_FORMATS[mode], value));
        }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
      />
    </span>
  );
}
