import { screen } from "@testing-library/react-native";
import { getInbox } from "../../src/services/requests/requestQueries";
import { PARENT_PIN } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { insertAllowanceRule, insertSpendRequest, insertWishItem } from "../support/factories";
import { getBalanceMinor } from "../support/queries";
import { relaunchApp, renderApp, renderAppAsChild } from "../support/renderApp";
import {
  dismissBadges,
  dismissSmash,
  doublePressButton,
  fillAmount,
  fillField,
  openTab,
  pressButton,
  pressControl,
  pressKeys,
  switchToChild,
} from "../support/userActions";

let context;
let childId;

beforeEach(async () => {
  ({ context, childId } = await createFamily({ balanceMinor: 1000 }));
});

async function correctAmount(keys: string) {
  await pressButton(/amount for Comic/i);
  await pressKeys(keys);
  await pressButton("Done");
}

describe("Ask to Spend", () => {
  async function openRequestForm() {
    await renderAppAsChild(context, childId);
    await pressButton("Ask to Spend");
  }

  it("sends one request on a double tap and deducts nothing", async () => {
    await openRequestForm();
    await fillAmount("Amount", "4.5");
    await fillField("What is it for?", "Glitter pens");

    await doublePressButton("Send request");

    expect(getInbox(context).requests).toMatchObject([
      { request: { amountMinor: 450, reason: "Glitter pens" } },
    ]);
    expect(getBalanceMinor(context, childId)).toBe(1000);
  });

  it("requires a reason", async () => {
    await openRequestForm();
    await fillAmount("Amount", "4");

    await pressButton("Send request");

    expect(screen.getByText("Say what it's for")).toBeOnTheScreen();
  });

  it("shows the shortfall", async () => {
    await openRequestForm();

    await fillAmount("Amount", "12");

    expect(screen.getByText("The pot is €2.00 short")).toBeOnTheScreen();
  });

  it("shows the delay to the next wish", async () => {
    insertAllowanceRule(context, { childId, amountMinor: 400 });
    insertWishItem(context, { childId, title: "Game controller", priceMinor: 5400 });
    await openRequestForm();

    await fillAmount("Amount", "4");

    expect(screen.getByText("Your game controller would be 1 week later")).toBeOnTheScreen();
  });

  it("takes the amount and reason from a selected wish", async () => {
    const wishItemId = insertWishItem(context, { childId, title: "Toy Robot", priceMinor: 600 });
    await openRequestForm();

    await pressControl("radio", "Toy Robot");
    await pressButton("Send request");

    expect(getInbox(context).requests).toMatchObject([
      { request: { wishItemId, amountMinor: 600, reason: "Toy Robot" } },
    ]);
  });

  it("rejects the eleventh pending request and names the limit", async () => {
    for (let index = 0; index < 10; index += 1) insertSpendRequest(context, { childId });
    await openRequestForm();
    await fillAmount("Amount", "1");
    await fillField("What is it for?", "Sweets");

    await pressButton("Send request");

    expect(screen.getByRole("alert")).toHaveTextContent(/You already have 10 requests waiting/);
  });
});

describe("a child's pending request", () => {
  beforeEach(async () => {
    insertSpendRequest(context, { childId, amountMinor: 600, reason: "Comic" });
    await renderAppAsChild(context, childId);
    await pressButton("My requests");
  });

  it("can be cancelled", async () => {
    await pressButton("Cancel Comic");

    expect(screen.getByText("Cancelled · Today")).toBeOnTheScreen();
  });

  it("offers no decision for an incorrect parent PIN", async () => {
    await pressButton("Ask a parent now");

    await pressKeys("0000");

    expect(screen.getByText("That PIN isn't right")).toBeOnTheScreen();
    expect(screen.queryByText("Approve")).not.toBeOnTheScreen();
  });

  describe("after the parent PIN", () => {
    beforeEach(async () => {
      await pressButton("Ask a parent now");
      await pressKeys(PARENT_PIN);
    });

    it("is approved once at the corrected amount", async () => {
      await correctAmount("5.49");

      await doublePressButton("Approve Comic");
      expect(screen.getByText("Mia now has €4.51")).toBeOnTheScreen();

      await dismissSmash();
      expect(screen.getByText("Approved · Today")).toBeOnTheScreen();
    });

    it("is declined with a reason", async () => {
      await pressButton("Decline Comic");
      await fillField("Reason (optional)", "Not today");
      await pressButton("Decline");

      expect(screen.getByText("Declined · Today")).toBeOnTheScreen();
      expect(screen.getByText("Not today")).toBeOnTheScreen();
    });

    it("stores no parent session", async () => {
      await pressButton("Approve Comic");

      await relaunchApp(context);

      expect(screen.getByText("Hi, Mia!")).toBeOnTheScreen();
    });

    it("needs the PIN again after Back", async () => {
      await pressButton("Back");

      await pressButton("Ask a parent now");

      expect(screen.getByText("Enter parent PIN")).toBeOnTheScreen();
    });
  });
});

describe("requests in the Inbox", () => {
  beforeEach(async () => {
    insertSpendRequest(context, { childId, amountMinor: 600, reason: "Comic" });
    insertSpendRequest(context, { childId, amountMinor: 700, reason: "Cinema" });
    await renderApp(context);
    await openTab("Inbox");
  });

  it("show the balance that each would leave", () => {
    expect(screen.getByText("Leaves €4.00 in the pot")).toBeOnTheScreen();
    expect(screen.getByText("Leaves €3.00 in the pot")).toBeOnTheScreen();
  });

  it("deduct the corrected amount", async () => {
    await correctAmount("5.49");

    await pressButton("Approve Comic");

    expect(screen.getByText("Mia now has €4.51")).toBeOnTheScreen();
  });

  it("stay pending when the balance is insufficient", async () => {
    await pressButton("Approve Comic");
    await dismissSmash();

    await pressButton("Approve Cinema");

    expect(screen.getByRole("status", { name: "Not enough in the pot" })).toBeOnTheScreen();
    expect(screen.getByText("The pot is €3.00 short")).toBeOnTheScreen();
  });

  it("show the child the reason for a decline", async () => {
    await pressButton("Decline Comic");
    await fillField("Reason (optional)", "You have that one");
    await pressButton("Decline");

    await switchToChild("Mia");
    await dismissBadges();
    await pressButton("My requests");

    expect(screen.getByText("You have that one")).toBeOnTheScreen();
  });
});

it("names the linked wish in the Inbox when the reason does not", async () => {
  const wishItemId = insertWishItem(context, { childId, title: "Headphones" });
  insertSpendRequest(context, { childId, wishItemId, reason: "Lunch" });
  await renderApp(context);

  await openTab("Inbox");

  expect(screen.getByText(/For the wish “Headphones”/)).toBeOnTheScreen();
});
