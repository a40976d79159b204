import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../components/common/AppText";
import { Banner } from "../../components/common/Banner";
import { Button } from "../../components/common/Button";
import { GradientCard } from "../../components/common/GradientCard";
import { IconTile } from "../../components/common/IconTile";
import { Intro } from "../../components/common/Intro";
import { Screen } from "../../components/common/Screen";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { SPACING } from "../../theme/layout";

interface RecoveryCodeStepProps {
  recoveryCode: string;
  onDone(): void;
}

export function RecoveryCodeStep({ recoveryCode, onDone }: RecoveryCodeStepProps): ReactElement {
  const { isNarrow } = useCompactLayout();
  return (
    <Screen footer={<Button label="I've written it down" onPress={onDone} />} contentStyle={styles.content}>
      <Intro
        artwork={<IconTile icon="shield-checkmark" tone="mint" size={76} />}
        title="Your recovery code"
        message="If you ever forget your PIN, this code is the only way back in."
      />
      <GradientCard style={styles.card}>
        <AppText
          selectable
          variant={isNarrow ? "title" : "largeTitle"}
          color="onGradient"
          align="center"
          style={styles.code}
        >
          {recoveryCode}
        </AppText>
      </GradientCard>
      <Banner
        tone="gold"
        icon="pencil"
        text="Write it down somewhere the children won't look. It is shown only once."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: SPACING.xl },
  code: { letterSpacing: 1 },
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xxl },
});
