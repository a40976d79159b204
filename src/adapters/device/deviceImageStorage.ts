import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import type { ImageStorage } from "../ImageStorage";
import { IMAGE_FILE_EXTENSION } from "../storedImageFormat";
import { downloadImageFile } from "./downloadImageFile";
import { downscaleImage } from "./downscaleImage";
import { CACHE_DIRECTORY_NAMES, deleteIfExists, ensureDirectory } from "./fileSystem";

const IMAGE_DIRECTORY_NAME = "images";

function getImageFile(fileName: string): File {
  return new File(Paths.document, IMAGE_DIRECTORY_NAME, fileName);
}

async function storeDownscaledImage(sourceFile: File): Promise<string> {
  const fileName = `${randomUUID()}.${IMAGE_FILE_EXTENSION}`;
  const downscaledFile = await downscaleImage(sourceFile);
  ensureDirectory(Paths.document, IMAGE_DIRECTORY_NAME);
  await downscaledFile.move(getImageFile(fileName));
  return fileName;
}

export const deviceImageStorage: ImageStorage = {
  getImageUri: (fileName) => getImageFile(fileName).uri,

  async importImage(temporaryUri): Promise<string> {
    const temporaryFile = new File(temporaryUri);
    try {
      return await storeDownscaledImage(temporaryFile);
    } finally {
      deleteIfExists(temporaryFile);
    }
  },

  async downloadImage(url, signal): Promise<string> {
    const temporaryFile = new File(
      ensureDirectory(Paths.cache, CACHE_DIRECTORY_NAMES.imageDownloads),
      randomUUID(),
    );
    try {
      await downloadImageFile(url, temporaryFile, signal);
      return await storeDownscaledImage(temporaryFile);
    } finally {
      deleteIfExists(temporaryFile);
    }
  },

  readImageBase64: (fileName) => getImageFile(fileName).base64(),

  async writeImageBase64(fileName, base64): Promise<void> {
    ensureDirectory(Paths.document, IMAGE_DIRECTORY_NAME);
    getImageFile(fileName).write(base64, { encoding: "base64" });
  },

  listFileNames: () =>
    ensureDirectory(Paths.document, IMAGE_DIRECTORY_NAME)
      .list()
      .map(({ name }) => name),

  deleteImage: (fileName) => deleteIfExists(getImageFile(fileName)),
};
