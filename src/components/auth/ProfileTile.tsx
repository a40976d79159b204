import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import type { LoginProfile } from "../../services/auth/sessions";
import { RADII, SPACING } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";
import { Card } from "../common/Card";
import { Row } from "../common/Flex";
import { GradientCard } from "../common/GradientCard";
import { Icon } from "../common/Icon";

const MAX_LARGE_NAME_LENGTH = 12;

function usePictureSize(): number {
  return useCompactLayout().isShort ? 76 : 108;
}

interface ChildProfileTileProps {
  profile: LoginProfile;
  onPress(): void;
}

export function ChildProfileTile({ profile, onPress }: ChildProfileTileProps): ReactElement {
  const label = profile.hasPin ? `${profile.name}, needs a PIN` : profile.name;
  return (
    <Card accessibilityLabel={label} onPress={onPress} style={styles.tile}>
      <Avatar child={profile} size={usePictureSize()} />
      <Row gap="xs" style={styles.name}>
        <AppText
          variant={profile.name.length > MAX_LARGE_NAME_LENGTH ? "smallButton" : "heading"}
          align="center"
          numberOfLines={3}
          style={styles.name}
        >
          {profile.name}
        </AppText>
        {profile.hasPin && <Icon name="lock-closed" size={15} color="muted" />}
      </Row>
    </Card>
  );
}

export function ParentProfileTile({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useTheme();
  const size = usePictureSize();
  return (
    <GradientCard accessibilityLabel="Parent" onPress={onPress} style={styles.tile}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: colors.raisedOnGradient }]}>
        <Icon name="key" size={size * 0.42} color="onGradient" />
      </View>
      <AppText variant="heading" color="onGradient">
        Parent
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.gutter,
  },
  name: { flexShrink: 1, maxWidth: "100%" },
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
