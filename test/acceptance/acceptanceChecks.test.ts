import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { markChoreDone } from "../../src/services/chores/choreWorkflow";
import { createLoggedOutContext, createTestContext, PARENT_PIN } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { insertAllowanceRule, insertChore, insertWishItem } from "../support/factories";
import { getBalanceMinor } from "../support/queries";
import { backgroundApp, relaunchApp, renderApp, renderAppAsChild } from "../support/renderApp";
import {
  choosePin,
  dismissSmash,
  doublePressButton,
  fillField,
  getControl,
  logInAsParent,
  openTab,
  pressButton,
  pressKeys,
  switchToParent,
} from "../support/userActions";

describe("acceptance check 1: first run", () => {
  it("shows Mia with €0.00 on Parent Home after setup", async () => {
    await renderApp(createTestContext());

    await pressButton("Get started");
    await pressButton("Continue with EUR");
    await choosePin(PARENT_PIN);
    await pressButton("I've written it down");
    await fillField("Name", "Mia");
    await pressButton("Save");

    expect(screen.getByText("Your family")).toBeOnTheScreen();
    expect(getControl("button", "Mia")).toHaveTextContent(/€0\.00/);
  });
});

describe("acceptance check 2: a deposit", () => {
  it("plays the animation, records one entry of €5.00 and unlocks First Coin", async () => {
    const { context } = await createFamily();
    await renderApp(context);

    await pressButton("Add money for Mia");
    await pressKeys("5");
    await pressButton("Add €5.00");
    expect(screen.getByTestId("smash-animation")).toContainElement(screen.getByTestId("lottie-player"));

    await dismissSmash();
    expect(getControl("button", "Mia")).toHaveTextContent(/€5\.00/);

    await pressButton("Mia");
    expect(getControl("button", "Gift")).toHaveTextContent(/Gift.*\+€5\.00/);

    await pressButton("Badges");
    expect(getControl("button", /First Coin/)).toHaveTextContent(/8 Jan/);
  });
});

describe("acceptance check 3: a deduction greater than the balance", () => {
  it("is blocked and leaves the balance unchanged", async () => {
    const { context } = await createFamily({ balanceMinor: 500 });
    await renderApp(context);

    await pressButton("Take money from Mia");
    await pressKeys("8");
    await pressButton("Take €8.00");
    expect(screen.getByRole("alert", { name: "Not enough in the pot" })).toBeOnTheScreen();

    await relaunchApp(context);
    expect(getControl("button", "Mia")).toHaveTextContent(/€5\.00/);
  });
});

describe("acceptance check 4: allowance catch-up", () => {
  it("pays three missed Mondays when the app opens", async () => {
    const { context, childId } = await createFamily();
    insertAllowanceRule(context, { childId, amountMinor: 200, weekday: 1, startDate: "2026-12-18" });

    await renderApp(context);
    expect(getControl("button", "Mia")).toHaveTextContent(/€6\.00/);

    await pressButton("Mia");
    expect(screen.getAllByText(/^Allowance · (21 Dec 2026|28 Dec 2026|4 Jan)$/)).toHaveLength(3);
    expect(screen.getAllByRole("button", { name: "+€2.00" })).toHaveLength(3);
  });
});

describe("acceptance check 5: chore approval", () => {
  it("pays €1.00 once for a finished chore that is approved twice", async () => {
    const { context, childId } = await createFamily();
    insertChore(context, { childId, title: "Make the bed", rewardMinor: 100 });
    await renderAppAsChild(context, childId);

    await openTab("My Chores");
    await pressButton("I finished it");
    await switchToParent();
    await openTab("Inbox");
    await doublePressButton("Approve Make the bed");
    await dismissSmash();
    expect(screen.getByText("All caught up")).toBeOnTheScreen();

    await openTab("Home");
    expect(getControl("button", "Mia")).toHaveTextContent(/€1\.00/);
  });
});

describe("acceptance check 6: removing an approved chore", () => {
  it("removes the chore and keeps its ledger entry", async () => {
    const { context, childId } = await createFamily();
    markChoreDone(context, insertChore(context, { childId, title: "Make the bed", rewardMinor: 100 }));
    await renderApp(context);

    await openTab("Chores");
    await pressButton("More for Make the bed");
    await pressButton("Remove");
    await pressButton("Remove chore");
    expect(screen.queryByText("Make the bed")).not.toBeOnTheScreen();

    await openTab("Home");
    await pressButton("Mia");
    expect(getControl("button", "Make the bed")).toHaveTextContent(/\+€1\.00/);
  });
});

describe("acceptance check 7: a wish from a link", () => {
  async function pasteProductLink({ isOffline }) {
    const { context, childId } = await createFamily();
    context.adapters.clipboard.text = "https://shop.example/toy-robot";
    context.adapters.pageFetcher.isOffline = isOffline;
    await renderAppAsChild(context, childId);
    await openTab("Wishlist");
    await pressButton("Add from link");
    await pressButton("Paste");
    return context.adapters;
  }

  it("shows the fetched title, image and price when online", async () => {
    const { imageStorage } = await pasteProductLink({ isOffline: false });
    await pressButton("Done");

    const [fileName] = imageStorage.listFileNames();
    const wishCard = getControl("button", "Toy Robot");
    expect(wishCard).toHaveTextContent(/€14\.99/);
    expect(wishCard.findByType(Image).props.source).toEqual({ uri: imageStorage.getImageUri(fileName) });
  });

  it("shows the message and the manual form when offline", async () => {
    await pasteProductLink({ isOffline: true });

    expect(screen.getByText("Can't reach that page — add it by hand")).toBeOnTheScreen();
    expect(screen.getByLabelText("What is it?")).toHaveDisplayValue("");
  });
});

describe("acceptance check 8: the ready indicator", () => {
  it("appears when a deposit raises the balance to the price", async () => {
    const { context, childId } = await createFamily({ balanceMinor: 500 });
    insertWishItem(context, { childId, title: "Toy Robot", priceMinor: 600 });
    await renderApp(context);
    await pressButton("Mia");
    expect(screen.queryByText("Ready to buy!")).not.toBeOnTheScreen();

    await pressButton("Add money");
    await pressKeys("1");
    await pressButton("Add €1.00");
    await dismissSmash();
    await pressButton("Toy Robot");

    expect(screen.getByRole("heading", { name: "Mia's wishlist" })).toBeOnTheScreen();
    expect(getControl("button", "Toy Robot")).toHaveTextContent(/Ready to buy!/);
  });
});

describe("acceptance check 9: a request for a wish", () => {
  it("deducts the price and marks the wish bought only after approval", async () => {
    const { context, childId } = await createFamily({ balanceMinor: 600 });
    insertWishItem(context, { childId, title: "Toy Robot", priceMinor: 600 });
    await renderAppAsChild(context, childId);

    await openTab("Wishlist");
    await pressButton("Ask to buy");
    await switchToParent();
    expect(getControl("button", "Mia")).toHaveTextContent(/€6\.00/);

    await openTab("Inbox");
    await pressButton("Approve Toy Robot");
    expect(screen.getByText("Mia now has €0.00")).toBeOnTheScreen();
    expect(getBalanceMinor(context, childId)).toBe(0);

    await dismissSmash();
    await openTab("Home");
    await pressButton("Mia");
    await pressButton("Set a savings goal");
    expect(screen.getByRole("heading", { name: "Bought" })).toBeOnTheScreen();
    expect(screen.getByText("Toy Robot")).toBeOnTheScreen();
  });
});

describe("acceptance check 10: Keep me logged in", () => {
  const SIX_MINUTES_MS = 6 * 60_000;

  it("reopens on Parent Home when it is on", async () => {
    const { context } = await createFamily();
    await renderApp(createLoggedOutContext(context));
    await logInAsParent({ keepLoggedIn: true });

    await relaunchApp(context, SIX_MINUTES_MS);

    expect(screen.getByText("Your family")).toBeOnTheScreen();
  });

  it("asks for the PIN after 6 minutes in the background when it is off", async () => {
    const { context } = await createFamily();
    await renderApp(createLoggedOutContext(context));
    await logInAsParent();

    await backgroundApp(context, SIX_MINUTES_MS);
    await pressButton("Parent");

    expect(screen.getByText("Enter parent PIN")).toBeOnTheScreen();
  });
});

describe("acceptance check 11: the parent area", () => {
  it("opens Allowance Rules from a child's session only with the PIN", async () => {
    const { context, childId } = await createFamily();
    await renderAppAsChild(context, childId);
    expect(screen.queryByRole("tab", { name: "Allowance", includeHiddenElements: true })).toBeNull();

    await pressButton("Switch profile");
    await logInAsParent({ pin: "0000" });
    expect(screen.getByText("That PIN isn't right")).toBeOnTheScreen();

    await pressKeys(PARENT_PIN);
    await openTab("Allowance");
    expect(screen.getByText("Allowance Rules")).toBeOnTheScreen();
  });
});
