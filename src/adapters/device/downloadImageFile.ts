import { File } from "expo-file-system";
import { parseHttpUrl } from "../../domain/productPage/productUrl";

const IMAGE_TIMEOUT_MS = 10_000;
const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
const REQUEST_HEADERS = { Accept: "image/webp,image/png,image/jpeg", "Cache-Control": "no-store" };

/** What a WHATWG URL leaves unescaped and Android's java.net.URI rejects, including a stray `%`. */
const ILLEGAL_URI_CHARACTERS = /[[\]\\^`{|}]|%(?![\da-f]{2})/gi;

function toStrictUri(url: string): string {
  const parsedUrl = parseHttpUrl(url);
  if (parsedUrl === null) throw new Error(`url ${url} is not http(s)`);
  const { origin, pathname, search } = parsedUrl;
  return origin + (pathname + search).replace(ILLEGAL_URI_CHARACTERS, encodeURIComponent);
}

/** Adds the time and size limits that expo-file-system lacks. A rejection can leave a partial `destination`. */
export async function downloadImageFile(url: string, destination: File, signal: AbortSignal): Promise<void> {
  if (signal.aborted) throw new Error(`Download of url ${url} was aborted`);
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  signal.addEventListener("abort", abortDownload);
  const timer = setTimeout(abortDownload, IMAGE_TIMEOUT_MS);

  try {
    await File.downloadFileAsync(toStrictUri(url), destination, {
      headers: REQUEST_HEADERS,
      signal: controller.signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        if (Math.max(bytesWritten, totalBytes) > MAX_IMAGE_BYTES) abortDownload();
      },
    });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abortDownload);
  }

  // Progress events are 100 ms apart, so a fast download can finish above the limit.
  if (destination.size > MAX_IMAGE_BYTES) {
    throw new Error(`url ${url} has ${destination.size} bytes; the limit is ${MAX_IMAGE_BYTES}`);
  }
}
