import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ChildProfileTile, ParentProfileTile } from "../../components/auth/ProfileTile";
import { AppText } from "../../components/common/AppText";
import { Entrance } from "../../components/common/Entrance";
import { Column, Row } from "../../components/common/Flex";
import { Grid } from "../../components/common/Grid";
import { Icon } from "../../components/common/Icon";
import { Intro } from "../../components/common/Intro";
import { Screen } from "../../components/common/Screen";
import { Wordmark } from "../../components/common/Wordmark";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { useLoginScreen } from "./useLoginScreen";

export function LoginScreen(): ReactElement {
  const { profiles, selectChild, selectParent } = useLoginScreen();
  const { hasLargeText } = useCompactLayout();
  return (
    <Screen header={<Wordmark />}>
      <Column gap="xl" style={styles.picker}>
        <Intro title="Who's saving today?" />
        <Entrance>
          <Grid columnCount={profiles.length === 0 || hasLargeText ? 1 : 2}>
            {profiles.map((profile) => (
              <ChildProfileTile key={profile.id} profile={profile} onPress={() => selectChild(profile)} />
            ))}
            <ParentProfileTile onPress={selectParent} />
          </Grid>
        </Entrance>
      </Column>
      <Row gap="sm" style={styles.privacyNote}>
        <Icon name="shield-checkmark" size={16} color="muted" />
        <AppText variant="caption" color="muted" style={styles.privacyNoteText}>
          Everything stays on this phone
        </AppText>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, justifyContent: "center" },
  privacyNote: { justifyContent: "center" },
  privacyNoteText: { flexShrink: 1 },
});
