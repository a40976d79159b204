import type { ReactElement } from "react";
import { DeferredContent } from "../../components/common/DeferredContent";
import { Column } from "../../components/common/Flex";
import { IconButton } from "../../components/common/IconButton";
import { ProgressOverlay } from "../../components/common/ProgressOverlay";
import { Screen } from "../../components/common/Screen";
import { ChoiceChips, type ChoiceOption } from "../../components/forms/ChoiceChips";
import { SearchField } from "../../components/forms/SearchField";
import { toCategoryOption } from "../../components/ledger/categoryStyles";
import {
  EMPTY_LEDGER_FILTER,
  TRANSACTION_CATEGORIES,
  type TransactionCategory,
} from "../../domain/transaction";
import type { ScreenProps } from "../../navigation/routes";
import { ChildScopedHeader } from "../common/ChildScopedHeader";
import { FilteredLedger } from "./FilteredLedger";
import { useLedgerScreen } from "./useLedgerScreen";

const CATEGORY_OPTIONS: ChoiceOption<TransactionCategory | null>[] = [
  { value: null, label: "All" },
  ...TRANSACTION_CATEGORIES.map(toCategoryOption),
];

export function LedgerScreen({ route }: ScreenProps<"Ledger">): ReactElement {
  const { filter, isExporting, changeFilter, exportStatement } = useLedgerScreen(route.params.childId);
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
  return (
    <Screen isScrollable={false} header={header}>
      {/* The search field paints each keystroke before the list follows. */}
      <DeferredContent>
        <FilteredLedger
          childId={route.params.childId}
          filter={filter}
          onClearFilter={() => changeFilter(EMPTY_LEDGER_FILTER)}
        />
      </DeferredContent>
      {isExporting && <ProgressOverlay label="Preparing the statement…" />}
    </Screen>
  );
}
