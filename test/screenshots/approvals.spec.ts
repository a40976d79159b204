import { findControl, logInAsParent, openTab, pressButton } from "../e2e/support/actions";
import { test } from "../e2e/support/fixtures";
import { openPreview } from "../e2e/support/openPreview";
import { captureScrolled, captureState } from "./capture";

test.beforeEach(async ({ page }) => {
  await openPreview(page, { scenario: "demo" });
  await logInAsParent(page);
});

test("inbox @main", async ({ page }) => {
  await openTab(page, "Inbox");
  await captureScrolled(page, "approvals-inbox");
  await pressButton(page, /^Change amount/);
  await captureState(page, "approvals-inbox-amount");
  await pressButton(page, "Done");
  await pressButton(page, /^Decline /);
  await captureState(page, "approvals-inbox-decline");
});

test("chores @main", async ({ page }) => {
  await openTab(page, "Chores");
  await captureScrolled(page, "approvals-chores");
  await page
    .getByRole("button", { name: /^More for/ })
    .first()
    .click();
  await captureState(page, "approvals-chores-menu");
  await pressButton(page, "Remove");
  await captureState(page, "approvals-chores-remove");
  await pressButton(page, "Cancel");
  await pressButton(page, "New chore");
  await captureState(page, "approvals-chore-form");
  await findControl(page, "radio", "Tidy the toys").click();
  await pressButton(page, "Save chore");
  await captureState(page, "approvals-chore-form-error");
});
