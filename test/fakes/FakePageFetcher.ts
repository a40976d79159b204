import { TIMEOUT_URL } from "../../dev/sampleShop/sampleLinks";
import { SAMPLE_PAGES } from "../../dev/sampleShop/samplePages";
import type { FetchedPage, PageFetcher } from "../../src/adapters/PageFetcher";

/** Serves the sample shop with no delay: its timeout link rejects at once, like any unknown URL. */
export class FakePageFetcher implements PageFetcher {
  isOffline = false;
  /** While true, a new request stays pending until its signal is aborted. */
  keepsRequestsPending = false;
  readonly requestedUrls: string[] = [];
  private readonly pages = new Map<string, FetchedPage>();

  constructor() {
    SAMPLE_PAGES.forEach((html, url) => this.addPage(url, html));
  }

  /** A `finalUrl` other than `url` simulates a redirect. */
  addPage(url: string, html: string, finalUrl = url): void {
    this.pages.set(url, { html, finalUrl });
  }

  async fetchPage(url: string, signal: AbortSignal): Promise<FetchedPage> {
    this.requestedUrls.push(url);
    if (this.keepsRequestsPending && !signal.aborted) {
      await new Promise((resolve) => signal.addEventListener("abort", resolve));
    }
    if (signal.aborted) throw new Error(`request for url ${url} was aborted`);
    if (url === TIMEOUT_URL) throw new Error(`request for url ${url} timed out`);
    const page = this.pages.get(url);
    if (this.isOffline || !page) throw new Error(`url ${url} is unreachable`);
    return page;
  }
}
