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
