import type { ReactElement } from "react";
import type { WishItem } from "../../domain/wishItem";
import { useTheme } from "../../theme/useTheme";
import { IconTile } from "../common/IconTile";
import { StoredImage } from "../common/StoredImage";
import { WISH_ICON_STYLES } from "./wishIconStyles";

interface WishPictureProps {
  wishItem: Pick<WishItem, "imageUri" | "icon">;
  size: number;
}

export function WishPicture({ wishItem, size }: WishPictureProps): ReactElement {
  const { colors } = useTheme();
  const { icon, tone } = WISH_ICON_STYLES[wishItem.icon];
  return (
    <StoredImage
      fileName={wishItem.imageUri}
      fallback={<IconTile icon={icon} tone={tone} size={size} />}
      // Shops design transparent images for a white page.
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor: colors.onGradient }}
    />
  );
}
