import type { Page } from "@playwright/test";
import { DEMO_PIN } from "../../dev/scenarios/demoPin";
import {
  choosePin,
  dismissBadges,
  fillAmount,
  fillField,
  findControl,
  findText,
  logInAsParent,
  openTab,
  pressButton,
  pressKeys,
} from "./support/actions";
import { expect, test } from "./support/fixtures";
import { openPreview } from "./support/openPreview";

// No test presses the smash animation, because on a slow machine it can end first. The next action waits for it.

async function switchToParent(page: Page) {
  await openTab(page, "Home");
  await pressButton(page, "Switch profile");
  await logInAsParent(page);
}

async function switchToChild(page: Page, name: string) {
  await openTab(page, "Home");
  await pressButton(page, "Log out");
  await pressButton(page, name);
  await dismissBadges(page);
}

test("first run leads to a paid allowance that survives a reload", async ({ page }) => {
  await openPreview(page);
  await pressButton(page, "Get started");
  await pressButton(page, "Continue with EUR");
  await choosePin(page);
  await pressButton(page, "I've written it down");
  await fillField(page, "Name", "Mia");
  await pressButton(page, "Save");

  await pressButton(page, "Set an allowance for Mia");
  await fillAmount(page, "Amount", "2");
  await findControl(page, "radio", "Monday").click();
  await page.getByLabel("Start date").fill("2026-12-18");
  await pressButton(page, "Save allowance");
  await expect(findText(page, "3 allowances arrived: €6.00")).toBeVisible();

  await pressButton(page, "Log out");
  await findText(page, "Who's saving today?").waitFor();
  await page.reload();
  await logInAsParent(page);
  await expect(findControl(page, "button", /^Mia/)).toContainText("€6.00");
});

test("a chore is approved and a request is declined across both roles", async ({ page }) => {
  await openPreview(page, { scenario: "new-child" });
  await logInAsParent(page);
  await openTab(page, "Chores");
  await pressButton(page, "New chore");
  await fillField(page, "Chore", "Rake the leaves");
  await fillAmount(page, "Reward", "3");
  await pressButton(page, "Save chore");

  await switchToChild(page, "Mia");
  await pressButton(page, /^Ask to Spend/);
  await fillAmount(page, "Amount", "2");
  await fillField(page, "What is it for?", "Sweets");
  await pressButton(page, "Send request");
  await pressButton(page, "Back");
  await openTab(page, "My Chores");
  await pressButton(page, /^I finished it/);

  await switchToParent(page);
  await openTab(page, "Inbox");
  await pressButton(page, "Approve Rake the leaves");
  await pressButton(page, "Decline Sweets");
  await fillField(page, "Reason (optional)", "Not before dinner");
  await pressButton(page, "Decline");
  await expect(findText(page, "All caught up")).toBeVisible();

  await switchToChild(page, "Mia");
  await expect(findControl(page, "button", /^Rake the leaves/)).toContainText("+€3.00");
  await pressButton(page, /^My requests/);
  await expect(findText(page, "Not before dinner")).toBeVisible();
});

test("a pasted link becomes a bought wish", async ({ page }) => {
  await openPreview(page, { scenario: "new-child" });
  await logInAsParent(page);
  await pressButton(page, "Add money for Mia");
  await pressKeys(page, "20");
  await pressButton(page, "Add €20.00");

  await switchToChild(page, "Mia");
  await openTab(page, "Wishlist");
  await pressButton(page, "Add from link");
  await page.evaluate(() => navigator.clipboard.writeText("Look! https://shop.example/toy-robot."));
  await pressButton(page, "Paste");
  await pressButton(page, "Done");
  await expect(findControl(page, "button", /^Toy Robot/).locator("img")).toBeVisible();

  await pressButton(page, "Ask to buy Toy Robot");
  await pressButton(page, "Ask a parent now");
  await pressKeys(page, DEMO_PIN);
  await pressButton(page, "Approve Toy Robot");
  await expect(page.getByRole("dialog", { name: /Goal Getter/ })).toBeVisible();
  await pressButton(page, "Continue");

  await expect(page.getByRole("heading", { name: "Bought" })).toBeVisible();
  await openTab(page, "Home");
  await expect(findControl(page, "button", /^Toy Robot/)).toContainText("−€14.99€5.01");
});

test("touching the chart reads out a date and balance", async ({ page }) => {
  await openPreview(page, { scenario: "demo" });
  await pressButton(page, "Mia");

  await page.getByRole("img", { name: /^Savings chart/ }).click({ position: { x: 1, y: 60 } });

  await expect(findText(page, /^\d+ Oct 2026: €\d+\.\d\d$/)).toBeVisible();
});

test("a backup restores the household after Erase all data", async ({ page }) => {
  await openPreview(page, { scenario: "demo" });
  await logInAsParent(page);
  await openTab(page, "Settings");
  await pressButton(page, /^Save a backup/);
  const [download] = await Promise.all([page.waitForEvent("download"), pressKeys(page, DEMO_PIN)]);

  await pressButton(page, "Erase all data");
  await pressKeys(page, DEMO_PIN);
  await pressButton(page, "Erase everything");
  await findText(page, "Get started").waitFor();

  await pressButton(page, "Restore a backup");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose backup file"),
  ]);
  await fileChooser.setFiles(await download.path());
  await pressButton(page, "Restore this backup");
  await choosePin(page, "9753");
  await pressButton(page, "I've written it down");

  await expect(findControl(page, "button", /^Mia/)).toContainText("€42.50");
  await pressButton(page, /^Mia/);
  await expect(findControl(page, "button", /^Art set/).locator("img")).toBeVisible();
});
