import { useState } from "react";
import type { HistoryRange } from "../domain/historyRange";
import type { BalancePoint } from "../domain/transaction";
import { getSavingsHistory } from "../services/ledger/ledgerQueries";
import { findSavingsProjection, type SavingsProjection } from "../services/wishes/wishQueries";
import { useQuery } from "./useQuery";

export interface SavingsHistory {
  points: BalancePoint[];
  projection: SavingsProjection | null;
  range: HistoryRange;
  setRange(range: HistoryRange): void;
}

export function useSavingsHistory(childId: string): SavingsHistory {
  const [range, setRange] = useState<HistoryRange>("quarter");
  const points = useQuery(getSavingsHistory, childId, range);
  const projection = useQuery(findSavingsProjection, childId);
  return { points, projection, range, setRange };
}
