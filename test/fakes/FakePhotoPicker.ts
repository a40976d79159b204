import type { PhotoPicker } from "../../src/adapters/PhotoPicker";
import { FailableFake } from "./FailableFake";

export class FakePhotoPicker extends FailableFake implements PhotoPicker {
  async pickPhoto(): Promise<string | null> {
    this.throwIfFailing();
    return "file:///cache/ImagePicker/photo.jpg";
  }

  async getPendingPhoto(): Promise<string | null> {
    return null;
  }
}
