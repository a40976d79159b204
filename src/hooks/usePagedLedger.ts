import { useMemo, useState } from "react";
import type { LedgerEntry, LedgerFilter } from "../domain/transaction";
import type { ServiceContext } from "../services/context";
import { getLedgerPage, type LedgerPage } from "../services/ledger/ledgerQueries";
import { QueryContext } from "./useQuery";
import { useRequiredContext } from "./useRequiredContext";

export interface PagedLedger {
  entries: LedgerEntry[];
  loadNextPage(): void;
}

/** The returned function gives the first `pageCount` pages, and reads each page once. */
function createPageReader(
  context: ServiceContext,
  childId: string,
  filter: LedgerFilter,
): (pageCount: number) => LedgerPage[] {
  const pages = [getLedgerPage(context, childId, filter, null)];
  return (pageCount) => {
    while (pages.length < pageCount) {
      const cursor = pages.at(-1)?.nextCursor;
      if (!cursor) break;
      pages.push(getLedgerPage(context, childId, filter, cursor));
    }
    return pages.slice(0, pageCount);
  };
}

/** `filter` must keep its identity between renders. A new filter starts again from the first page. */
export function usePagedLedger(childId: string, filter: LedgerFilter): PagedLedger {
  const context = useRequiredContext(QueryContext);
  const [requested, setRequested] = useState({ filter, pageCount: 1 });
  const pageCount = requested.filter === filter ? requested.pageCount : 1;
  const readPages = useMemo(() => createPageReader(context, childId, filter), [context, childId, filter]);
  const pages = useMemo(() => readPages(pageCount), [readPages, pageCount]);
  const entries = useMemo(() => pages.flatMap((page) => page.entries), [pages]);

  function loadNextPage(): void {
    if (pages.at(-1)?.nextCursor) setRequested({ filter, pageCount: pages.length + 1 });
  }

  return { entries, loadNextPage };
}
