import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";
import type { FileTransfer, PickedFile } from "../FileTransfer";
import { CACHE_DIRECTORY_NAMES, deleteIfExists, ensureDirectory } from "./fileSystem";

export const deviceFileTransfer: FileTransfer = {
  async shareFile({ fileName, mimeType, text }): Promise<void> {
    // On Android the receiving app can read the file after the sheet closes, so it stays in the cache.
    const file = new File(ensureDirectory(Paths.cache, CACHE_DIRECTORY_NAMES.sharedFiles), fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile(): Promise<PickedFile | null> {
    // No type filter: some Android providers report a .json file as application/octet-stream.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  async clearCache(): Promise<void> {
    for (const name of Object.values(CACHE_DIRECTORY_NAMES)) deleteIfExists(new Directory(Paths.cache, name));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
