import type { Page } from "@playwright/test";
import axe from "axe-core";
import { expect, test } from "../e2e/support/fixtures";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function listAccessibilityViolations(page: Page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ runOnly: ${JSON.stringify(WCAG_TAGS)}, resultTypes: ["violations"] })`);
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}

/** Saves the current state in light and dark. */
export async function saveScreenshots(page: Page, name: string, inspectScheme?: () => Promise<void>) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    const path = `screenshots/${test.info().project.name}-${colorScheme}/${name}.png`;
    await page.screenshot({ path, animations: "disabled" });
    await inspectScheme?.();
  }
}

/** Also checks both colour schemes with axe-core, which takes too long for a state that ends by itself. */
export async function captureState(page: Page, name: string) {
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
