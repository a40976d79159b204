import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AVATAR_ICONS, CHILD_COLORS, type ChildIdentity } from "../../domain/child";
import { RADII } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AvatarDrawing } from "../artwork/AvatarDrawing";
import { GradientFill } from "../common/GradientFill";
import { PhotoButton } from "../forms/PhotoButton";
import { PictureGrid } from "../forms/PictureGrid";

type Appearance = Pick<ChildIdentity, "avatarUri" | "avatarIcon" | "color">;

interface AppearanceFieldsProps {
  appearance: Appearance;
  onChange(changes: Partial<Appearance>): void;
}

const PICTURE_SIZE = 44;

export function AppearanceFields({ appearance, onChange }: AppearanceFieldsProps): ReactElement {
  const { childColors } = useTheme();
  const avatarOptions = AVATAR_ICONS.map((icon) => ({
    value: icon,
    label: icon,
    picture: (
      <View style={styles.circle}>
        <AvatarDrawing icon={icon} size={PICTURE_SIZE} />
      </View>
    ),
  }));
  const colorOptions = CHILD_COLORS.map((color) => ({
    value: color,
    label: color,
    picture: (
      <View style={styles.circle}>
        <GradientFill gradient={childColors[color].vividGradient} />
      </View>
    ),
  }));
  return (
    <>
      <PictureGrid
        label="Picture"
        options={avatarOptions}
        value={appearance.avatarUri === null ? appearance.avatarIcon : null}
        onSelect={(avatarIcon) => onChange({ avatarIcon, avatarUri: null })}
      />
      <PhotoButton
        hasPhoto={appearance.avatarUri !== null}
        onImported={(avatarUri) => onChange({ avatarUri })}
      />
      <PictureGrid
        label="Colour"
        options={colorOptions}
        value={appearance.color}
        onSelect={(color) => onChange({ color })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  circle: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADII.pill, overflow: "hidden" },
});
