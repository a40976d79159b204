import { screen } from "@testing-library/react-native";
import { saveInterestRule } from "../../src/services/payments/interestRules";
import { createFamily } from "../support/createFamily";
import { insertAllowanceRule, insertTransaction } from "../support/factories";
import { getBalanceMinor } from "../support/queries";
import { renderApp } from "../support/renderApp";
import {
  doublePressButton,
  fillAmount,
  fillField,
  getControl,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
} from "../support/userActions";

let context;
let childId;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

async function openAllowanceRules() {
  await renderApp(context);
  await openTab("Allowance");
}

describe("a new allowance rule", () => {
  beforeEach(async () => {
    await openAllowanceRules();
    await pressButton("Add an allowance for Mia");
    await fillAmount("Amount", "2");
    await pressControl("radio", "Monday");
  });

  it("shows the next due date and the back-pay before saving", async () => {
    await pickDateTime("Start date", "2026-12-18T00:00");

    expect(screen.getByText("Next payday: Monday 11 January")).toBeOnTheScreen();
    expect(screen.getByText("Pays €6.00 now for 3 past Mondays")).toBeOnTheScreen();
  });

  it("pays the back-pay once on a double tap", async () => {
    await pickDateTime("Start date", "2026-12-18T00:00");

    await doublePressButton("Save allowance");

    expect(getBalanceMinor(context, childId)).toBe(600);
  });

  it("can be monthly", async () => {
    await pressControl("radio", "Monthly");
    await pressControl("radio", "28");

    await pressButton("Save allowance");

    expect(getControl("button", "€2.00 monthly, on the 28th")).toHaveTextContent(/28 Jan/);
  });
});

it("shows the back-pay of a rule created from Parent Home in the payment summary", async () => {
  await renderApp(context);
  await pressButton("Set an allowance for Mia");
  await fillAmount("Amount", "2");
  await pickDateTime("Start date", "2026-12-18T00:00");

  await pressButton("Save allowance");

  expect(screen.getByText("3 allowances arrived: €6.00")).toBeOnTheScreen();
});

describe("an existing allowance rule", () => {
  beforeEach(async () => {
    insertAllowanceRule(context, { childId, amountMinor: 1999, weekday: 1 });
    await openAllowanceRules();
  });

  it("keeps its amount when the keypad is opened and the form is saved unchanged", async () => {
    await pressButton("€19.99 every Monday");
    await pressButton(/^Amount, /);
    await pressButton("Done");

    await pressButton("Save allowance");

    expect(screen.getByText("€19.99 every Monday")).toBeOnTheScreen();
  });

  it("shows its new terms after an edit", async () => {
    await pressButton("€19.99 every Monday");
    await fillAmount("Amount", "3");
    await pressControl("radio", "Fortnightly");

    await pressButton("Save allowance");

    expect(screen.getByText("€3.00 every other Monday")).toBeOnTheScreen();
  });

  it("is paused by its switch", async () => {
    await pressControl("switch", /€19\.99 every Monday/);

    expect(getControl("button", "€19.99 every Monday")).toHaveTextContent(/Paused/);
  });

  it("is deleted after a confirmation", async () => {
    await pressButton("€19.99 every Monday");

    await pressButton("Delete allowance");
    await pressButton("Delete");

    expect(screen.getByText("Set an allowance")).toBeOnTheScreen();
  });
});

describe("the interest form", () => {
  async function openInterestForm() {
    await openAllowanceRules();
    await pressButton("Interest");
  }

  it("shows a worked example for the typed rate", async () => {
    insertTransaction(context, { childId, amountMinor: 20_000 });
    await openInterestForm();

    await fillField("Monthly rate", "1.5");

    expect(screen.getByText(/If Mia keeps €200\.00/)).toBeOnTheScreen();
    expect(screen.getByText("+€3.00")).toBeOnTheScreen();
  });

  it.each(["2.5", "2,5", " 2.5 %"])("saves the rate %j with a cap", async (rateText) => {
    await openInterestForm();

    await fillField("Monthly rate", rateText);
    await fillAmount("Most to pay", "5");
    await pressButton("Switch interest on");

    expect(screen.getByText("2.5% a month, up to €5.00")).toBeOnTheScreen();
  });

  it.each(["", "0", "21", "-2", "lots"])("rejects the rate %j", async (rateText) => {
    await openInterestForm();

    await fillField("Monthly rate", rateText);
    await pressButton("Switch interest on");

    expect(screen.getByText("Enter a rate from 0.01% to 20%")).toBeOnTheScreen();
  });

  it("keeps the terms when saved unchanged", async () => {
    saveInterestRule(context, childId, { rateBasisPoints: 115, capMinor: 29 });
    await openInterestForm();

    await pressButton("Save interest");

    expect(screen.getByText("1.15% a month, up to €0.29")).toBeOnTheScreen();
  });

  it("disables interest", async () => {
    saveInterestRule(context, childId, { rateBasisPoints: 200, capMinor: null });
    await openInterestForm();

    await pressButton("Switch interest off");
    await pressButton("Switch off");

    expect(getControl("button", "Interest")).toHaveTextContent(/Off/);
  });
});
