import { randomUUID } from "node:crypto";
import type { ImageStorage } from "../../src/adapters/ImageStorage";
import { FailableFake } from "./FailableFake";

/** An imported or downloaded image holds its source URI in place of pixels. */
export class FakeImageStorage extends FailableFake implements ImageStorage {
  readonly base64ByFileName = new Map<string, string>();
  readonly downloadedUrls: string[] = [];

  getImageUri(fileName: string): string {
    return `file:///documents/images/${fileName}`;
  }

  async importImage(temporaryUri: string): Promise<string> {
    const fileName = `${randomUUID()}.jpg`;
    await this.writeImageBase64(fileName, Buffer.from(temporaryUri).toString("base64"));
    return fileName;
  }

  async downloadImage(url: string, signal: AbortSignal): Promise<string> {
    if (signal.aborted) throw new Error(`Download of url ${url} was aborted`);
    this.downloadedUrls.push(url);
    return this.importImage(url);
  }

  async readImageBase64(fileName: string): Promise<string> {
    this.throwIfFailing();
    const base64 = this.base64ByFileName.get(fileName);
    if (base64 === undefined) throw new Error(`No image has fileName ${fileName}`);
    return base64;
  }

  async writeImageBase64(fileName: string, base64: string): Promise<void> {
    this.throwIfFailing();
    this.base64ByFileName.set(fileName, base64);
  }

  listFileNames(): string[] {
    return [...this.base64ByFileName.keys()];
  }

  deleteImage(fileName: string): void {
    this.throwIfFailing();
    this.base64ByFileName.delete(fileName);
  }
}
