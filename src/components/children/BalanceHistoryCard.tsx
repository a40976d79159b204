import type { ReactElement } from "react";
import type { Child } from "../../domain/child";
import { useFormatter } from "../../hooks/useFormatter";
import type { SavingsHistory } from "../../hooks/useSavingsHistory";
import { SavingsHistoryView } from "../charts/SavingsHistoryView";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { Column, Row, SplitRow } from "../common/Flex";
import { StatusPill } from "../common/StatusPill";

interface BalanceHistoryCardProps {
  child: Child;
  history: SavingsHistory;
}

export function BalanceHistoryCard({ child, history }: BalanceHistoryCardProps): ReactElement {
  const { formatMoney, formatSignedMoney } = useFormatter();
  const changeMinor = child.balanceMinor - (history.points[0]?.balanceMinor ?? 0);
  return (
    <Card>
      <Row>
        <Avatar child={child} size={60} />
        <Column gap="none" isFilling>
          <AppText variant="caption" color="muted">
            Balance
          </AppText>
          <SplitRow>
            <AmountText variant="largeTitle">{formatMoney(child.balanceMinor)}</AmountText>
            {changeMinor !== 0 && (
              <StatusPill
                label={formatSignedMoney(changeMinor)}
                tone={changeMinor > 0 ? "mint" : "blue"}
                icon={changeMinor > 0 ? "trending-up" : "trending-down"}
              />
            )}
          </SplitRow>
        </Column>
      </Row>
      {history.points.length > 0 && <SavingsHistoryView history={history} childColor={child.color} />}
    </Card>
  );
}
