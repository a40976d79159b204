import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { WelcomeArtwork } from "../../components/artwork/WelcomeArtwork";
import { Button } from "../../components/common/Button";
import { Card } from "../../components/common/Card";
import { Entrance } from "../../components/common/Entrance";
import { Column } from "../../components/common/Flex";
import { Intro } from "../../components/common/Intro";
import { LinkRow } from "../../components/common/LinkRow";
import { Screen } from "../../components/common/Screen";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { SPACING } from "../../theme/layout";

export function WelcomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isShort } = useCompactLayout();
  const footer = (
    <Column gap="none">
      <Button label="Get started" onPress={() => navigation.navigate("SetupCurrency")} />
      <Button
        label="Restore a backup"
        variant="text"
        size="small"
        onPress={() => navigation.navigate("SetupRestore")}
      />
    </Column>
  );
  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <Entrance>
        <Intro
          artwork={<WelcomeArtwork size={isShort ? 104 : 272} />}
          title={"Pocket money\nthat adds up"}
          message={"Parents keep the real cash.\nOinkpot keeps the count."}
        />
      </Entrance>
      <Entrance index={2}>
        <Card isList>
          <LinkRow icon="phone-portrait" tone="violet" title="Stays on this phone" />
          <LinkRow icon="shield-checkmark" tone="mint" title="No account, no ads" />
          <LinkRow icon="sparkles" tone="gold" title="Does the sums for you" />
        </Card>
      </Entrance>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: SPACING.lg },
});
