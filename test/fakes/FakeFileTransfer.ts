import type { FileTransfer, PickedFile, TextFile } from "../../src/adapters/FileTransfer";
import { FailableFake } from "./FailableFake";

export class FakeFileTransfer extends FailableFake implements FileTransfer {
  readonly sharedFiles: TextFile[] = [];
  /** What `pickFile` resolves to; null means that the user cancels. */
  pickedFile: PickedFile | null = null;
  clearCacheCallCount = 0;

  setPickedText(text: string): void {
    this.pickedFile = { sizeBytes: Buffer.byteLength(text), readText: async () => text };
  }

  async shareFile(file: TextFile): Promise<void> {
    this.throwIfFailing();
    this.sharedFiles.push(file);
  }

  async pickFile(): Promise<PickedFile | null> {
    this.throwIfFailing();
    return this.pickedFile;
  }

  async clearCache(): Promise<void> {
    this.throwIfFailing();
    this.clearCacheCallCount += 1;
  }
}
