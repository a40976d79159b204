import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from "expo-image-picker";
import type { PhotoPicker } from "../PhotoPicker";

function getPhotoUri(result: ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

/** The system picker runs outside the app, so it needs no permission on either platform. */
export const devicePhotoPicker: PhotoPicker = {
  pickPhoto: async () => getPhotoUri(await launchImageLibraryAsync({ mediaTypes: "images" })),

  async getPendingPhoto(): Promise<string | null> {
    const result = await getPendingResultAsync();
    return result !== null && "assets" in result ? getPhotoUri(result) : null;
  },
};
