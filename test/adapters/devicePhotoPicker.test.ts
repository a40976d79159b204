import { getPendingResultAsync, type ImagePickerResult, launchImageLibraryAsync } from "expo-image-picker";
import { devicePhotoPicker } from "../../src/adapters/device/devicePhotoPicker";

jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PHOTO_URI = "file:///cache/ImagePicker/photo.jpg";
const PHOTO_RESULT: ImagePickerResult = {
  canceled: false,
  assets: [{ uri: PHOTO_URI, width: 4, height: 3 }],
};
const CANCELLED_RESULT: ImagePickerResult = { canceled: true, assets: null };

describe("devicePhotoPicker", () => {
  it.each([
    ["a photo", PHOTO_URI, PHOTO_RESULT],
    ["a cancellation", null, CANCELLED_RESULT],
  ])("resolves %s to %p", async (_description, expectedUri, result) => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);

    expect(await devicePhotoPicker.pickPhoto()).toBe(expectedUri);
  });

  it.each([
    ["a pending photo", PHOTO_URI, PHOTO_RESULT],
    ["a pending error", null, { code: "ERR_FAILED", message: "failed" }],
    ["no pending result", null, null],
  ])("resolves %s to %p", async (_description, expectedUri, result) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await devicePhotoPicker.getPendingPhoto()).toBe(expectedUri);
  });
});
