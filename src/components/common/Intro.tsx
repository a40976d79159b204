import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { SPACING } from "../../theme/layout";
import { AppText } from "./AppText";
import { Column } from "./Flex";

interface IntroProps {
  artwork?: ReactNode;
  title: string;
  message?: string;
}

/** The centred heading of a single-purpose screen. */
export function Intro({ artwork, title, message }: IntroProps): ReactElement {
  const { isShort } = useCompactLayout();
  return (
    <Column gap={isShort ? "xs" : "sm"}>
      {artwork ? <View style={styles.artwork}>{artwork}</View> : null}
      <AppText role="heading" variant={isShort ? "title" : "largeTitle"} align="center">
        {title}
      </AppText>
      {message ? (
        <AppText variant={isShort ? "caption" : "body"} color="muted" align="center">
          {message}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: "center", marginBottom: SPACING.xs },
});
