import type { ReactElement } from "react";
import type { ChildColor } from "../../domain/child";
import type { HistoryRange } from "../../domain/historyRange";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import type { SavingsHistory } from "../../hooks/useSavingsHistory";
import { SegmentedControl } from "../common/SegmentedControl";
import { toOptions } from "../forms/toOptions";
import { SavingsChart } from "./SavingsChart";

const RANGE_OPTIONS = toOptions<HistoryRange>({
  month: "Month",
  quarter: "3 months",
  year: "Year",
  all: "All",
});

interface SavingsHistoryViewProps {
  history: SavingsHistory;
  childColor: ChildColor;
}

/** The chart with its range control. */
export function SavingsHistoryView({ history, childColor }: SavingsHistoryViewProps): ReactElement {
  const { hasLargeText } = useCompactLayout();
  const { points, projection, range, setRange } = history;
  return (
    <>
      <SavingsChart key={range} points={points} projection={projection} childColor={childColor} />
      <SegmentedControl
        accessibilityLabel="Chart range"
        options={RANGE_OPTIONS}
        value={range}
        columnCount={hasLargeText ? 2 : undefined}
        onChange={setRange}
      />
    </>
  );
}
