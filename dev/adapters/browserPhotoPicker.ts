import type { PhotoPicker } from "../../src/adapters/PhotoPicker";
import { pickBrowserFile } from "./pickBrowserFile";

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(): Promise<string | null> {
    const file = await pickBrowserFile("image/*");
    return file === null ? null : URL.createObjectURL(file);
  },
  getPendingPhoto: async () => null,
};
