import { fireEventAsync, screen } from "@testing-library/react-native";
import { createFamily } from "../support/createFamily";
import { getTransactions } from "../support/queries";
import { advanceTimers, renderApp } from "../support/renderApp";
import { setDatabaseReadOnly } from "../support/setDatabaseReadOnly";
import {
  doublePressButton,
  fillField,
  getControl,
  pressButton,
  pressControl,
  pressKeys,
} from "../support/userActions";

describe("the transaction form", () => {
  let context;
  let childId;

  beforeEach(async () => {
    ({ context, childId } = await createFamily());
    await renderApp(context);
  });

  it("records a €5 gift in three taps", async () => {
    await pressButton("Add money for Mia");
    await pressButton("€5");
    await pressButton("Add €5.00");

    expect(getTransactions(context, childId)).toMatchObject([{ amountMinor: 500, category: "gift" }]);
  });

  it("records the amount, category and note once on a double tap", async () => {
    await pressButton("Add money for Mia");
    await pressKeys("80.60");
    await pressControl("radio", "Other");
    await fillField("Note", "Sold a bike");

    await doublePressButton("Add €80.60");

    expect(getTransactions(context, childId)).toMatchObject([
      { amountMinor: 8060, category: "other", note: "Sold a bike" },
    ]);
  });

  it("returns to Parent Home after the animation without a tap", async () => {
    await pressButton("Add money for Mia");
    await pressKeys(".5");
    await pressButton("Add €0.50");

    await fireEventAsync(screen.getByTestId("lottie-player"), "finish");
    await advanceTimers(1000);

    expect(getControl("button", "Mia")).toHaveTextContent(/€0\.50/);
  });

  it("requires an amount", async () => {
    await pressButton("Add money for Mia");

    await pressButton("Add money");

    expect(screen.getByRole("alert", { name: "Enter an amount" })).toBeOnTheScreen();
  });

  it("reports an insufficient balance as a toast and in the form", async () => {
    await pressButton("Take money from Mia");
    await pressKeys("8");

    await pressButton("Take €8.00");

    expect(screen.getByRole("status", { name: "Not enough in the pot" })).toBeOnTheScreen();
    expect(screen.getByRole("alert", { name: "Not enough in the pot" })).toBeOnTheScreen();
  });

  it("clears the error when the amount changes", async () => {
    await pressButton("Take money from Mia");
    await pressKeys("8");
    await pressButton("Take €8.00");

    await pressButton("Delete digit");

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  it("reports a failed write and keeps the input for a retry", async () => {
    await pressButton("Add money for Mia");
    await pressKeys("7");
    await fillField("Note", "From Grandma");

    setDatabaseReadOnly(context, true);
    await pressButton("Add €7.00");
    expect(screen.getByRole("alert")).toHaveTextContent(/nothing was changed/);

    setDatabaseReadOnly(context, false);
    await pressButton("Add €7.00");
    expect(getTransactions(context, childId)).toMatchObject([{ amountMinor: 700, note: "From Grandma" }]);
  });

  it("closes without a confirmation when nothing was entered", async () => {
    await pressButton("Add money for Mia");

    await pressButton("Close");

    expect(screen.getByText("Your family")).toBeOnTheScreen();
  });

  describe("when closed with a note", () => {
    beforeEach(async () => {
      await pressButton("Add money for Mia");
      await fillField("Note", "From Grandma");
      await pressButton("Close");
    });

    it("keeps the note on Keep editing", async () => {
      await pressButton("Keep editing");

      expect(screen.getByLabelText("Note")).toHaveDisplayValue("From Grandma");
    });

    it("closes on Discard", async () => {
      await pressButton("Discard");

      expect(screen.getByText("Your family")).toBeOnTheScreen();
    });
  });

  it("closes only the form on a double tap on Discard", async () => {
    await pressButton("Mia");
    await pressButton("Add money");
    await fillField("Note", "From Grandma");
    await pressButton("Close");

    await doublePressButton("Discard");

    expect(getControl("button", "Edit child")).toBeOnTheScreen();
  });
});

it("uses the device locale on the keypad and in amounts", async () => {
  const { context } = await createFamily();
  Object.assign(context.adapters.locale, { languageTag: "de-DE", decimalSeparator: "," });
  await renderApp(context);

  await pressButton("Add money for Mia");
  await pressKeys("1106.18");

  expect(getControl("button", "Decimal separator")).toHaveTextContent(",");
  expect(getControl("button", /^Add 1\.106,18\s€$/)).toBeOnTheScreen();
});
