import type { ImageStorage } from "../../src/adapters/ImageStorage";
import {
  getStoredImageSize,
  IMAGE_FILE_EXTENSION,
  IMAGE_QUALITY,
} from "../../src/adapters/storedImageFormat";
import { findSampleImage } from "../sampleShop/sampleImages";
import type { FileStore } from "../storage/FileStore";

const IMAGE_DIRECTORY = "images/";
const MIME_TYPE = `image/${IMAGE_FILE_EXTENSION}`;

async function downscaleToBase64(uri: string): Promise<string> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), getStoredImageSize(image));
  canvas.getContext("2d")?.drawImage(image, 0, 0, canvas.width, canvas.height);
  const dataUri = canvas.toDataURL(MIME_TYPE, IMAGE_QUALITY);
  return dataUri.slice(dataUri.indexOf(",") + 1);
}

export function createBrowserImageStorage(fileStore: FileStore): ImageStorage {
  async function importImage(uri: string): Promise<string> {
    const fileName = `${crypto.randomUUID()}.${IMAGE_FILE_EXTENSION}`;
    await fileStore.writeFile(IMAGE_DIRECTORY + fileName, await downscaleToBase64(uri));
    return fileName;
  }

  return {
    getImageUri: (fileName) =>
      `data:${MIME_TYPE};base64,${fileStore.readFile(IMAGE_DIRECTORY + fileName) ?? ""}`,
    importImage,
    async downloadImage(url, signal): Promise<string> {
      signal.throwIfAborted();
      const dataUri = findSampleImage(url);
      if (dataUri === undefined) throw new Error(`url ${url} is not a sample image`);
      return importImage(dataUri);
    },
    async readImageBase64(fileName): Promise<string> {
      const content = fileStore.readFile(IMAGE_DIRECTORY + fileName);
      if (typeof content !== "string") throw new Error(`No image has fileName ${fileName}`);
      return content;
    },
    writeImageBase64: (fileName, base64) => fileStore.writeFile(IMAGE_DIRECTORY + fileName, base64),
    listFileNames: () =>
      fileStore
        .listPaths()
        .filter((path) => path.startsWith(IMAGE_DIRECTORY))
        .map((path) => path.slice(IMAGE_DIRECTORY.length)),
    deleteImage: (fileName) => void fileStore.deleteFile(IMAGE_DIRECTORY + fileName),
  };
}
