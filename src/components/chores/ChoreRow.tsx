import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ChildIdentity } from "../../domain/child";
import type { Chore } from "../../domain/chore";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { ChorePicture } from "../artwork/ChorePicture";
import { Avatar } from "../common/Avatar";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { DeclineReason } from "../requests/DeclineReason";

interface ChoreRowProps {
  chore: Chore;
  subtitle: string;
  /** Shown on the corner of the picture. */
  child?: ChildIdentity;
  /** A button or a status. It moves below the text when the row is narrow. */
  children?: ReactNode;
  onOpenMenu?(): void;
}

export function ChoreRow({ chore, subtitle, child, children, onOpenMenu }: ChoreRowProps): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useCompactLayout();
  const picture = (
    <View>
      <ChorePicture icon={chore.icon} size={48} />
      {child && (
        <View style={[styles.avatar, { backgroundColor: colors.card }]}>
          <Avatar child={child} size={26} />
        </View>
      )}
    </View>
  );
  const actions = (
    <>
      {!isNarrow && children}
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-vertical"
          variant="plain"
          accessibilityLabel={`More for ${chore.title}`}
          onPress={onOpenMenu}
        />
      )}
    </>
  );
  return (
    <View>
      <ListRow title={chore.title} subtitle={subtitle} leading={picture} actions={actions} />
      {chore.declineReason !== null && <DeclineReason reason={chore.declineReason} />}
      {isNarrow && children ? <View style={styles.stackedAction}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { position: "absolute", right: -7, bottom: -7, borderRadius: RADII.pill },
  stackedAction: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
