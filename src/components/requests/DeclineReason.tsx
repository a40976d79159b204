import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Row } from "../common/Flex";
import { Icon } from "../common/Icon";

export function DeclineReason({ reason }: { reason: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.reason, { backgroundColor: colors.inset }]}>
      <Icon name="chatbubble-ellipses" size={16} color="muted" />
      <AppText variant="caption" style={styles.text}>
        {reason}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  reason: {
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  text: { flex: 1 },
});
