import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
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
import { SPACING } from "../../theme/layout";
import { ChildScopedHeader } from "../common/ChildScopedHeader";
import { FilteredLedger } from "./FilteredLedger";
import { useLedgerScreen } from "./useLedgerScreen";

const CATEGORY_OPTIONS: ChoiceOption<TransactionCategory | null>[] = [
  { value: null, label: "All" },
  ...TRANSACTION_CATEGORIES.map(toCategoryOption),
];

export function LedgerScreen({ route }: ScreenProps<"Ledger">): ReactElement {
  const { childId } = route.params;
  const { filter, isExporting, changeFilter, exportStatement } = useLedgerScreen(childId);
  const exportButton = exportStatement && (
    <IconButton icon="share-outline" accessibilityLabel="Export a CSV statement" onPress={exportStatement} />
  );
  const header = <ChildScopedHeader childId={childId} title="Ledger" trailing={exportButton} />;
  return (
    <Screen isScrollable={false} header={header}>
      <Column gap="sm" style={styles.filters}>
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
      {/* The search field paints each keystroke before the list follows. */}
      <DeferredContent>
        <FilteredLedger
          childId={childId}
          filter={filter}
          onClearFilter={() => changeFilter(EMPTY_LEDGER_FILTER)}
        />
      </DeferredContent>
      {isExporting && <ProgressOverlay label="Preparing the statement…" />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
