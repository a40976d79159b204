import { screen } from "@testing-library/react-native";
import { createFamily } from "../support/createFamily";
import { insertAllowanceRule, insertChore, insertWishItem } from "../support/factories";
import { renderApp, renderAppAsChild } from "../support/renderApp";
import { getControl, pressButton, pressControl } from "../support/userActions";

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
