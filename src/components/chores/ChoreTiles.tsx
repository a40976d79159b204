import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { hasSuccessor, type Chore } from "../../domain/chore";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useFormatter } from "../../hooks/useFormatter";
import type { ChoreGroups } from "../../services/chores/choreQueries";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { ChorePicture } from "../artwork/ChorePicture";
import { Coin } from "../artwork/Coin";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Column, Row } from "../common/Flex";
import { Grid } from "../common/Grid";
import { Icon } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { RevertChoreButton } from "./RevertChoreButton";

interface ChoreTilesProps {
  groups: Pick<ChoreGroups, "available" | "finished">;
  onFinish(choreId: string): void;
  onRevert(choreId: string): void;
}

/** Picture tiles for the young view. A tile keeps its position when its chore is finished. */
export function ChoreTiles({ groups, onFinish, onRevert }: ChoreTilesProps): ReactElement | null {
  const { hasLargeText } = useCompactLayout();
  // A finished chore with a successor would duplicate the successor's tile.
  const finishedChores = groups.finished.filter((chore) => !hasSuccessor(chore));
  const chores = [...groups.available, ...finishedChores].sort((first, second) =>
    first.title.localeCompare(second.title),
  );
  if (chores.length === 0) return null;
  return (
    <Grid columnCount={hasLargeText ? 1 : 2}>
      {chores.map((chore) =>
        chore.status === "open" ? (
          <Card key={chore.id} onPress={() => onFinish(chore.id)} style={styles.tile}>
            <TileContent chore={chore} />
            <FinishPrompt />
          </Card>
        ) : (
          <Card key={chore.id} style={styles.tile}>
            <TileContent chore={chore} />
            <RevertChoreButton chore={chore} onRevert={onRevert} />
          </Card>
        ),
      )}
    </Grid>
  );
}

function TileContent({ chore }: { chore: Chore }): ReactElement {
  const { formatMoney } = useFormatter();
  const { isNarrow } = useCompactLayout();
  const isFinished = chore.status === "finished";
  return (
    <Column gap="xs" style={styles.content}>
      <View>
        <ChorePicture icon={chore.icon} size={isNarrow ? 84 : 104} />
        {isFinished && (
          <View style={styles.statusIcon}>
            <IconTile icon="thumbs-up" tone="mint" />
          </View>
        )}
      </View>
      <AppText variant="subheading" align="center" numberOfLines={3} style={styles.title}>
        {chore.title}
      </AppText>
      <Row gap="xs" style={styles.title}>
        {isFinished ? <Icon name="hourglass" size={18} color="gold" /> : <Coin size={20} />}
        <AppText variant="label" color={isFinished ? "gold" : "muted"} style={styles.reward}>
          {isFinished ? "Waiting" : formatMoney(chore.rewardMinor)}
        </AppText>
      </Row>
    </Column>
  );
}

/** Styled as a button, but the whole tile is the touch target. */
function FinishPrompt(): ReactElement {
  const { tones } = useTheme();
  const { isNarrow } = useCompactLayout();
  return (
    <View style={[styles.prompt, { backgroundColor: tones.mint.background }]}>
      <Icon name="checkmark-circle" size={isNarrow ? 18 : 26} color="mint" />
      <AppText variant="smallButton" color="mint" align="center">
        I finished it
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  content: { flexGrow: 1, alignItems: "center" },
  title: { maxWidth: "100%" },
  reward: { flexShrink: 1 },
  statusIcon: { position: "absolute", right: -SPACING.md, bottom: -SPACING.xs },
  prompt: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    columnGap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.card,
  },
});
