import { Directory, type File } from "expo-file-system";

/** Directories of `Paths.cache` that hold the family's data. Expo's modules choose the last three names. */
export const CACHE_DIRECTORY_NAMES = {
  imageDownloads: "ImageDownloads",
  sharedFiles: "SharedFiles",
  documentPicker: "DocumentPicker",
  imageManipulator: "ImageManipulator",
  imagePicker: "ImagePicker",
};

export function ensureDirectory(parentDirectory: Directory, name: string): Directory {
  const directory = new Directory(parentDirectory, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
