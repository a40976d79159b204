import { buildAppQuery } from "../../dev/previewUrl";
import { DEMO_PIN } from "../../dev/scenarios/demoPin";
import {
  dismissBadges,
  fillAmount,
  fillField,
  findText,
  openTab,
  pressButton,
  pressKeys,
} from "../e2e/support/actions";
import { test } from "../e2e/support/fixtures";
import { openPreview } from "../e2e/support/openPreview";
import { captureScrolled, captureState } from "./capture";

test.beforeEach(({ page }) => openPreview(page, { scenario: "demo" }));

for (const [ageView, name] of Object.entries({ young: "Leo", standard: "Mia", teen: "Zara, needs a PIN" })) {
  test(`${ageView} view @main`, async ({ page }) => {
    await pressButton(page, name);
    if (ageView === "teen") await pressKeys(page, DEMO_PIN);
    await dismissBadges(page);
    await captureScrolled(page, `child-${ageView}-home`, 3);
    await openTab(page, "Wishlist");
    await captureState(page, `child-${ageView}-wishlist`);
    await openTab(page, "My Chores");
    await captureState(page, `child-${ageView}-chores`);
    await openTab(page, "Badges");
    await captureState(page, `child-${ageView}-badges`);
  });
}

test("a young child's allowance", async ({ page }) => {
  await page.goto(buildAppQuery({ date: "2027-01-09" }));
  await pressButton(page, "Leo");
  await dismissBadges(page);
  await captureState(page, "child-young-allowance");
});

test("sheets", async ({ page }) => {
  await pressButton(page, "Mia");
  await pressButton(page, "My PIN");
  await captureState(page, "child-sheet-pin");
  await pressButton(page, "Close");
  await openTab(page, "Badges");
  await pressButton(page, /^Saver 100/);
  await captureState(page, "child-sheet-badge");
});

test("requests", async ({ page }) => {
  await pressButton(page, "Mia");
  await pressButton(page, /^Ask to Spend/);
  await fillAmount(page, "Amount", "50");
  await pressButton(page, "Send request");
  await captureState(page, "request-form-error");
  await fillAmount(page, "Amount", "4");
  await fillField(page, "What is it for?", "Ice cream");
  await captureState(page, "request-form");
  await pressButton(page, "Send request");
  await captureState(page, "request-list");
  await pressButton(page, "Ask a parent now about Ice cream");
  await pressKeys(page, DEMO_PIN);
  await findText(page, "What do you say?").waitFor();
  await captureState(page, "request-pin-approval");
});

test("link form", async ({ page }) => {
  await pressButton(page, "Mia");
  await openTab(page, "Wishlist");
  await pressButton(page, "Add from link");
  await fillField(page, "Shop link", "a toy robot");
  await pressButton(page, "Find it");
  await captureState(page, "wish-link-error");
  await fillField(page, "Shop link", "https://shop.example/slow-shop");
  await pressButton(page, "Find it");
  await captureState(page, "wish-link-loading");
});

for (const slug of ["toy-robot", "dragon-book", "skateboard", "offline"]) {
  test(`wish from ${slug}`, async ({ page }) => {
    await openPreview(page, { scenario: "new-child" });
    await pressButton(page, "Mia");
    await openTab(page, "Wishlist");
    await pressButton(page, "Add from link");
    await fillField(page, "Shop link", `https://shop.example/${slug}`);
    await pressButton(page, "Find it");
    await findText(page, "What is it?").waitFor();
    await captureState(page, `wish-form-${slug}`);
  });
}
