import type { FetchedPage, PageFetcher } from "../../src/adapters/PageFetcher";
import { PAGE_TIMEOUT_MS } from "../../src/domain/productPage/pageLimits";
import { TIMEOUT_URL } from "../sampleShop/sampleLinks";
import { SAMPLE_PAGES } from "../sampleShop/samplePages";

function waitForTimeoutOrAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PAGE_TIMEOUT_MS);
    signal.addEventListener("abort", () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Serves the sample shop, since CORS keeps a browser from reading real ones. Any other URL is unreachable. */
export const samplePageFetcher: PageFetcher = {
  async fetchPage(url, signal): Promise<FetchedPage> {
    if (url === TIMEOUT_URL && !signal.aborted) await waitForTimeoutOrAbort(signal);
    if (signal.aborted) throw new Error(`request for url ${url} was aborted`);
    const html = SAMPLE_PAGES.get(url);
    if (html === undefined) throw new Error(`url ${url} is unreachable`);
    return { html, finalUrl: url };
  },
};
