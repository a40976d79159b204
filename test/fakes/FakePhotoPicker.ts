import type { PhotoPicker } from "../../src/adapters/PhotoPicker";
import { FailableFake } from "./FailableFake";

export class FakePhotoPicker extends FailableFake implements PhotoPicker {
  /** What `pickPhoto` resolves to; null means that the user cancels. */
  pickedUri: string | null = "file:///cache/ImagePicker/photo.jpg";
  pendingUri: string | null = null;

  async pickPhoto(): Promise<string | null> {
    this.throwIfFailing();
    return this.pickedUri;
  }

  async getPendingPhoto(): Promise<string | null> {
    const { pendingUri } = this;
    this.pendingUri = null;
    return pendingUri;
  }
}
