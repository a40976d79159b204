import type { ReactElement } from "react";
import { IconButton } from "../common/IconButton";
import { TextField } from "./TextField";

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton = (
    <IconButton
      icon="close-circle"
      accessibilityLabel="Clear search"
      variant="plain"
      onPress={() => props.onChangeText("")}
    />
  );
  return (
    <TextField
      {...props}
      isLabelHidden
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== "" && clearButton}
    />
  );
}
