import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Tone } from "../../theme/colors";
import { SPACING } from "../../theme/layout";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon, type IconName } from "../common/Icon";

interface ShortcutTileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Without it the tile shows a larger, centred icon. */
  subtitle?: string;
  onPress(): void;
}

export function ShortcutTile({ icon, tone, title, subtitle, onPress }: ShortcutTileProps): ReactElement {
  return (
    <Card tone={tone} onPress={onPress} style={[styles.tile, !subtitle && styles.centered]}>
      <Icon name={icon} size={subtitle ? 30 : 56} color={tone} />
      <AppText variant="subheading" align={subtitle ? "left" : "center"}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color={tone}>
          {subtitle}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, paddingRight: SPACING.sm },
  centered: { alignItems: "center", paddingLeft: SPACING.sm },
});
