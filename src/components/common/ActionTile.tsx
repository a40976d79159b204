import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import { AppText } from "./AppText";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface ActionTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress(): void;
}

export function ActionTile({ icon, tone, label, onPress }: ActionTileProps): ReactElement {
  return (
    <Card accessibilityLabel={label} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} size={36} />
      <AppText variant="captionStrong" align="center" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
  },
  label: { maxWidth: "100%" },
});
