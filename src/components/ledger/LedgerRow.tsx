import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { isReversible, type LedgerEntry } from "../../domain/transaction";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useFormatter } from "../../hooks/useFormatter";
import { CATEGORY_LABELS, getTransactionTitle } from "../../text/transactionLabels";
import { SPACING } from "../../theme/layout";
import { AmountText } from "../common/AmountText";
import { CARD_PADDING } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { EntryIcon } from "./EntryIcon";

interface LedgerRowProps {
  entry: LedgerEntry;
  onSelect(entry: LedgerEntry): void;
}

export const LedgerRow = memo(function LedgerRow({ entry, onSelect }: LedgerRowProps): ReactElement {
  const { formatMoney, formatSignedMoney, formatRelativeDate } = useFormatter();
  const iconSize = useCompactLayout().isNarrow ? 32 : 44;
  const amountWidth = useContentWidth() - 2 * CARD_PADDING - iconSize - SPACING.md;
  const title = getTransactionTitle(entry);
  const date = formatRelativeDate(entry.date);
  const kindLabel = entry.isReversed ? "Undone" : CATEGORY_LABELS[entry.category];
  const effectiveColor = entry.amountMinor > 0 ? "mint" : "text";
  return (
    <ListRow
      title={title}
      titleColor={isReversible(entry) ? "text" : "muted"}
      subtitle={kindLabel === title ? date : `${kindLabel} · ${date}`}
      leading={<EntryIcon entry={entry} size={iconSize} />}
      trailing={
        <>
          <AmountText
            align="right"
            maxWidth={amountWidth}
            color={isReversible(entry) ? effectiveColor : "muted"}
            style={entry.isReversed && styles.reversed}
          >
            {formatSignedMoney(entry.amountMinor)}
          </AmountText>
          <AmountText variant="caption" color="muted" align="right" maxWidth={amountWidth}>
            {formatMoney(entry.balanceAfterMinor)}
          </AmountText>
        </>
      }
      onPress={() => onSelect(entry)}
    />
  );
});

const styles = StyleSheet.create({
  reversed: { textDecorationLine: "line-through" },
});
