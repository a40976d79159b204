import type { ReactElement, ReactNode } from "react";
import { ListRow } from "../common/ListRow";
import { Toggle } from "./Toggle";

interface SwitchRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** A row of a card that toggles wherever it is pressed. */
export function SwitchRow({ label, description, leading, ...toggleProps }: SwitchRowProps): ReactElement {
  return (
    <Toggle accessibilityLabel={label} {...toggleProps}>
      <ListRow title={label} subtitle={description} leading={leading} />
    </Toggle>
  );
}
