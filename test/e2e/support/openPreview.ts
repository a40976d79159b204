import type { Page } from "@playwright/test";
import { buildAppQuery, type PreviewOptions } from "../../../dev/previewUrl";

const SEED_TIMEOUT_MS = 60_000;

/** Opens the app alone on a newly seeded scenario, and waits until it has mounted. */
export async function openPreview(
  page: Page,
  { scenario = "first-run", date = "2027-01-08", locale = "en-GB" }: PreviewOptions = {},
) {
  await page.goto(buildAppQuery({ scenario, date, locale }));
  await page.getByRole("button").first().waitFor({ timeout: SEED_TIMEOUT_MS });
}
