import type { Page } from "@playwright/test";
import { DEMO_PIN } from "../../dev/scenarios/demoPin";
import {
  findControl,
  findText,
  logInAsParent,
  openTab,
  pauseClock,
  pressButton,
  pressKeys,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openPreview } from "./support/openPreview";

/** The page's clock is paused, so that the taps count as one double tap on a slow machine too. */
async function doubleTapButton(page: Page, name: string, nextScreenText: string) {
  const { x, y, width, height } = (await findControl(page, "button", name).boundingBox())!;
  await pauseClock(page);
  await page.mouse.click(x + width / 2, y + height / 2);
  await findText(page, nextScreenText).waitFor();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test("a double tap on the last PIN digit does not confirm the erasure", async ({ page }) => {
  await openPreview(page, { scenario: "new-child" });
  await logInAsParent(page);
  await openTab(page, "Settings");
  await pressButton(page, "Erase all data");
  await pressKeys(page, DEMO_PIN.slice(0, -1));

  await doubleTapButton(page, DEMO_PIN.slice(-1), "Erase all data?");

  await pressButton(page, "Keep my data");
  await expect(findText(page, "Household")).toBeVisible();
});

test("a double tap on the last step of setup does not dismiss the recovery code", async ({ page }) => {
  await openPreview(page);
  await pressButton(page, "Get started");
  await pressButton(page, "Continue with EUR");
  await pressKeys(page, DEMO_PIN);
  await pressButton(page, "Continue");
  await pressKeys(page, DEMO_PIN);

  await doubleTapButton(page, "Continue", "Your recovery code");

  await expect(findText(page, "Your recovery code")).toBeVisible();
});
