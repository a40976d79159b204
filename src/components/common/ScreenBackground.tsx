import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../../theme/useTheme";
import { PictureFill, type PictureSource } from "../artwork/Picture";

const LIGHT_BACKGROUND: PictureSource = require("../../../assets/pictures/backdrops/screen-light.webp");
const DARK_BACKGROUND: PictureSource = require("../../../assets/pictures/backdrops/screen-dark.webp");

export function ScreenBackground({ children }: { children: ReactNode }): ReactElement {
  const { isDark, colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <PictureFill source={isDark ? DARK_BACKGROUND : LIGHT_BACKGROUND} />
      {children}
    </View>
  );
}
