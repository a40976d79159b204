export interface FetchedPage {
  html: string;
  /** The URL after redirects. */
  finalUrl: string;
}

export interface PageFetcher {
  /** Rejects on timeout, network failure, a non-2xx status, a non-HTML body or an aborted `signal`. */
  fetchPage(url: string, signal: AbortSignal): Promise<FetchedPage>;
}
