import type { ReactElement } from "react";
import type { AgeView, Child } from "../../domain/child";
import type { ActiveWish } from "../../services/wishes/wishQueries";
import { CHILD_LABELS } from "../../text/ageViewLabels";
import { Card } from "../common/Card";
import { LinkRow } from "../common/LinkRow";
import { WishSummary } from "./WishSummary";

interface GoalCardProps {
  /** Cheapest first. */
  wishes: ActiveWish[];
  child: Child;
  ageView: AgeView;
  onPress(): void;
}

/** The nearest goal, or a prompt to add one. */
export function GoalCard({ wishes: [wish], child, ageView, onPress }: GoalCardProps): ReactElement {
  const { noGoalTitle, noGoalMessage } = CHILD_LABELS[ageView];
  if (!wish) {
    return (
      <Card isList>
        <LinkRow
          icon={ageView === "teen" ? "flag" : "heart"}
          tone="pink"
          title={noGoalTitle}
          subtitle={noGoalMessage}
          onPress={onPress}
        />
      </Card>
    );
  }
  return (
    <Card onPress={onPress}>
      <WishSummary wish={wish} child={child} ageView={ageView} pictureSize={ageView === "young" ? 84 : 68} />
    </Card>
  );
}
