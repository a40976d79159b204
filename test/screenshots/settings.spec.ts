import { DEMO_PIN } from "../../dev/scenarios/demoPin";
import {
  fillField,
  findControl,
  findText,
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
  await openTab(page, "Settings");
});

test("settings @main", async ({ page }) => {
  await findControl(page, "switch", "Payday").click();
  await captureScrolled(page, "settings");
  await pressButton(page, "Privacy");
  await captureState(page, "settings-privacy");
  await pressButton(page, "Back");
  await pressButton(page, "Erase all data");
  await pressKeys(page, DEMO_PIN);
  await findText(page, "Erase all data?").waitFor();
  await captureState(page, "settings-erase");
  await pressButton(page, "Back");
  await pressButton(page, /^Change currency/);
  await pressKeys(page, DEMO_PIN);
  await fillField(page, /Search/, "japan");
  await findControl(page, "radio", /JPY/).click();
  await captureState(page, "settings-currency");
});

test("denied notifications", async ({ page }) => {
  await page.evaluate(() => localStorage.setItem("notificationPermission", '"denied"'));
  await findControl(page, "switch", "Payday").click();
  await findControl(page, "button", "Open phone settings").scrollIntoViewIfNeeded();
  await captureState(page, "settings-permission-denied");
});

test("backup and restore", async ({ page }) => {
  await pressButton(page, /^Save a backup/);
  await captureState(page, "settings-backup");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    capturePaused(page, "settings-backup-loading", 20, () => pressKeys(page, DEMO_PIN)),
  ]);
  await pressButton(page, "Restore a backup");
  await pressKeys(page, DEMO_PIN);
  page.once("filechooser", (chooser) => chooser.setFiles("package.json"));
  await pressButton(page, "Choose backup file");
  await page.getByRole("alert").waitFor();
  await captureState(page, "settings-restore-error");
  page.once("filechooser", async (chooser) => chooser.setFiles(await download.path()));
  await pressButton(page, "Choose backup file");
  await findText(page, "Backup saved").waitFor();
  await captureState(page, "settings-restore-preview");
});
