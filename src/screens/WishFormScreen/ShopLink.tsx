import type { ReactElement } from "react";
import { Linking, StyleSheet } from "react-native";
import { AppText } from "../../components/common/AppText";
import { Icon } from "../../components/common/Icon";
import { Surface } from "../../components/common/Surface";
import { useCommand } from "../../hooks/useCommand";
import { useIsParent } from "../../hooks/useIsParent";
import { SPACING } from "../../theme/layout";

/** Only a parent can leave the app for the shop. */
export function ShopLink({ url }: { url: string }): ReactElement {
  const isParent = useIsParent();
  const visit = useCommand(() => Linking.openURL(url));
  return (
    <Surface onPress={isParent ? visit.run : undefined} style={styles.link}>
      <Icon name={isParent ? "open-outline" : "link"} size={16} color={isParent ? "violet" : "muted"} />
      <AppText variant="caption" color={isParent ? "violet" : "muted"} numberOfLines={1} style={styles.url}>
        {url}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, maxWidth: "100%" },
  url: { flexShrink: 1 },
});
