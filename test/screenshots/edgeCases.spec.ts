import type { Page } from "@playwright/test";
import { dismissBadges, logInAsParent, openTab, pressButton, pressKeys } from "../e2e/support/actions";
import { test } from "../e2e/support/fixtures";
import { openPreview } from "../e2e/support/openPreview";
import { captureScrolled, captureState } from "./capture";

async function captureTabs(page: Page, prefix: string, tabNames: string[]) {
  for (const tabName of tabNames) {
    await openTab(page, tabName);
    await captureState(page, `${prefix}-${tabName.toLowerCase().replace(" ", "-")}`);
  }
}

/** Opens the detail screen of the child at `index` on Parent Home. */
async function openChildDetail(page: Page, index: number) {
  await openTab(page, "Home");
  const label = await page
    .getByRole("button", { name: /^Add money for / })
    .nth(index)
    .getAttribute("aria-label");
  await page.getByText(label!.replace("Add money for ", ""), { exact: true }).first().click();
}

test("no children", async ({ page }) => {
  await openPreview(page, { scenario: "empty" });
  await captureState(page, "empty-login");
  await logInAsParent(page);
  await captureTabs(page, "empty-household", ["Home"]);
});

test("a new child", async ({ page }) => {
  await openPreview(page, { scenario: "new-child" });
  await logInAsParent(page);
  await captureTabs(page, "empty-parent", ["Home", "Inbox", "Chores", "Allowance"]);
  await openChildDetail(page, 0);
  await captureState(page, "empty-parent-child-detail");
  await pressButton(page, "Hand to Mia");
  await captureTabs(page, "empty-child", ["Wishlist", "My Chores", "Badges", "Home"]);
  await pressButton(page, "Earlier months");
  await captureState(page, "empty-child-summary");
});

test("extreme values for a parent in de-DE", async ({ page }) => {
  await openPreview(page, { scenario: "extremes", locale: "de-DE" });
  await captureState(page, "extreme-login");
  await logInAsParent(page);
  await captureTabs(page, "extreme-parent", ["Home", "Inbox", "Allowance", "Chores"]);
  await pressButton(page, "New chore");
  await captureState(page, "extreme-parent-chore-form");
  await pressButton(page, "Close");
  await openChildDetail(page, 0);
  await captureScrolled(page, "extreme-parent-child-detail");
  await pressButton(page, "Add money");
  await pressKeys(page, "99999.99");
  await captureState(page, "extreme-parent-transaction-form");
});

for (const index of [0, 1, 2]) {
  test(`extreme values for child ${index}`, async ({ page }) => {
    await openPreview(page, { scenario: "extremes" });
    await logInAsParent(page);
    await openChildDetail(page, index);
    await pressButton(page, /^Hand to/);
    await dismissBadges(page);
    await captureScrolled(page, `extreme-child${index}-home`);
    await captureTabs(page, `extreme-child${index}`, ["Wishlist", "My Chores"]);
  });
}

test("yen", async ({ page }) => {
  await openPreview(page, { scenario: "yen" });
  await logInAsParent(page);
  await captureState(page, "extreme-yen-home");
  await pressButton(page, "Add money for Mia");
  await pressKeys(page, "500");
  await captureState(page, "extreme-yen-transaction-form");
});

test("wrong clock", async ({ page }) => {
  await openPreview(page, { scenario: "wrong-clock" });
  await logInAsParent(page);
  await captureState(page, "error-wrong-clock");
  await pressButton(page, "Put it right");
  await captureState(page, "error-wrong-clock-sheet");
});

test("badge celebration", async ({ page }) => {
  await openPreview(page, { scenario: "new-child" });
  await logInAsParent(page);
  for (const label of ["Add money for Mia", "€5", "Add €5.00", "Log out", "Mia"]) {
    await pressButton(page, label);
  }
  await captureState(page, "child-badge-celebration");
});

test("start-up error", async ({ page }) => {
  await openPreview(page, { scenario: "newer-database" });
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await captureState(page, "error-startup");
});
