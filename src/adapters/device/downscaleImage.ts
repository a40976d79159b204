import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getStoredImageSize, IMAGE_QUALITY } from "../storedImageFormat";

/** Resolves to a new file in the cache. Re-encoding also drops EXIF data, such as a photo's location. */
export async function downscaleImage(sourceFile: File): Promise<File> {
  const context = ImageManipulator.manipulate(sourceFile.uri);
  try {
    const sourceImage = await context.renderAsync();
    const resizedImage = await context.resize(getStoredImageSize(sourceImage)).renderAsync();
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.WEBP, compress: IMAGE_QUALITY });
    // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
    sourceImage.release();
    return new File(uri);
  } finally {
    context.release();
  }
}
