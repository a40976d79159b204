/**
 * Downscaled images in app storage. Records hold only the file name, `<uuid>.<extension>`,
 * because the iOS container path changes between installs.
 */
export interface ImageStorage {
  getImageUri(fileName: string): string;
  /** Stores a temporary file, deletes the original and resolves to the stored file name. */
  importImage(temporaryUri: string): Promise<string>;
  /** Resolves to the stored file name. Rejects, leaving no file, past the time or size limit. */
  downloadImage(url: string, signal: AbortSignal): Promise<string>;
  readImageBase64(fileName: string): Promise<string>;
  writeImageBase64(fileName: string, base64: string): Promise<void>;
  listFileNames(): string[];
  /** Does nothing when the file is missing. */
  deleteImage(fileName: string): void;
}
