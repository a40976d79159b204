import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/layout";
import { IconButton } from "../common/IconButton";
import { TextField } from "./TextField";

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close-circle"
        accessibilityLabel="Clear search"
        variant="plain"
        onPress={() => props.onChangeText("")}
      />
    </View>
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

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
});
