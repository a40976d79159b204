import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";
import { MAX_PAGE_BYTES, PAGE_TIMEOUT_MS } from "../../domain/productPage/pageLimits";
import { parseHttpUrl } from "../../domain/productPage/productUrl";
import type { FetchedPage, PageFetcher } from "../PageFetcher";

type FetchResponse = Pick<Response, "body" | "headers" | "ok" | "status" | "url">;

type FetchFunction = (
  url: string,
  options: { credentials: "omit"; headers: Record<string, string>; signal: AbortSignal },
) => Promise<FetchResponse>;

const HTML_CONTENT_TYPE = /^(text\/html|application\/xhtml\+xml)\b/i;

const REQUEST_HEADERS = {
  Accept: "text/html,application/xhtml+xml",
  "Accept-Language": "en,*;q=0.5",
  "Cache-Control": "no-store",
  // Some shops refuse the OkHttp and CFNetwork defaults, and the extractor reads Amazon's desktop markup.
  "User-Agent":
    "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Safari/605.1.15",
};

/**
 * On React Native, axios's built-in adapters ignore `maxContentLength` and send cookies, so requests go through
 * a custom adapter. `fetchFunction` must stream the response body, as expo/fetch does.
 */
export function createPageFetcher(fetchFunction: FetchFunction): PageFetcher {
  const client = axios.create({
    adapter: (config) => sendRequest(fetchFunction, config),
    headers: REQUEST_HEADERS,
    maxContentLength: MAX_PAGE_BYTES,
    timeout: PAGE_TIMEOUT_MS,
  });
  return {
    async fetchPage(url, signal): Promise<FetchedPage> {
      const response = await client.get<FetchedPage>(url, { signal });
      return response.data;
    },
  };
}

async function sendRequest(
  fetchFunction: FetchFunction,
  config: InternalAxiosRequestConfig,
): Promise<AxiosResponse<FetchedPage>> {
  const { url = "", maxContentLength = Infinity, headers, signal, timeout } = config;
  // expo/fetch also reads file: URLs.
  if (!parseHttpUrl(url)) throw new AxiosError(`url ${url} is not http(s)`, AxiosError.ERR_INVALID_URL);

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal?.addEventListener?.("abort", abortRequest);
  // React Native's AbortController drops the abort reason.
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    abortRequest();
  }, timeout);

  try {
    const response = await fetchFunction(url, {
      credentials: "omit",
      headers: headers.toJSON(true),
      signal: controller.signal,
    });
    assertHtmlResponse(response);
    const data = { html: await readBodyPrefix(response, maxContentLength), finalUrl: response.url };
    return { data, status: response.status, statusText: "", headers: {}, config };
  } catch (error) {
    throw hasTimedOut ? new AxiosError(`timeout of ${timeout} ms exceeded`, AxiosError.ETIMEDOUT) : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener?.("abort", abortRequest);
    // On iOS, cancelling the reader discards chunks but does not end the transfer.
    abortRequest();
  }
}

function assertHtmlResponse({ ok, status, headers }: FetchResponse): void {
  if (!ok) throw new AxiosError(`status ${status} is not 2xx`, AxiosError.ERR_BAD_RESPONSE);
  const contentType = headers.get("content-type");
  if (contentType !== null && !HTML_CONTENT_TYPE.test(contentType)) {
    throw new AxiosError(`content-type ${contentType} is not HTML`, AxiosError.ERR_BAD_RESPONSE);
  }
}

/** Decodes each chunk on arrival, since Expo's TextDecoder runs on the JavaScript thread. */
async function readBodyPrefix({ body }: FetchResponse, maxByteCount: number): Promise<string> {
  if (!body) return "";
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const textChunks: string[] = [];
  let remainingByteCount = maxByteCount;
  while (remainingByteCount > 0) {
    const { done, value } = await reader.read();
    if (done) break;
    textChunks.push(decoder.decode(value.subarray(0, remainingByteCount), { stream: true }));
    remainingByteCount -= value.byteLength;
  }
  return textChunks.join("");
}
