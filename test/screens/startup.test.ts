import { screen } from "@testing-library/react-native";
import { hasHousehold } from "../../src/services/household/setup";
import { saveReminderPreferences } from "../../src/services/reminders";
import { createLoggedOutContext, createParentContext, createTestContext } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { getBalanceMinor } from "../support/queries";
import { relaunchApp, renderApp } from "../support/renderApp";
import {
  choosePin,
  fillAmount,
  fillField,
  getControl,
  logInAsParent,
  openTab,
  pressButton,
  pressControl,
  pressKeys,
} from "../support/userActions";

describe("first run", () => {
  async function openCurrencyStep(context = createTestContext()) {
    await renderApp(context);
    await pressButton("Get started");
  }

  it("suggests the device's currency", async () => {
    const context = createTestContext();
    context.adapters.locale.currencyCode = "GBP";

    await openCurrencyStep(context);

    expect(getControl("radio", "Suggested")).toHaveTextContent(/GBP/);
    expect(getControl("radio", "GBP")).toBeChecked();
  });

  it("uses a currency found by country", async () => {
    await openCurrencyStep();

    await fillField("Search currency or country", "japan");
    await pressControl("radio", "JPY");
    await pressButton("Continue with JPY");
    await choosePin("135790");
    await pressButton("I've written it down");
    await fillField("Name", "Mia");
    await fillAmount("Starting balance", "500");
    await pressButton("Save");

    expect(getControl("button", "Mia")).toHaveTextContent(/¥500$/);
  });

  it("disables Continue for a PIN of 3 digits", async () => {
    await openCurrencyStep();
    await pressButton("Continue with EUR");

    await pressKeys("123");

    expect(getControl("button", "Continue")).toBeDisabled();
  });

  it("starts again when the two PINs differ", async () => {
    await openCurrencyStep();
    await pressButton("Continue with EUR");

    await choosePin("1234", "1243");

    expect(screen.getByRole("alert")).toHaveTextContent(/Those PINs didn't match/);
    expect(screen.getByText("Choose a parent PIN")).toBeOnTheScreen();
  });

  it("creates no household when the secure store fails", async () => {
    const context = createTestContext();
    context.adapters.secureStorage.isFailing = true;
    await openCurrencyStep(context);
    await pressButton("Continue with EUR");

    await choosePin("1234");

    expect(screen.getByRole("status")).toHaveTextContent(/nothing was changed/);
    expect(hasHousehold(context)).toBe(false);
  });

  it.each(["Home", "Chores", "Allowance"])("offers the first child on the %s tab", async (tabName) => {
    await renderApp(await createParentContext());

    await openTab(tabName);

    expect(screen.getByText("Add your first child")).toBeOnTheScreen();
  });
});

describe("start-up failures", () => {
  it("retries a database that failed to open", async () => {
    const { context } = await createFamily({ balanceMinor: 500 });
    context.adapters.databaseFile.isFailing = true;
    await renderApp(context);
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

    context.adapters.databaseFile.isFailing = false;
    await pressButton("Try again");

    expect(getControl("button", "Mia")).toHaveTextContent(/€5\.00/);
  });

  it("asks for an update and keeps a database from a newer version", async () => {
    const { context, childId } = await createFamily({ balanceMinor: 500 });
    context.database.execSync("PRAGMA user_version = 999");

    await renderApp(context);

    expect(screen.getByText("Oinkpot needs an update")).toBeOnTheScreen();
    expect(getBalanceMinor(context, childId)).toBe(500);
  });

  it("recovers from an error during render", async () => {
    const { context } = await createFamily();
    await renderApp(context);
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, "error").mockImplementation();

    context.database.execSync("ALTER TABLE chores RENAME TO renamed_chores");
    await openTab("Chores");
    consoleError.mockRestore();
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

    context.database.execSync("ALTER TABLE renamed_chores RENAME TO chores");
    await pressButton("Try again");
    expect(screen.getByText("Who's saving today?")).toBeOnTheScreen();
  });

  it.each(["imageStorage", "fileTransfer", "keyValueStorage", "notifier"])(
    "records money while %s fails",
    async (adapterName) => {
      const { context } = await createFamily();
      await context.adapters.imageStorage.importImage("unreferenced");
      await saveReminderPreferences(context, { enabledKinds: ["inbox"], time: { hours: 17, minutes: 0 } });
      context.adapters[adapterName].isFailing = true;
      await renderApp(context);

      await pressButton("Add money for Mia");
      await pressButton("€5");
      await pressButton("Add €5.00");

      expect(screen.getByText("Mia now has €5.00")).toBeOnTheScreen();
    },
  );

  it("does not resume a parent session while the secure store fails", async () => {
    const { context } = await createFamily();
    await renderApp(createLoggedOutContext(context));
    await logInAsParent({ keepLoggedIn: true });

    context.adapters.secureStorage.isFailing = true;
    await relaunchApp(context);

    expect(screen.getByText("Who's saving today?")).toBeOnTheScreen();
  });

  it("refuses a login while failed attempts cannot be counted", async () => {
    const { context } = await createFamily();
    context.adapters.keyValueStorage.isFailing = true;
    await renderApp(createLoggedOutContext(context));

    await logInAsParent();

    expect(screen.getByRole("alert")).toHaveTextContent(/That didn't work/);
    expect(screen.getByText("Enter parent PIN")).toBeOnTheScreen();
  });
});
