import { screen } from "@testing-library/react-native";
import { getChildren } from "../../src/services/children/childQueries";
import { createChildContext, createParentContext } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { createSampleHousehold } from "../support/createSampleHousehold";
import { insertAllowanceRule, insertChore, insertWishItem } from "../support/factories";
import { relaunchApp, renderApp, renderAppAsChild } from "../support/renderApp";
import { setDatabaseReadOnly } from "../support/setDatabaseReadOnly";
import {
  doublePressButton,
  fillAmount,
  fillField,
  getControl,
  openTab,
  pressButton,
  pressControl,
  switchToChild,
} from "../support/userActions";

describe("Add child", () => {
  let context;

  beforeEach(async () => {
    context = await createParentContext();
    await renderApp(context);
    await pressButton("Add child");
  });

  it("saves every field once on a double tap", async () => {
    await fillField("Name", " Zoë ");
    await fillField("Birth year (optional)", "2017");
    await pressControl("radio", "teal");
    await fillAmount("Starting balance", "12.5");

    await doublePressButton("Save");

    expect(getChildren(context)).toMatchObject([
      { name: "Zoë", birthYear: 2017, color: "teal", balanceMinor: 1250 },
    ]);
  });

  it.each([
    ["Name", " ", "Enter a name"],
    ["Name", "a".repeat(31), "Keep it to 30 characters or fewer"],
    ["Birth year (optional)", "17", "Enter the year they were born, with all four digits"],
    ["Birth year (optional)", "abcd", "Enter the year they were born, with all four digits"],
  ])("rejects %s %j", async (label, text, expectedMessage) => {
    await fillField("Name", "Mia");
    await fillField(label, text);

    await pressButton("Save");

    expect(screen.getByRole("alert", { name: expectedMessage })).toBeOnTheScreen();
  });

  it("suggests the age view from the birth year", async () => {
    await fillField("Birth year (optional)", "2021");

    expect(getControl("radio", "Up to 7")).toBeChecked();
  });

  it("saves a photo from the library", async () => {
    await fillField("Name", "Mia");

    await pressButton("Use a photo");
    await pressButton("Save");

    expect(context.adapters.imageStorage.listFileNames()).toEqual([getChildren(context)[0].avatarUri]);
  });

  it.each([
    ["photo access is denied", "photoPicker"],
    ["the photo cannot be stored", "imageStorage"],
  ])("offers the built-in pictures when %s", async (_description, adapterName) => {
    context.adapters[adapterName].isFailing = true;

    await pressButton("Use a photo");

    expect(screen.getByRole("alert")).toHaveTextContent(/Pick one of these pictures instead/);
    expect(getControl("radio", "fox")).toBeEnabled();
  });
});

describe("Delete child", () => {
  async function confirmDeletion(typedName: string) {
    const { context } = await createSampleHousehold();
    await renderApp(context);
    await pressButton("Mia");
    await pressButton("Edit child");
    await pressButton("Delete child");
    await fillField("Type “Mia” to confirm", typedName);
    await pressButton("Delete for good");
    return context;
  }

  it("returns to Parent Home without the child or their Inbox items", async () => {
    await confirmDeletion(" mia ");

    expect(screen.queryByText("Mia")).not.toBeOnTheScreen();
    expect(screen.getByText("Zoë")).toBeOnTheScreen();
    expect(screen.getByText("Nothing waiting")).toBeOnTheScreen();
  });

  it("rejects another name", async () => {
    const context = await confirmDeletion("Zoë");

    expect(screen.getByText("That doesn't match the name")).toBeOnTheScreen();
    expect(getChildren(context)).toHaveLength(2);
  });
});

describe("Child Home", () => {
  async function openChildHome(birthYear: number | null) {
    const { context, childId } = await createFamily({ birthYear, balanceMinor: 300 });
    insertAllowanceRule(context, { childId, amountMinor: 200, weekday: 1 });
    insertWishItem(context, { childId, title: "Toy Robot", priceMinor: 600 });
    insertWishItem(context, { childId, title: "Bike", priceMinor: 9000 });
    insertChore(context, { childId, title: "Make the bed" });
    await renderAppAsChild(context, childId);
  }

  it("shows the empty state without ledger entries", async () => {
    const { context, childId } = await createFamily();

    await renderAppAsChild(context, childId);

    expect(screen.getByText("Your pot is empty — time to start saving!")).toBeOnTheScreen();
  });

  it.each([2021, 2017, 2012])(
    "shows the nearest goal, entries and links for birth year %i",
    async (birthYear) => {
      await openChildHome(birthYear);

      expect(getControl("button", "Toy Robot")).toHaveTextContent(/€3\.00 to go/);
      expect(getControl("button", "Starting balance")).toHaveTextContent(/\+€3\.00/);
      expect(getControl("button", "Ask to Spend")).toBeOnTheScreen();
      expect(screen.getAllByRole("tab", { name: /^(Wishlist|My Chores|Badges)$/ })).toHaveLength(3);
    },
  );

  it.each([
    [2021, "3 sleeps"],
    [2017, "€2.00 in 3 days"],
    [null, "€2.00 in 3 days"],
    [2012, "Next: €2.00 on Monday"],
  ])("shows the next due date for birth year %s as %j", async (birthYear, expectedText) => {
    await openChildHome(birthYear);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows a young child's goal as coins", async () => {
    await openChildHome(2021);

    expect(screen.getByLabelText("5 of 10 coins saved")).toBeOnTheScreen();
  });

  it("allows a young child to finish a chore from its tile", async () => {
    await openChildHome(2021);

    await pressButton(/Make the bed/);

    expect(screen.getByText("Waiting")).toBeOnTheScreen();
  });

  it("plays the piggy's reaction on a press", async () => {
    await openChildHome(2021);

    await pressButton("Tickle the piggy");

    expect(screen.getByText("Oink!")).toBeOnTheScreen();
  });

  it("shows a teenager the chart and the month's summary first", async () => {
    await openChildHome(2012);

    const [, firstSection, secondSection] = screen.getAllByRole("heading");
    expect(firstSection).toHaveTextContent("Balance history");
    expect(secondSection).toHaveTextContent("This month");
  });

  it("uses the age view that a parent chose", async () => {
    const { context } = await createFamily({ birthYear: 2021 });
    await renderApp(context);

    await pressButton("Mia");
    await pressButton("Edit child");
    await pressControl("radio", "13 and over");
    await pressButton("Save");
    await pressButton("Hand to Mia");

    expect(screen.getByText("Available balance")).toBeOnTheScreen();
  });
});

describe("badges", () => {
  it("celebrates each badge unlocked in a parent session once", async () => {
    const { context } = await createFamily({ balanceMinor: 1000 });
    await renderApp(context);

    await switchToChild("Mia");
    expect(screen.getByRole("heading")).toHaveTextContent("First Coin");
    await pressButton("Continue");
    expect(screen.getByRole("heading")).toHaveTextContent("Saver 10");
    await pressButton("Continue");
    await relaunchApp(context);

    expect(screen.getByText("Hi, Mia!")).toBeOnTheScreen();
  });

  it("closes a celebration that cannot be marked as seen", async () => {
    const { context, childId } = await createFamily({ balanceMinor: 100 });
    await renderApp(createChildContext(context, childId));
    setDatabaseReadOnly(context, true);

    await pressButton("Continue");

    expect(screen.getByText("Hi, Mia!")).toBeOnTheScreen();
  });

  it("shows the unlock date or the progress of each badge", async () => {
    const { context, childId } = await createFamily({ balanceMinor: 400 });
    await renderAppAsChild(context, childId);

    await openTab("Badges");

    expect(screen.getByText("1 of 8 unlocked")).toBeOnTheScreen();
    expect(getControl("button", /First Coin/)).toHaveTextContent(/8 Jan/);
    expect(getControl("button", /Saver 50/)).toHaveTextContent(/€4 of €50/);
  });

  it("explains how to earn a badge", async () => {
    const { context, childId } = await createFamily();
    await renderAppAsChild(context, childId);

    await openTab("Badges");
    await pressButton(/Helper/);

    expect(screen.getByText("Get paid for 5 chores.")).toBeOnTheScreen();
  });
});
