import type { ReactElement } from "react";
import { isReversible, type TransactionSource } from "../../domain/transaction";
import type { EntrySelection } from "../../hooks/useEntrySelection";
import { useFormatter } from "../../hooks/useFormatter";
import { CATEGORY_LABELS, getTransactionTitle } from "../../text/transactionLabels";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Column, Row, SplitRow } from "../common/Flex";
import { Sheet } from "../common/Sheet";
import { FieldError } from "../forms/FieldError";
import { EntryIcon } from "./EntryIcon";

const SOURCE_LABELS: Record<TransactionSource, string> = {
  manual: "A parent",
  allowance: "Automatic allowance",
  chore: "Approved chore",
  spend: "Approved request",
  interest: "Automatic interest",
  reversal: "A parent's undo",
};

export function LedgerEntrySheet({ selection }: { selection: EntrySelection }): ReactElement | null {
  const { formatMoney, formatSignedMoney, formatDateWithYear } = useFormatter();
  const { selectedEntry: entry, clearSelection, reverseEntry, reversalError } = selection;
  if (entry === null) return null;

  const details = [
    ["Date", formatDateWithYear(entry.date)],
    ["Category", CATEGORY_LABELS[entry.category]],
    ["Recorded by", SOURCE_LABELS[entry.source]],
    ["Balance after", formatMoney(entry.balanceAfterMinor)],
  ];
  const footer = reverseEntry && isReversible(entry) && (
    <>
      <FieldError message={reversalError?.message} isCentered />
      <Button
        label="Undo this entry"
        icon="arrow-undo"
        variant="tonal"
        onPress={() => reverseEntry(entry.id)}
      />
      <AppText variant="caption" color="muted" align="center">
        {`Adds a ${formatSignedMoney(-entry.amountMinor)} correction. Both stay in the ledger.`}
      </AppText>
    </>
  );
  return (
    <Sheet title="Entry details" footer={footer} onClose={clearSelection}>
      <Row>
        <EntryIcon entry={entry} size={60} />
        <Column gap="none" isFilling>
          <AmountText variant="largeTitle" color={entry.amountMinor > 0 ? "mint" : "text"}>
            {formatSignedMoney(entry.amountMinor)}
          </AmountText>
          <AppText variant="bodyStrong">{getTransactionTitle(entry)}</AppText>
        </Column>
      </Row>
      {entry.isReversed && <Banner tone="neutral" icon="arrow-undo" text="This entry has been undone." />}
      <Card>
        {details.map(([label, value]) => (
          <SplitRow key={label}>
            <AppText color="muted">{label}</AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </SplitRow>
        ))}
      </Card>
    </Sheet>
  );
}
