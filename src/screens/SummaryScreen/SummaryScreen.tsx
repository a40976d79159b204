import type { ReactElement } from "react";
import { MonthColumns } from "../../components/charts/MonthColumns";
import { MonthSummaryCard } from "../../components/charts/MonthSummaryCard";
import { AppText } from "../../components/common/AppText";
import { EmptyState } from "../../components/common/EmptyState";
import { Column, Row } from "../../components/common/Flex";
import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { shiftMonth } from "../../domain/localDate";
import { useFormatter } from "../../hooks/useFormatter";
import type { ScreenProps } from "../../navigation/routes";
import { ChildScopedHeader } from "../common/ChildScopedHeader";
import { useSummaryScreen } from "./useSummaryScreen";

export function SummaryScreen({ route }: ScreenProps<"Summary">): ReactElement {
  const { formatMonth } = useFormatter();
  const { isLedgerEmpty, summary, pageSummaries, hasEarlierMonth, hasLaterMonth, selectMonth } =
    useSummaryScreen(route.params.childId);
  const { month } = summary;
  const header = <ChildScopedHeader childId={route.params.childId} title="Monthly summary" />;
  if (isLedgerEmpty) {
    return (
      <Screen header={header}>
        <EmptyState
          subject="ledger"
          title="Nothing to add up yet"
          message="Each month's money in, spending and saving will appear here."
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <MonthColumns summaries={pageSummaries} selectedMonth={month} onSelect={selectMonth} />
      <Row gap="sm">
        <Column isFilling>
          <AppText role="heading" variant="title">
            {formatMonth(month)}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Earlier month"
          isDisabled={!hasEarlierMonth}
          onPress={() => selectMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Later month"
          isDisabled={!hasLaterMonth}
          onPress={() => selectMonth(shiftMonth(month, 1))}
        />
      </Row>
      <MonthSummaryCard summary={summary} />
    </Screen>
  );
}
