import { File, Paths } from "expo-file-system";
import { downloadImageFile } from "../../src/adapters/device/downloadImageFile";
import { deleteAllFiles } from "./deviceFiles";

const MAX_BYTES = 5 * 1024 * 1024;
const downloadFileAsync = jest.spyOn(File, "downloadFileAsync");
const destination = new File(Paths.cache, "download");

function startDownload({
  url = "https://shop.example/robot.png",
  signal = new AbortController().signal,
} = {}) {
  return downloadImageFile(url, destination, signal);
}

function mockCompletedDownload(byteCount: number) {
  downloadFileAsync.mockImplementation(async () => {
    destination.write(new Uint8Array(byteCount));
    return destination;
  });
}

/** Reports `progress` once, then waits until it is aborted. */
function mockStalledDownload(progress = { bytesWritten: 1, totalBytes: -1 }) {
  downloadFileAsync.mockImplementation(
    (_url, _destination, options) =>
      new Promise((_resolve, reject) => {
        options?.signal?.addEventListener("abort", () => reject(new Error("aborted")));
        options?.onProgress?.(progress);
      }),
  );
}

afterEach(() => {
  downloadFileAsync.mockClear();
  deleteAllFiles();
});

describe("downloadImageFile", () => {
  it("accepts an image of exactly 5 MB", async () => {
    mockCompletedDownload(MAX_BYTES);

    await expect(startDownload()).resolves.toBeUndefined();
  });

  it("rejects a download that finishes above 5 MB", async () => {
    mockCompletedDownload(MAX_BYTES + 1);

    await expect(startDownload()).rejects.toThrow("has 5242881 bytes");
  });

  it.each([
    { bytesWritten: 1, totalBytes: MAX_BYTES + 1 },
    { bytesWritten: MAX_BYTES + 1, totalBytes: -1 },
  ])("aborts on progress %j", async (progress) => {
    mockStalledDownload(progress);

    const download = startDownload();

    expect(downloadFileAsync.mock.lastCall?.[2]?.signal?.aborted).toBe(true);
    await expect(download).rejects.toThrow("aborted");
  });

  it("aborts after 10 seconds", async () => {
    mockStalledDownload();
    const download = startDownload();

    jest.advanceTimersByTime(10_000);

    expect(downloadFileAsync.mock.lastCall?.[2]?.signal?.aborted).toBe(true);
    await expect(download).rejects.toThrow("aborted");
  });

  it("aborts when the caller cancels", async () => {
    mockStalledDownload();
    const controller = new AbortController();
    const download = startDownload({ signal: controller.signal });

    controller.abort();

    expect(downloadFileAsync.mock.lastCall?.[2]?.signal?.aborted).toBe(true);
    await expect(download).rejects.toThrow("aborted");
  });

  it("sends no request for a URL that is not http(s)", async () => {
    await expect(startDownload({ url: "file:///photo.png" })).rejects.toThrow("is not http(s)");

    expect(downloadFileAsync).not.toHaveBeenCalled();
  });

  it.each([
    ["/toy robot.png", "/toy%20robot.png"],
    ["/toy%20robot.png", "/toy%20robot.png"],
    ["/robot[1].png?size={large}|2", "/robot%5B1%5D.png?size=%7Blarge%7D%7C2"],
    ["/50%-off.png#zoom", "/50%25-off.png"],
  ])("requests %s as %s", async (urlPath, expectedPath) => {
    mockCompletedDownload(1);

    await startDownload({ url: `https://shop.example${urlPath}` });

    expect(downloadFileAsync.mock.lastCall?.[0]).toBe(`https://shop.example${expectedPath}`);
  });
});
