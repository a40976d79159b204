import type { ReactElement } from "react";
import type { DeclineTarget } from "../../hooks/useDecline";
import { useFormatter } from "../../hooks/useFormatter";
import type { FinishedChore } from "../../services/requests/requestQueries";
import { describeChoreDate } from "../../text/choreLabels";
import { AmountText } from "../common/AmountText";
import { Card } from "../common/Card";
import { DecisionButtons } from "../requests/DecisionButtons";
import { ChoreRow } from "./ChoreRow";

interface FinishedChoreCardProps extends FinishedChore {
  onApprove(): void;
  onDecline(target: DeclineTarget): void;
}

export function FinishedChoreCard({
  chore,
  child,
  onApprove,
  onDecline,
}: FinishedChoreCardProps): ReactElement {
  const formatter = useFormatter();
  const balanceAfter = formatter.formatMoney(child.balanceMinor + chore.rewardMinor);
  return (
    <Card isActionable>
      <ChoreRow
        chore={chore}
        child={child}
        subtitle={`${child.name} · ${describeChoreDate(chore, formatter)}\nMakes ${balanceAfter} in the pot`}
        trailing={
          <AmountText variant="heading" color="mint" align="right">
            {formatter.formatSignedMoney(chore.rewardMinor)}
          </AmountText>
        }
      />
      <DecisionButtons
        title={chore.title}
        onApprove={onApprove}
        onDecline={() => onDecline({ id: chore.id, title: chore.title, childName: child.name })}
      />
    </Card>
  );
}
