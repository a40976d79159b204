import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Piggy } from "../artwork/Piggy";
import { AppText } from "./AppText";
import { Row } from "./Flex";

export function Wordmark(): ReactElement {
  return (
    <Row gap="sm" style={styles.wordmark}>
      <Piggy size={44} hasCoin />
      <AppText variant="title" color="violet">
        Oinkpot
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignSelf: "center" },
});
