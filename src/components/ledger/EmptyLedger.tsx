import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { EmptyArtwork } from "../artwork/EmptyArtwork";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";

export function EmptyLedger(): ReactElement {
  return (
    <Card style={styles.card}>
      <EmptyArtwork subject="ledger" size={140} />
      <AppText variant="subheading" align="center">
        Your pot is empty — time to start saving!
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
});
