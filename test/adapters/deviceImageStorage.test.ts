import { File, Paths } from "expo-file-system";
import { deviceImageStorage } from "../../src/adapters/device/deviceImageStorage";
import { createFile, deleteAllFiles, listFileNamesRecursively } from "./deviceFiles";

const mockImage = {
  width: 4000,
  height: 3000,
  saveAsync: jest.fn(async () => createFile(Paths.cache, "ImageManipulator/output.webp", "downscaled")),
  release: jest.fn(),
};
const mockContext = {
  renderAsync: jest.fn(async () => mockImage),
  resize: jest.fn().mockReturnThis(),
  release: jest.fn(),
};

jest.mock("expo-crypto", () => ({ randomUUID: () => "uuid" }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { WEBP: "webp" },
}));

function importPhoto() {
  return deviceImageStorage.importImage(createFile(Paths.cache, "ImagePicker/photo.png").uri);
}

function downloadProductImage() {
  return deviceImageStorage.downloadImage("https://shop.example/robot.png", new AbortController().signal);
}

afterEach(() => {
  jest.clearAllMocks();
  deleteAllFiles();
});

describe.each([
  ["importImage", importPhoto],
  ["downloadImage", downloadProductImage],
])("deviceImageStorage.%s", (_methodName, storeImage) => {
  it("stores the downscaled image in the documents directory", async () => {
    const fileName = await storeImage();

    expect(await new File(Paths.document, "images", fileName).text()).toBe("downscaled");
  });

  it("downscales the longer side to 640 pixels", async () => {
    await storeImage();

    expect(mockContext.resize).toHaveBeenCalledWith({ width: 640, height: 480 });
  });

  it("encodes as WebP, which keeps transparency", async () => {
    await storeImage();

    expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "webp" }));
  });

  it("leaves no copy in the cache", async () => {
    await storeImage();

    expect(listFileNamesRecursively(Paths.cache)).toEqual([]);
  });

  it("leaves no file when decoding fails", async () => {
    mockContext.renderAsync.mockRejectedValueOnce(new Error("decoding failed"));

    await expect(storeImage()).rejects.toThrow("decoding failed");

    expect([Paths.cache, Paths.document].flatMap(listFileNamesRecursively)).toEqual([]);
  });
});

describe("deviceImageStorage", () => {
  it("resolves a file name against the current documents directory", () => {
    expect(deviceImageStorage.getImageUri("a.webp")).toBe(`${Paths.document.uri}images/a.webp`);
  });

  it("reads back the base64 that it wrote", async () => {
    await deviceImageStorage.writeImageBase64("a.webp", "AAEC/w==");

    expect(await deviceImageStorage.readImageBase64("a.webp")).toBe("AAEC/w==");
  });

  it("lists no file names on a new install", () => {
    expect(deviceImageStorage.listFileNames()).toEqual([]);
  });

  it("deletes only the named image", async () => {
    await deviceImageStorage.writeImageBase64("a.webp", "AA==");
    await deviceImageStorage.writeImageBase64("b.webp", "AA==");

    deviceImageStorage.deleteImage("a.webp");

    expect(deviceImageStorage.listFileNames()).toEqual(["b.webp"]);
  });

  it("ignores the deletion of a missing image", () => {
    expect(() => deviceImageStorage.deleteImage("missing.webp")).not.toThrow();
  });
});
