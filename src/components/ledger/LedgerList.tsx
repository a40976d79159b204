import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { EntrySelection } from "../../hooks/useEntrySelection";
import type { PagedLedger } from "../../hooks/usePagedLedger";
import { LIST_CONTENT_STYLE, SPACING } from "../../theme/layout";
import { CardRow } from "../common/CardRow";
import { LedgerEntrySheet } from "./LedgerEntrySheet";
import { LedgerRow } from "./LedgerRow";

interface LedgerListProps {
  ledger: PagedLedger;
  selection: EntrySelection;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function LedgerList({ ledger, selection, header, emptyState }: LedgerListProps): ReactElement {
  const { entries, loadNextPage } = ledger;
  return (
    <>
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === entries.length - 1}>
            <LedgerRow entry={item} onSelect={selection.selectEntry} />
          </CardRow>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={emptyState}
        // The default anchors the visible rows, which puts a new entry above the top edge.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
        onEndReached={loadNextPage}
      />
      <LedgerEntrySheet selection={selection} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
