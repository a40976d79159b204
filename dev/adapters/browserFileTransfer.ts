import type { FileTransfer, PickedFile } from "../../src/adapters/FileTransfer";
import { pickBrowserFile } from "./pickBrowserFile";

/** A download replaces the share sheet. Nothing is cached. */
export const browserFileTransfer: FileTransfer = {
  async shareFile({ fileName, mimeType, text }): Promise<void> {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  async pickFile(): Promise<PickedFile | null> {
    const file = await pickBrowserFile("*/*");
    return file === null ? null : { sizeBytes: file.size, readText: () => file.text() };
  },
  clearCache: async () => {},
};
