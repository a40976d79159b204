import type { ReactElement } from "react";
import appConfig from "../../../app.json";
import { AppText } from "../../components/common/AppText";
import { Column } from "../../components/common/Flex";
import { LinkRow } from "../../components/common/LinkRow";
import { Screen } from "../../components/common/Screen";
import { Section } from "../../components/common/Section";
import { TabHeader } from "../../components/common/TabHeader";
import { Wordmark } from "../../components/common/Wordmark";
import { toLocalDate } from "../../domain/localDate";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useFormatter } from "../../hooks/useFormatter";
import { useQuery } from "../../hooks/useQuery";
import { getLastBackupTimestamp } from "../../services/backup/shareBackup";
import { RemindersSection } from "./RemindersSection";

export function SettingsScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { currency, formatRelativeDate } = useFormatter();
  const lastBackupAt = useQuery(getLastBackupTimestamp);
  const backupStatus =
    lastBackupAt === null ? "No backup yet" : `Last backup: ${formatRelativeDate(toLocalDate(lastBackupAt))}`;
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <RemindersSection />
      <Section title="Keep your savings safe" isList>
        <LinkRow
          icon="share"
          tone="mint"
          title="Save a backup"
          subtitle={backupStatus}
          onPress={() => navigate("Backup")}
        />
        <LinkRow
          icon="folder-open"
          tone="blue"
          title="Restore a backup"
          onPress={() => navigate("Restore")}
        />
        <LinkRow icon="key" tone="violet" title="Change PIN" onPress={() => navigate("ChangePin")} />
        <LinkRow
          icon="shield-checkmark"
          tone="gold"
          title="New recovery code"
          onPress={() => navigate("NewRecoveryCode")}
        />
      </Section>
      <Section title="Household" isList>
        <LinkRow
          icon="cash"
          tone="mint"
          title="Change currency"
          subtitle={currency.code}
          onPress={() => navigate("ChangeCurrency")}
        />
        <LinkRow icon="lock-closed" tone="blue" title="Privacy" onPress={() => navigate("Privacy")} />
        <LinkRow icon="trash" tone="error" title="Erase all data" onPress={() => navigate("Erase")} />
      </Section>
      <Column gap="none">
        <Wordmark />
        <AppText variant="caption" color="muted" align="center">
          {`Version ${appConfig.expo.version}`}
        </AppText>
      </Column>
    </Screen>
  );
}
