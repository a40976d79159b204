import type { Page } from "@playwright/test";
import axe from "axe-core";
import { waitUntilStable } from "./waitUntilStable";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

export async function listAccessibilityViolations(page: Page) {
  // Text that is still fading in fails the contrast rule.
  await waitUntilStable(page);
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ runOnly: ${JSON.stringify(WCAG_TAGS)}, resultTypes: ["violations"] })`,
  );
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
}
