import type { Locator, Page } from "@playwright/test";
import { DEMO_PIN } from "../../../dev/scenarios/demoPin";
import { DOUBLE_TAP_INTERVAL_MS } from "../../../src/theme/doubleTap";

/** Covered screens stay in the DOM, so every locator keeps only the visible match on top. */
export function findControl(
  page: Page,
  role: "button" | "radio" | "checkbox" | "switch" | "tab" | "textbox",
  name: string | RegExp,
) {
  return page.getByRole(role, { name, exact: true }).last();
}

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

/** Without the pause, two presses at one position would count as a double tap. */
async function tapControl(control: Locator) {
  await control.page().waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await control.click();
}

export async function pauseClock(page: Page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
}

export async function pressButton(page: Page, name: string | RegExp) {
  await tapControl(findControl(page, "button", name));
}

export async function openTab(page: Page, name: string) {
  await tapControl(findControl(page, "tab", new RegExp(`^${name}`)));
}

export async function fillField(page: Page, label: string | RegExp, text: string) {
  await findControl(page, "textbox", label).fill(text);
}

export async function pressKeys(page: Page, keys: string) {
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  for (const key of keys) await findControl(page, "button", key === "." ? "Decimal separator" : key).click();
}

export async function fillAmount(page: Page, label: string, keys: string) {
  await pressButton(page, new RegExp(`^${label}.*, `));
  await pressKeys(page, keys);
  await pressButton(page, "Done");
}

export async function choosePin(page: Page, pin = DEMO_PIN) {
  for (const entry of [pin, pin]) {
    await pressKeys(page, entry);
    await pressButton(page, "Continue");
  }
}

export async function logInAsParent(page: Page) {
  await pressButton(page, "Parent");
  await pressKeys(page, DEMO_PIN);
  await findText(page, "Your family").waitFor();
}

/** Waits for Child Home, and dismisses each badge celebration that covers it. */
export async function dismissBadges(page: Page) {
  await page.locator("[role=tablist]").waitFor({ state: "attached" });
  const celebration = page.getByRole("dialog", { name: "New badge" });
  while (await celebration.isVisible()) await pressButton(page, "Continue");
}
