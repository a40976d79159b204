import { Image } from "expo-image";
import { memo, type ReactElement } from "react";
import { StyleSheet, type ImageRequireSource } from "react-native";

// Decorative bitmaps from `npm run assets`. Each mounts one view, where a `Drawing` mounts one for each shape.

export type PictureSource = ImageRequireSource;

const IMAGE_PROPS = { cachePolicy: "memory", accessibilityLabel: "" } as const;

interface PictureProps {
  source: PictureSource;
  size: number;
}

export const Picture = memo(function Picture({ source, size }: PictureProps): ReactElement {
  return <Image {...IMAGE_PROPS} source={source} style={{ width: size, height: size }} />;
});

/** Stretches over its parent, behind the siblings that follow it. */
export const PictureFill = memo(function PictureFill({ source }: { source: PictureSource }): ReactElement {
  return <Image {...IMAGE_PROPS} source={source} contentFit="fill" style={StyleSheet.absoluteFill} />;
});
