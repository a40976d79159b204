/** WebP is as small as JPEG and keeps transparency, which JPEG would turn black. */
export const IMAGE_FILE_EXTENSION = "webp";
export const IMAGE_QUALITY = 0.8;
const MAX_IMAGE_DIMENSION = 640;

interface ImageSize {
  width: number;
  height: number;
}

/** Keeps the aspect ratio and never enlarges. */
export function getStoredImageSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
