import type { ReactElement } from "react";
import { MonthSummaryCard } from "../../components/charts/MonthSummaryCard";
import { SavingsHistoryView } from "../../components/charts/SavingsHistoryView";
import { Card } from "../../components/common/Card";
import { Section } from "../../components/common/Section";
import { SectionHeader } from "../../components/common/SectionHeader";
import { EmptyLedger } from "../../components/ledger/EmptyLedger";
import { LedgerEntrySheet } from "../../components/ledger/LedgerEntrySheet";
import { LedgerRow } from "../../components/ledger/LedgerRow";
import { toLocalMonth } from "../../domain/localDate";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useEntrySelection } from "../../hooks/useEntrySelection";
import { useFormatter } from "../../hooks/useFormatter";
import { useQuery } from "../../hooks/useQuery";
import { useSavingsHistory } from "../../hooks/useSavingsHistory";
import type { ChildOverview } from "../../services/children/childQueries";
import { getMonthlySummary, getRecentEntries } from "../../services/ledger/ledgerQueries";
import { CHILD_LABELS } from "../../text/ageViewLabels";

export function RecentSection({ child, ageView }: ChildOverview): ReactElement {
  const { navigate } = useAppNavigation();
  const entries = useQuery(getRecentEntries, child.id);
  const selection = useEntrySelection();
  if (entries.length === 0) return <EmptyLedger />;
  return (
    <>
      <Section
        title={CHILD_LABELS[ageView].recentTitle}
        action={{ label: "See all", onPress: () => navigate("Ledger", { childId: child.id }) }}
        isList
      >
        {entries.map((entry) => (
          <LedgerRow key={entry.id} entry={entry} onSelect={selection.selectEntry} />
        ))}
      </Section>
      <LedgerEntrySheet selection={selection} />
    </>
  );
}

export function HistorySection({ child, ageView }: ChildOverview): ReactElement | null {
  const history = useSavingsHistory(child.id);
  if (history.points.length === 0) return null;
  return (
    <>
      <SectionHeader title={CHILD_LABELS[ageView].historyTitle} />
      <Card>
        <SavingsHistoryView history={history} childColor={child.color} />
      </Card>
    </>
  );
}

export function MonthSection({ child }: ChildOverview): ReactElement {
  const { navigate } = useAppNavigation();
  const summary = useQuery(getMonthlySummary, child.id, toLocalMonth(useFormatter().today));
  return (
    <>
      <SectionHeader
        title="This month"
        action={{ label: "Earlier months", onPress: () => navigate("Summary", { childId: child.id }) }}
      />
      <MonthSummaryCard summary={summary} />
    </>
  );
}
