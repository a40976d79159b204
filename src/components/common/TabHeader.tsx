import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { CONTROL_HEIGHT, SPACING } from "../../theme/layout";
import { AppText } from "./AppText";

const MAX_LARGE_TITLE_LENGTH = 15;

interface TabHeaderProps {
  title: string;
  overline?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TabHeader({ title, overline, leading, trailing }: TabHeaderProps): ReactElement {
  const { isNarrow } = useCompactLayout();
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        {overline ? (
          <AppText variant="caption" color="muted">
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant={isNarrow || title.length > MAX_LARGE_TITLE_LENGTH ? "title" : "largeTitle"}
          numberOfLines={2}
        >
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
  },
  // A trailing button that leaves the title less than this basis wraps onto its own line.
  text: { flexGrow: 1, flexBasis: "38%" },
});
