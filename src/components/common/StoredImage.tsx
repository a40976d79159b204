import { Image, type ImageProps } from "expo-image";
import { useState, type ReactNode } from "react";
import { useAdapters } from "../../hooks/useAdapters";

interface StoredImageProps extends Pick<ImageProps, "style" | "contentFit"> {
  fileName: string | null;
  /** Rendered when `fileName` is null or its file cannot be decoded. */
  fallback: ReactNode;
}

/** Decorative: the text beside it names the subject. */
export function StoredImage({ fileName, fallback, ...imageProps }: StoredImageProps): ReactNode {
  const { imageStorage } = useAdapters();
  const [failedFileName, setFailedFileName] = useState<string | null>(null);
  if (fileName === null || fileName === failedFileName) return fallback;
  return (
    <Image
      source={{ uri: imageStorage.getImageUri(fileName) }}
      // A disk cache would keep a copy after the image is deleted.
      cachePolicy="memory"
      recyclingKey={fileName}
      accessibilityLabel=""
      onError={() => setFailedFileName(fileName)}
      {...imageProps}
    />
  );
}
