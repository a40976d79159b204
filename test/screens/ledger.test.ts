import { FlashList } from "@shopify/flash-list";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { reverseTransaction } from "../../src/services/ledger/ledgerCommands";
import { createParentContext } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { insertChild, insertTransaction } from "../support/factories";
import { renderApp, renderAppAsChild } from "../support/renderApp";
import {
  dismissSmash,
  doublePressButton,
  fillField,
  getControl,
  pressButton,
  pressControl,
} from "../support/userActions";

describe("the ledger", () => {
  let context;
  let childId;

  beforeEach(async () => {
    ({ context, childId } = await createFamily());
    insertTransaction(context, { childId, amountMinor: 1000, note: "From Grandma" });
    insertTransaction(context, { childId, amountMinor: -250, note: "Ice cream" });
  });

  async function openLedger() {
    await renderApp(context);
    await pressButton("Mia");
    await pressButton("Search or export");
  }

  function getEntryRows() {
    return screen.getAllByRole("button", { name: / · Today$/ });
  }

  it("lists the newest entry first, with the balance after each", async () => {
    await openLedger();

    const [firstRow, secondRow] = getEntryRows();
    expect(firstRow).toHaveTextContent(/Ice cream.*−€2\.50€7\.50/);
    expect(secondRow).toHaveTextContent(/From Grandma.*\+€10\.00€10\.00/);
  });

  it("searches notes", async () => {
    await openLedger();

    await fillField("Search notes", "grand");

    expect(getEntryRows()).toHaveLength(1);
    expect(screen.getByText("From Grandma")).toBeOnTheScreen();
  });

  it("filters by category", async () => {
    await openLedger();

    await pressControl("radio", "Spending");

    expect(getEntryRows()).toHaveLength(1);
    expect(screen.getByText("Ice cream")).toBeOnTheScreen();
  });

  it("resets a filter that matches nothing", async () => {
    await openLedger();
    await pressControl("radio", "Spending");
    await fillField("Search notes", "grand");

    await pressButton("Show everything");

    expect(getEntryRows()).toHaveLength(2);
  });

  it("loads the next page at the end of the list", async () => {
    for (let index = 0; index < 70; index += 1) insertTransaction(context, { childId, note: "Birthday" });
    await openLedger();
    const getList = () => screen.UNSAFE_getAllByType(FlashList.type).at(-1);
    expect(getList().props.data).toHaveLength(30);

    await fireEventAsync(getEntryRows()[0], "endReached");

    expect(getList().props.data).toHaveLength(60);
  });

  it("reverses an entry once on a double tap, and keeps the pair marked", async () => {
    await openLedger();
    await pressButton("Ice cream");

    await doublePressButton("Undo this entry");
    await dismissSmash();

    expect(getControl("button", "Undo: Ice cream")).toHaveTextContent(/\+€2\.50€10\.00/);
    expect(getControl("button", "Ice cream")).toHaveTextContent(/Undone/);
  });

  it("offers no second reversal", async () => {
    reverseTransaction(context, insertTransaction(context, { childId, note: "Mistake" }));
    await openLedger();

    await pressButton("Mistake");

    expect(screen.getByText("This entry has been undone.")).toBeOnTheScreen();
    expect(screen.queryByText("Undo this entry")).not.toBeOnTheScreen();
  });

  it("rejects a reversal that would make the balance negative", async () => {
    await openLedger();
    await pressButton("From Grandma");

    await pressButton("Undo this entry");

    expect(screen.getByRole("alert", { name: "Not enough in the pot" })).toBeOnTheScreen();
  });

  it("shares a CSV statement", async () => {
    await openLedger();

    await doublePressButton("Export a CSV statement");

    expect(context.adapters.fileTransfer.sharedFiles).toMatchObject([
      { fileName: "Oinkpot-Mia-2027-01-08.csv", text: expect.stringContaining("Ice cream") },
    ]);
  });

  it("reports a statement that cannot be written", async () => {
    await openLedger();
    context.adapters.fileTransfer.isFailing = true;

    await pressButton("Export a CSV statement");

    expect(screen.getByRole("status")).toHaveTextContent(/That didn't work/);
  });

  it("gives a child the details without reversal or export", async () => {
    await renderAppAsChild(context, childId);

    await pressButton("See all");
    await pressButton("Ice cream");

    expect(screen.getByText("Entry details")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Undo|Export/ })).not.toBeOnTheScreen();
  });
});

describe("the monthly summary and the chart", () => {
  let context;
  let childId;

  beforeEach(async () => {
    context = await createParentContext();
    context.adapters.clock.setDate("2026-12-01");
    childId = insertChild(context);
    insertTransaction(context, { childId, amountMinor: 400, category: "chore" });
    context.adapters.clock.setDate("2027-01-08");
    insertTransaction(context, { childId, amountMinor: 1000, category: "gift" });
    insertTransaction(context, { childId, amountMinor: -250 });
  });

  it("shows a parent the income by category, the spending and the share saved", async () => {
    await renderApp(context);

    await pressButton("Mia");
    await pressButton("Summary");

    for (const text of ["Gift", "+€10.00", "−€2.50", "75%"]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("gives the bars a text equivalent", async () => {
    await renderAppAsChild(context, childId);

    await pressButton("Earlier months");

    expect(getControl("radio", /January 2027: €10\.00 in, €2\.50 spent/)).toBeChecked();
  });

  it("disables Earlier month at the first month of the ledger", async () => {
    await renderAppAsChild(context, childId);
    await pressButton("Earlier months");

    await pressButton("Earlier month");

    expect(screen.getByText("December 2026")).toBeOnTheScreen();
    expect(screen.getByText("+€4.00")).toBeOnTheScreen();
    expect(getControl("button", "Earlier month")).toBeDisabled();
  });

  it("starts the chart at the selected range", async () => {
    await renderAppAsChild(context, childId);

    await pressControl("radio", "Month");

    expect(
      screen.getByLabelText(/^Savings chart\. \d+ Dec 2026: €4\.00\. Today: €11\.50$/),
    ).toBeOnTheScreen();
  });
});
