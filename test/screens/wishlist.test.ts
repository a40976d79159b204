import { screen } from "@testing-library/react-native";
import { changeCurrency } from "../../src/services/household/currency";
import { countInboxItems } from "../../src/services/requests/requestQueries";
import { getActiveWishes } from "../../src/services/wishes/wishQueries";
import { createParentContext, PARENT_PIN } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { insertAllowanceRule, insertChild, insertSpendRequest, insertWishItem } from "../support/factories";
import { renderApp, renderAppAsChild } from "../support/renderApp";
import { setDatabaseReadOnly } from "../support/setDatabaseReadOnly";
import {
  doublePressButton,
  fillAmount,
  fillField,
  getControl,
  openTab,
  pressButton,
  pressControl,
} from "../support/userActions";

let context;
let childId;

beforeEach(async () => {
  ({ context, childId } = await createFamily({ balanceMinor: 4250 }));
});

async function openWishlist() {
  await renderAppAsChild(context, childId);
  await openTab("Wishlist");
}

function getWishItems() {
  return getActiveWishes(context, childId).map((wish) => wish.wishItem);
}

describe("Add from link", () => {
  beforeEach(async () => {
    await openWishlist();
    await pressButton("Add from link");
  });

  async function submitLink(text: string) {
    await fillField("Shop link", text);
    await pressButton("Find it");
  }

  it("saves one wish from pasted share text on a double tap", async () => {
    context.adapters.clipboard.text = "Look! Toy Robot https://shop.example/toy-robot.";

    await doublePressButton("Paste");

    expect(getWishItems()).toMatchObject([{ title: "Toy Robot", url: "https://shop.example/toy-robot" }]);
  });

  it("shows the fetched price for correction", async () => {
    await submitLink("https://shop.example/toy-robot");
    expect(screen.getByText("€14.99")).toBeOnTheScreen();

    await fillAmount("Price", "12");
    await pressButton("Done");

    expect(getControl("button", "Toy Robot")).toHaveTextContent(/€12\.00/);
  });

  it.each(["a toy robot", ""])("says that the pasted text %j has no link", async (text) => {
    context.adapters.clipboard.text = text;

    await pressButton("Paste");

    expect(screen.getByRole("alert")).toHaveTextContent(/We can't find a link in that/);
  });

  it("keeps the link and saves nothing when the fetch is cancelled", async () => {
    context.adapters.pageFetcher.keepsRequestsPending = true;
    await submitLink("https://shop.example/toy-robot");
    expect(screen.getByLabelText("Fetching the page")).toBeOnTheScreen();

    await pressButton("Cancel");

    expect(screen.getByLabelText("Shop link")).toHaveDisplayValue("https://shop.example/toy-robot");
    expect(getWishItems()).toEqual([]);
  });

  it("fetches again after a cancellation", async () => {
    context.adapters.pageFetcher.keepsRequestsPending = true;
    await submitLink("https://shop.example/toy-robot");
    await pressButton("Cancel");

    context.adapters.pageFetcher.keepsRequestsPending = false;
    await pressButton("Find it");

    expect(screen.getByLabelText("What is it?")).toHaveDisplayValue("Toy Robot");
  });

  it.each([
    ["no price", "dragon-book", "Added, but we couldn't find the price. What does it cost?"],
    ["another currency", "skateboard", /the shop's price is 45(\.00)? USD\. What is that in EUR\?/],
  ])("saves a page with %s unpriced and says why", async (_description, slug, expectedMessage) => {
    await submitLink(`https://shop.example/${slug}`);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getWishItems()).toMatchObject([{ priceMinor: null }]);
  });

  it.each(["slow-shop", "captcha"])("opens the manual form with the link kept for %s", async (slug) => {
    const url = `https://shop.example/${slug}`;
    await submitLink(url);
    expect(screen.getByText("Can't reach that page — add it by hand")).toBeOnTheScreen();

    await fillField("What is it?", "Kite");
    await pressButton("Save wish");

    expect(getWishItems()).toMatchObject([{ title: "Kite", url }]);
  });

  it("keeps the wish when its image cannot be stored", async () => {
    context.adapters.imageStorage.isFailing = true;

    await submitLink("https://shop.example/toy-robot");

    expect(getWishItems()).toMatchObject([{ title: "Toy Robot", imageUri: null }]);
  });

  it("reports a failed write and keeps the link", async () => {
    setDatabaseReadOnly(context, true);

    await submitLink("https://shop.example/toy-robot");

    expect(screen.getByRole("alert")).toHaveTextContent(/nothing was changed/);
    expect(screen.getByLabelText("Shop link")).toHaveDisplayValue("https://shop.example/toy-robot");
  });
});

describe("the wishlist", () => {
  it("forecasts when the allowance reaches the price", async () => {
    insertAllowanceRule(context, { childId, amountMinor: 400, weekday: 1 });
    insertWishItem(context, { childId, priceMinor: 5400 });

    await openWishlist();

    expect(screen.getByText("€11.50 to go · by 25 Jan")).toBeOnTheScreen();
    expect(screen.getByText("3 more paydays")).toBeOnTheScreen();
  });

  it("shows only the remainder without an allowance", async () => {
    insertWishItem(context, { childId, priceMinor: 5400 });

    await openWishlist();

    expect(getControl("button", "Toy Robot")).toHaveTextContent(/€11\.50 to go$/);
  });

  it("shows an unpriced wish as affordable only once it has a price", async () => {
    insertWishItem(context, { childId, priceMinor: null });
    await openWishlist();
    expect(screen.queryByText("Ready to buy!")).not.toBeOnTheScreen();

    await pressButton("Add the price");
    await fillAmount("Price", "42.50");
    await pressButton("Save wish");

    expect(screen.getByText("Ready to buy!")).toBeOnTheScreen();
  });

  it("keeps the price when the form is saved unchanged", async () => {
    insertWishItem(context, { childId, priceMinor: 8060 });
    await openWishlist();

    await pressButton("Toy Robot");
    await pressButton("Save wish");

    expect(getControl("button", "Toy Robot")).toHaveTextContent(/€80\.60/);
  });

  it("shows the waiting state after a double tap on Ask to buy", async () => {
    insertWishItem(context, { childId });
    await openWishlist();

    await doublePressButton("Ask to buy");

    expect(screen.getByRole("status")).toHaveTextContent(/Request sent/);
    expect(getControl("button", "Toy Robot")).toHaveTextContent(/Waiting for a parent/);
  });

  it("deletes a wish and cancels its request", async () => {
    insertSpendRequest(context, { childId, wishItemId: insertWishItem(context, { childId }) });
    await openWishlist();

    await pressButton("Toy Robot");
    await pressButton("Delete wish");
    await pressButton("Delete");

    expect(screen.getByText("No wishes yet")).toBeOnTheScreen();
    expect(countInboxItems(context)).toBe(0);
  });

  it("allows a parent to add a wish manually, once on a double tap", async () => {
    await renderApp(context);
    await pressButton("Mia");
    await pressButton("Set a savings goal");
    await pressButton("Add by hand");
    await fillField("What is it?", "Scooter");
    await fillAmount("Price", "60");
    await pressControl("radio", "Bike");

    await doublePressButton("Save wish");

    expect(getWishItems()).toMatchObject([{ title: "Scooter", priceMinor: 6000, icon: "bike" }]);
  });

  it("allows a parent to buy an affordable wish for the child", async () => {
    insertWishItem(context, { childId, title: "Toy Robot", priceMinor: 600 });
    await renderApp(context);
    await pressButton("Mia");
    await pressButton("Toy Robot");

    await pressButton("Buy for €6.00");

    expect(screen.getByText("Mia now has €36.50")).toBeOnTheScreen();
  });

  it("reports a price that a currency change has rescaled above the amount limit", async () => {
    context = await createParentContext("VND");
    childId = insertChild(context, { balanceMinor: 200_000 });
    insertWishItem(context, { childId, priceMinor: 200_000 });
    await changeCurrency(context, PARENT_PIN, "IDR");
    await openWishlist();

    await pressButton("Ask to buy");

    expect(screen.getByRole("status")).toHaveTextContent(/That amount is too large/);
  });
});
