import type { ReactElement } from "react";
import { EmptyState } from "../../components/common/EmptyState";
import { Column } from "../../components/common/Flex";
import { IconButton } from "../../components/common/IconButton";
import { ProgressOverlay } from "../../components/common/ProgressOverlay";
import { Screen } from "../../components/common/Screen";
import { ChoiceChips, type ChoiceOption } from "../../components/forms/ChoiceChips";
import { SearchField } from "../../components/forms/SearchField";
import { toCategoryOption } from "../../components/ledger/categoryStyles";
import { EmptyLedger } from "../../components/ledger/EmptyLedger";
import { LedgerList } from "../../components/ledger/LedgerList";
import {
  EMPTY_LEDGER_FILTER,
  TRANSACTION_CATEGORIES,
  type TransactionCategory,
} from "../../domain/transaction";
import type { ScreenProps } from "../../navigation/routes";
import { ChildScopedHeader } from "../common/ChildScopedHeader";
import { useLedgerScreen } from "./useLedgerScreen";

const CATEGORY_OPTIONS: ChoiceOption<TransactionCategory | null>[] = [
  { value: null, label: "All" },
  ...TRANSACTION_CATEGORIES.map(toCategoryOption),
];

export function LedgerScreen({ route }: ScreenProps<"Ledger">): ReactElement {
  const { filter, isFiltered, ledger, selection, isExporting, changeFilter, exportStatement } =
    useLedgerScreen(route.params.childId);
  const exportButton = exportStatement && (
    <IconButton icon="share-outline" accessibilityLabel="Export a CSV statement" onPress={exportStatement} />
  );
  const header = (
    <Column gap="sm">
      <ChildScopedHeader childId={route.params.childId} title="Ledger" trailing={exportButton} />
      <SearchField
        label="Search notes"
        value={filter.noteQuery}
        onChangeText={(noteQuery) => changeFilter({ noteQuery })}
      />
      <ChoiceChips
        label="Category"
        isLabelHidden
        layout="scroll"
        options={CATEGORY_OPTIONS}
        value={filter.category}
        onSelect={(category) => changeFilter({ category })}
      />
    </Column>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      subject="search"
      title="No entries match"
      action={{ label: "Show everything", onPress: () => changeFilter(EMPTY_LEDGER_FILTER) }}
    />
  ) : (
    <EmptyLedger />
  );
  return (
    <Screen isScrollable={false} header={header}>
      <LedgerList ledger={ledger} selection={selection} emptyState={emptyState} />
      {isExporting && <ProgressOverlay label="Preparing the statement…" />}
    </Screen>
  );
}
