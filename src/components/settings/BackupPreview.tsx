import pluralize from "pluralize";
import type { ReactElement } from "react";
import type { Backup } from "../../domain/backup/backup";
import { toLocalDate } from "../../domain/localDate";
import { useCurrencyFormatter } from "../../hooks/useCurrencyFormatter";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";
import { Banner } from "../common/Banner";
import { GradientCard } from "../common/GradientCard";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";

const REPLACEMENT_WARNING =
  "This replaces every child and record on this phone. Your PIN and recovery code stay the same.";
const NEW_DEVICE_WARNING = "A backup holds no PINs or reminders, so set those again afterwards.";

interface BackupPreviewProps {
  backup: Backup;
  isReplacing: boolean;
}

export function BackupPreview({ backup, isReplacing }: BackupPreviewProps): ReactElement {
  const { currency, fractionDigits } = backup.household;
  const { formatDateWithYear, formatMoney, formatTime } = useCurrencyFormatter({
    code: currency,
    fractionDigits,
  });
  const { children, transactions } = backup.records;
  const savedAt = `${formatDateWithYear(toLocalDate(backup.createdAt))}, ${formatTime(new Date(backup.createdAt))}`;
  return (
    <>
      <GradientCard>
        <AppText variant="label" color="onGradient">
          Backup saved
        </AppText>
        <AppText variant="title" color="onGradient">
          {savedAt}
        </AppText>
        <AppText variant="caption" color="onGradient">
          {`${pluralize("child", children.length, true)} · ${pluralize("ledger entry", transactions.length, true)}`}
        </AppText>
      </GradientCard>
      <Banner tone="gold" icon="warning" text={isReplacing ? REPLACEMENT_WARNING : NEW_DEVICE_WARNING} />
      <Section title="Balances in this backup" isList>
        {children.map((child) => (
          <ListRow
            key={child.id}
            title={child.name}
            // The backup's photos are not in storage yet.
            leading={<Avatar child={{ ...child, avatarUri: null }} />}
            trailing={<AmountText align="right">{formatMoney(child.balanceMinor)}</AmountText>}
          />
        ))}
      </Section>
    </>
  );
}
