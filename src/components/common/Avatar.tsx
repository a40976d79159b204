import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ChildIdentity } from "../../domain/child";
import { RADII } from "../../theme/layout";
import { useTheme } from "../../theme/useTheme";
import { AvatarPicture } from "../artwork/AvatarPicture";
import { StoredImage } from "./StoredImage";

interface AvatarProps {
  child: Omit<ChildIdentity, "id" | "name">;
  /** The outer diameter, ring included. */
  size?: number;
}

export function Avatar({ child, size = 44 }: AvatarProps): ReactElement {
  const { childColors } = useTheme();
  const { vividGradient, tint } = childColors[child.color];
  const ringWidth = size >= 72 ? 3 : 2;
  // The ring and a gap half as wide, on both sides.
  const pictureSize = size - 3 * ringWidth;
  const ringStyle = {
    width: size,
    height: size,
    borderWidth: ringWidth,
    borderColor: vividGradient[0],
  };
  return (
    <View aria-hidden style={[styles.ring, ringStyle]}>
      <View style={[styles.picture, { backgroundColor: tint }]}>
        <StoredImage
          fileName={child.avatarUri}
          fallback={<AvatarPicture icon={child.avatarIcon} size={pictureSize} />}
          style={{ width: pictureSize, height: pictureSize }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  picture: { borderRadius: RADII.pill, overflow: "hidden" },
});
