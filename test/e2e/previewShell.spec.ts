import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 1280, height: 900 } });

async function openShell(page: Page) {
  await page.goto("?scenario=first-run&date=2027-01-08");
  await page.frameLocator("iframe").locator("#root > *").first().waitFor({ state: "attached" });
}

test("a wide window shows the app at phone size", async ({ page }) => {
  await openShell(page);

  expect(await page.locator("iframe").boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test("the preview's clock survives a reload", async ({ page }) => {
  await openShell(page);
  await page.getByRole("button", { name: "+1 week" }).click();

  await page.reload();

  await expect(page.getByRole("region", { name: "Clock" })).toContainText("15 January 2027");
});
