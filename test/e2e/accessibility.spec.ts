import type { Page } from "@playwright/test";
import { dismissBadges, findText, logInAsParent, openTab, pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";
import { listAccessibilityViolations } from "./support/listAccessibilityViolations";
import { openPreview } from "./support/openPreview";

/** `screenText` identifies the screen to wait for. */
async function expectNoViolations(page: Page, screenText: string) {
  await findText(page, screenText).waitFor();
  expect.soft(await listAccessibilityViolations(page), `the screen with "${screenText}"`).toEqual([]);
}

test("setup has no WCAG violation", async ({ page }) => {
  await openPreview(page);
  await expectNoViolations(page, "Get started");
  await pressButton(page, "Get started");
  await expectNoViolations(page, "Choose your currency");
  await pressButton(page, "Continue with EUR");
  await expectNoViolations(page, "Choose a parent PIN");
});

test("login and the parent's tabs have no WCAG violation", async ({ page }) => {
  await openPreview(page, { scenario: "demo" });
  await expectNoViolations(page, "Who's saving today?");
  await logInAsParent(page);
  for (const tabName of ["Home", "Inbox", "Chores", "Allowance", "Settings"]) {
    await openTab(page, tabName);
    await expectNoViolations(page, tabName);
  }
});

test("Child Detail and the transaction form have no WCAG violation", async ({ page }) => {
  await openPreview(page, { scenario: "demo" });
  await logInAsParent(page);
  await pressButton(page, /^Mia/);
  await expectNoViolations(page, "Ledger");
  await pressButton(page, "Add money");
  await expectNoViolations(page, "Mia has €42.50");
});

for (const [ageView, name] of Object.entries({ young: "Leo", standard: "Mia", teen: "Zara" })) {
  test(`the tabs of the ${ageView} view have no WCAG violation`, async ({ page }) => {
    await openPreview(page, { scenario: "demo" });
    await logInAsParent(page);
    await pressButton(page, new RegExp(`^${name}`));
    await pressButton(page, `Hand to ${name}`);
    await dismissBadges(page);
    for (const tabName of ["Home", "Wishlist", "My Chores", "Badges"]) {
      await openTab(page, tabName);
      await expectNoViolations(page, tabName);
    }
  });
}
