import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { deviceFileTransfer } from "../../src/adapters/device/deviceFileTransfer";
import { createFile, deleteAllFiles, listFileNamesRecursively } from "./deviceFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { fileName: "ledger.csv", mimeType: "text/csv", text: "Zoë,€5.00" } as const;

afterEach(deleteAllFiles);

describe("deviceFileTransfer", () => {
  it("shares a file with the given name, type and text", async () => {
    await deviceFileTransfer.shareFile(CSV_FILE);

    const sharedFile = new File(Paths.cache, "SharedFiles/ledger.csv");
    expect(shareAsync).toHaveBeenCalledWith(sharedFile.uri, { mimeType: "text/csv" });
    expect(await sharedFile.text()).toBe("Zoë,€5.00");
  });

  it("gives a picked file's size and text", async () => {
    const { uri, name } = createFile(Paths.cache, "DocumentPicker/backup.json", "{}");
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri, name, lastModified: 0 }] });

    const pickedFile = await deviceFileTransfer.pickFile();

    expect(pickedFile?.sizeBytes).toBe(2);
    expect(await pickedFile?.readText()).toBe("{}");
  });

  it("resolves to null when picking is cancelled", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFileTransfer.pickFile()).toBeNull();
  });

  it("clears the family's files from the cache, and keeps the loaded fonts", async () => {
    await deviceFileTransfer.shareFile(CSV_FILE);
    createFile(Paths.cache, "DocumentPicker/backup.json");
    createFile(Paths.cache, "ImagePicker/photo.jpg");
    createFile(Paths.cache, "ImageManipulator/output.webp");
    createFile(Paths.cache, "ImageDownloads/partial");
    createFile(Paths.cache, "ExponentAsset-font.ttf");

    await deviceFileTransfer.clearCache();

    expect(listFileNamesRecursively(Paths.cache)).toEqual(["ExponentAsset-font.ttf"]);
  });
});
