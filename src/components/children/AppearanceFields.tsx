import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  AVATAR_ICONS,
  CHILD_COLORS,
  type AvatarIcon,
  type ChildColor,
  type ChildIdentity,
} from "../../domain/child";
import { RADII } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AvatarPicture } from "../artwork/AvatarPicture";
import { GradientFill } from "../common/GradientFill";
import { PhotoButton } from "../forms/PhotoButton";
import { PictureGrid } from "../forms/PictureGrid";

type Appearance = Pick<ChildIdentity, "avatarUri" | "avatarIcon" | "color">;

interface AppearanceFieldsProps {
  appearance: Appearance;
  onChange(changes: Partial<Appearance>): void;
}

const AVATAR_OPTIONS = AVATAR_ICONS.map((icon) => ({ value: icon, label: icon }));
const COLOR_OPTIONS = CHILD_COLORS.map((color) => ({ value: color, label: color }));

export function AppearanceFields({ appearance, onChange }: AppearanceFieldsProps): ReactElement {
  const { childColors } = useTheme();

  function renderAvatar(icon: AvatarIcon, size: number): ReactElement {
    return (
      <View style={styles.circle}>
        <AvatarPicture icon={icon} size={size} />
      </View>
    );
  }

  function renderSwatch(color: ChildColor, size: number): ReactElement {
    return (
      <View style={[styles.circle, { width: size, height: size }]}>
        <GradientFill gradient={childColors[color].vividGradient} />
      </View>
    );
  }

  return (
    <>
      <PictureGrid
        label="Picture"
        options={AVATAR_OPTIONS}
        renderPicture={renderAvatar}
        value={appearance.avatarUri === null ? appearance.avatarIcon : null}
        onSelect={(avatarIcon) => onChange({ avatarIcon, avatarUri: null })}
      />
      <PhotoButton
        hasPhoto={appearance.avatarUri !== null}
        onImported={(avatarUri) => onChange({ avatarUri })}
      />
      <PictureGrid
        label="Colour"
        options={COLOR_OPTIONS}
        renderPicture={renderSwatch}
        value={appearance.color}
        onSelect={(color) => onChange({ color })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, overflow: "hidden" },
});
