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

const MAX_INLINE_TITLE_LENGTH = 32;

export type ChoreRowSlots = Pick<ChoreRowProps, "trailing" | "button">;

interface ChoreRowProps {
  chore: Chore;
  subtitle: string;
  /** Shown on the corner of the picture. */
  child?: ChildIdentity;
  /** A status or an amount. */
  trailing?: ReactNode;
  /** Moves below the text when the row is narrow or the title is long. */
  button?: ReactNode;
  onOpenMenu?(): void;
}

export function ChoreRow({
  chore,
  subtitle,
  child,
  trailing,
  button,
  onOpenMenu,
}: ChoreRowProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useCompactLayout().isNarrow || chore.title.length > MAX_INLINE_TITLE_LENGTH;
  const picture = (
    <View>
      <ChorePicture icon={chore.icon} size={44} />
      {child && (
        <View style={[styles.avatar, { backgroundColor: colors.card }]}>
          <Avatar child={child} size={26} />
        </View>
      )}
    </View>
  );
  const hasInlineButton = Boolean(button) && !isStacked;
  const actions = (hasInlineButton || onOpenMenu) && (
    <>
      {hasInlineButton && button}
      {onOpenMenu && (
        <View style={styles.menu}>
          <IconButton
            icon="ellipsis-vertical"
            variant="plain"
            accessibilityLabel={`More for ${chore.title}`}
            onPress={onOpenMenu}
          />
        </View>
      )}
    </>
  );
  return (
    <View>
      <ListRow
        title={chore.title}
        subtitle={subtitle}
        leading={picture}
        trailing={trailing}
        actions={actions}
      />
      {chore.declineReason !== null && <DeclineReason reason={chore.declineReason} />}
      {isStacked && button ? <View style={styles.stackedAction}>{button}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { position: "absolute", right: -7, bottom: -7, borderRadius: RADII.pill },
  menu: { marginLeft: -SPACING.xs, marginRight: -SPACING.xs },
  stackedAction: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
