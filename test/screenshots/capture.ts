import type { Page } from "@playwright/test";
import { pauseClock } from "../e2e/support/actions";
import { expect, test } from "../e2e/support/fixtures";
import { listAccessibilityViolations } from "../e2e/support/listAccessibilityViolations";
import { waitUntilStable } from "../e2e/support/waitUntilStable";

const RENDER_DELAY_MS = 150;

/** Saves the current state in light and dark. */
async function saveScreenshots(page: Page, name: string, inspectScheme?: () => Promise<void>) {
  for (const colorScheme of ["light", "dark"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    const path = `screenshots/${test.info().project.name}-${colorScheme}/${name}.png`;
    await page.screenshot({ path, animations: "disabled" });
    await inspectScheme?.();
  }
  await page.emulateMedia({ colorScheme: "light" });
}

/** Captures a transient state, by stopping the page's timers `elapsedMs` after `action`. */
export async function capturePaused(
  page: Page,
  name: string,
  elapsedMs: number,
  action: () => Promise<void>,
) {
  await pauseClock(page);
  await action();
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.clock.runFor(elapsedMs);
  await saveScreenshots(page, name);
  await page.clock.resume();
}

/** Also checks both colour schemes with axe-core, which needs running timers. */
export async function captureState(page: Page, name: string) {
  await waitUntilStable(page);
  await saveScreenshots(page, name, async () => {
    expect.soft(await listAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
  });
}

/** Captures the top of a scrolling screen, and each further screenful up to `screenCount`. */
export async function captureScrolled(page: Page, name: string, screenCount = 2) {
  const { width, height } = page.viewportSize()!;
  await captureState(page, name);
  await page.mouse.move(width / 2, height / 2);
  for (let screenNumber = 2; screenNumber <= screenCount; screenNumber += 1) {
    await page.mouse.wheel(0, height * 0.7);
    await captureState(page, `${name}-${screenNumber}`);
  }
}
