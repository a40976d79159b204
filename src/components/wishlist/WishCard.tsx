import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { AgeView, Child } from "../../domain/child";
import { isAffordable } from "../../domain/wishItem";
import type { ActiveWish } from "../../services/wishes/wishQueries";
import { SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { Button, type ButtonAction } from "../common/Button";
import { Card } from "../common/Card";
import { Surface } from "../common/Surface";
import { WishSummary } from "./WishSummary";

interface WishCardProps {
  wish: ActiveWish;
  child: Child;
  ageView: AgeView;
  action: ButtonAction | null;
  onEdit(): void;
}

export function WishCard({ wish, child, ageView, action, onEdit }: WishCardProps): ReactElement {
  const { colors, gradients } = useTheme();
  const borderColor = isAffordable(wish.wishItem, child.balanceMinor) ? gradients.mint[1] : colors.card;
  return (
    <Card style={[styles.card, { borderColor }]}>
      <Surface onPress={onEdit}>
        <WishSummary wish={wish} child={child} ageView={ageView} pictureSize={92} />
      </Surface>
      {action && <Button {...action} variant={wish.pendingRequest ? "tonal" : "primary"} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, padding: SPACING.md, borderWidth: 2 },
});
