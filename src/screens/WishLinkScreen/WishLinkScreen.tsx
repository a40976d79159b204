import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { EmptyArtwork } from "../../components/artwork/EmptyArtwork";
import { Button } from "../../components/common/Button";
import { Column } from "../../components/common/Flex";
import { Intro } from "../../components/common/Intro";
import { Screen } from "../../components/common/Screen";
import { TextField } from "../../components/forms/TextField";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { BackHeader } from "../../navigation/BackHeader";
import type { ScreenProps } from "../../navigation/routes";
import { SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { useWishLinkScreen } from "./useWishLinkScreen";

export function WishLinkScreen({ route }: ScreenProps<"WishLink">): ReactElement {
  const state = useWishLinkScreen(route.params.childId);
  const { isShort } = useCompactLayout();
  const header = <BackHeader title="Add from link" />;

  if (state.isFetching) {
    return (
      <Screen
        header={header}
        footer={<Button label="Cancel" variant="tonal" onPress={state.cancelFetch} />}
        contentStyle={styles.centered}
      >
        <FetchProgress />
      </Screen>
    );
  }

  const footer = (
    <Column gap="none">
      <Button label="Find it" onPress={state.fetchWish} />
      <Button label="Add by hand" variant="text" size="small" onPress={state.openManualForm} />
    </Column>
  );
  return (
    <Screen header={header} footer={footer}>
      <Intro
        artwork={!isShort && <EmptyArtwork subject="wishlist" size={180} />}
        title="Found something?"
        message="Copy its link in the shop, then paste it here."
      />
      <TextField
        label="Shop link"
        placeholder="https://"
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={state.text}
        error={state.errorMessage}
        onChangeText={state.setText}
        onSubmitEditing={() => state.fetchWish()}
      />
      <Button label="Paste" icon="clipboard-outline" variant="tonal" onPress={state.pasteLink} />
    </Screen>
  );
}

function FetchProgress(): ReactElement {
  const { tones } = useTheme();
  useAnnouncement("Looking it up…");
  return (
    <>
      <Intro
        artwork={<EmptyArtwork subject="search" size={200} />}
        title="Looking it up…"
        message="We're fetching the picture and price."
      />
      <ActivityIndicator aria-label="Fetching the page" size="large" color={tones.violet.foreground} />
    </>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: "center", gap: SPACING.xl },
});
