import {
  fillAmount,
  fillField,
  findControl,
  logInAsParent,
  openTab,
  pressButton,
  pressKeys,
} from "../e2e/support/actions";
import { test } from "../e2e/support/fixtures";
import { openPreview } from "../e2e/support/openPreview";
import { capturePaused, captureScrolled, captureState } from "./capture";

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: "demo" });
  await logInAsParent(page);
});

test("home and transactions @main", async ({ page }) => {
  await captureState(page, "money-parent-home");
  await pressButton(page, "Add money for Mia");
  await pressKeys(page, "10");
  await fillField(page, "Note", "From Grandma");
  await captureState(page, "money-transaction-form");
  await capturePaused(page, "money-smash", 900, () => pressButton(page, "Add €10.00"));
  await pressButton(page, "Take money from Leo");
  await captureState(page, "money-transaction-form-empty");
  await pressKeys(page, "80");
  await pressButton(page, "Take €80.00");
  await captureState(page, "money-transaction-form-error");
});

test("child detail and ledger @main", async ({ page }) => {
  await pressButton(page, /^Mia/);
  await captureScrolled(page, "money-child-detail");
  await pressButton(page, /^Art set/);
  await captureState(page, "money-child-wishlist");
  await pressButton(page, "Back");
  await pressButton(page, "Summary");
  await pressButton(page, "Earlier month");
  await captureState(page, "money-summary");
  await pressButton(page, "Back");
  await pressButton(page, "Search or export");
  await captureState(page, "money-ledger");
  await page
    .getByRole("button", { name: /Gift ·/ })
    .first()
    .click();
  await captureState(page, "money-ledger-entry");
  await pressButton(page, "Close");
  await fillField(page, "Search notes", "zzz");
  await captureState(page, "money-ledger-no-match");
});

test("edit child", async ({ page }) => {
  await pressButton(page, /^Zara/);
  await pressButton(page, "Edit child");
  await captureState(page, "money-edit-child");
  await pressButton(page, "Delete child");
  await pressButton(page, "Delete for good");
  await page.getByRole("alert").waitFor();
  await captureState(page, "money-edit-child-delete");
});

test("allowance and interest @main", async ({ page }) => {
  await openTab(page, "Allowance");
  await captureState(page, "money-allowance");
  await pressButton(page, "Add an allowance for Mia");
  await fillAmount(page, "Amount", "2");
  await findControl(page, "radio", "Monday").click();
  await page.getByLabel("Start date").fill("2026-12-18");
  await captureState(page, "money-allowance-form");
  await pressButton(page, "Save allowance");
  await pressButton(page, /^€25.00/);
  await captureState(page, "money-allowance-form-monthly");
  await pressButton(page, "Delete allowance");
  await captureState(page, "money-allowance-form-delete");
  await pressButton(page, "Delete");
  await pressButton(page, /^Interest/);
  await captureState(page, "money-interest-form");
  await pressButton(page, "Close");
  await openTab(page, "Home");
  await captureState(page, "money-parent-home-arrivals");
});
