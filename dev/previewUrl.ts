/** The URL parameters that set up the preview. */
export interface PreviewOptions {
  /** A key of `SCENARIOS`. It replaces all stored data. */
  scenario?: string;
  /** `yyyy-MM-dd` for 10:00 local time, or `yyyy-MM-ddTHH:mm`. The clock runs on from there. */
  date?: string;
  /** A language tag of `PREVIEW_LOCALES`. */
  locale?: string;
}

/** The query string of the page that shows the app alone, without the frame and control panel. */
export function buildAppQuery(options: PreviewOptions): string {
  const definedOptions = Object.entries(options).filter(([, value]) => value !== undefined);
  return `?${new URLSearchParams([["view", "app"], ...definedOptions])}`;
}
