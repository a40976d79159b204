import { screen } from "@testing-library/react-native";
import { saveInterestRule } from "../../src/services/payments/interestRules";
import { createLoggedOutContext } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { insertAllowanceRule, insertChild, insertTransaction } from "../support/factories";
import { getBalanceMinor } from "../support/queries";
import { advanceTimers, backgroundApp, relaunchApp, renderApp } from "../support/renderApp";
import { runCatchUpOn } from "../support/runCatchUpOn";
import { setDatabaseReadOnly } from "../support/setDatabaseReadOnly";
import {
  doublePressButton,
  fillAmount,
  fillField,
  getControl,
  logInAsParent,
  openProtectedSetting,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  switchToChild,
} from "../support/userActions";

const DAY_MS = 24 * 60 * 60_000;
const DATE_POLL_INTERVAL_MS = 5000;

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

describe("catch-up of a rule that is due tomorrow", () => {
  beforeEach(async () => {
    insertAllowanceRule(context, { childId, amountMinor: 200, weekday: 6 });
    await renderApp(createLoggedOutContext(context));
  });

  it("runs on foreground without a login", async () => {
    await backgroundApp(context, DAY_MS);

    expect(getBalanceMinor(context, childId)).toBe(200);
  });

  it("runs when the date changes with the app open", async () => {
    await logInAsParent();

    context.adapters.clock.advance(DAY_MS);
    await advanceTimers(DATE_POLL_INTERVAL_MS);

    expect(screen.getByText("Saturday 9 January")).toBeOnTheScreen();
    expect(screen.getByText("1 allowance arrived: €2.00")).toBeOnTheScreen();
  });

  it("runs when a command comes between the date change and the next poll", async () => {
    context.adapters.clock.advance(DAY_MS);

    await pressButton("Mia");
    await advanceTimers(DATE_POLL_INTERVAL_MS);

    expect(getBalanceMinor(context, childId)).toBe(200);
  });

  it("reports a failed write, and pays on the next foreground", async () => {
    setDatabaseReadOnly(context, true);
    await backgroundApp(context, DAY_MS);
    expect(screen.getByRole("status")).toHaveTextContent(/free space/);

    setDatabaseReadOnly(context, false);
    await backgroundApp(context, 1000);
    expect(getBalanceMinor(context, childId)).toBe(200);
  });
});

describe("the payment summary", () => {
  beforeEach(() => {
    const siblingId = insertChild(context, { name: "Leo" });
    insertAllowanceRule(context, { childId, amountMinor: 200, startDate: "2026-12-18" });
    insertAllowanceRule(context, { childId: siblingId, amountMinor: 100, startDate: "2027-01-01" });
  });

  it("shows a parent one summary and no animation", async () => {
    await renderApp(context);

    expect(screen.getByText("4 allowances arrived: €7.00")).toBeOnTheScreen();
    expect(screen.queryByTestId("smash-animation")).not.toBeOnTheScreen();
  });

  it("shows a child only their own payments, also after a parent saw them", async () => {
    await renderApp(context);

    await switchToChild("Mia");
    await pressButton("Continue");

    expect(screen.getByText("3 allowances arrived: €6.00")).toBeOnTheScreen();
  });

  it("can be dismissed", async () => {
    await renderApp(context);

    await pressButton("Dismiss");

    expect(screen.queryByText(/arrived/)).not.toBeOnTheScreen();
  });

  it("does not return after a restart", async () => {
    await renderApp(context);

    await relaunchApp(context);

    expect(screen.getByText("Your family")).toBeOnTheScreen();
    expect(screen.queryByText(/arrived/)).not.toBeOnTheScreen();
  });

  it("does not show €7.00 as ¥700 after a currency change", async () => {
    await renderApp(context);

    await openProtectedSetting("Change currency");
    await fillField("Search currency or country", "JPY");
    await pressControl("radio", "JPY");
    await pressButton("Change currency");
    await openTab("Home");

    expect(screen.queryByText(/¥700/)).not.toBeOnTheScreen();
  });
});

describe("payments made under a wrong clock", () => {
  beforeEach(() => {
    insertAllowanceRule(context, { childId, amountMinor: 200, weekday: 1 });
    runCatchUpOn(context, "2027-01-26");
    context.adapters.clock.setDate("2027-01-08");
  });

  it("are removed from Parent Home, with their summary, and the schedule resumes", async () => {
    await renderApp(context);
    expect(screen.getByText("Your clock was wrong: 3 payments arrived ahead of time.")).toBeOnTheScreen();

    await pressButton("Put it right");
    await pressButton("Remove payments");

    expect(getControl("button", "Mia")).toHaveTextContent(/€2\.00 on Monday€0\.00/);
    expect(screen.queryByText(/arrived/)).not.toBeOnTheScreen();
  });

  it("cannot be removed once spent", async () => {
    insertTransaction(context, { childId, amountMinor: -150 });

    await renderApp(context);

    expect(screen.getByText(/Mia has already spent €1\.50 of that money/)).toBeOnTheScreen();
    expect(screen.queryByText("Put it right")).not.toBeOnTheScreen();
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

  it("switches interest off", async () => {
    saveInterestRule(context, childId, { rateBasisPoints: 200, capMinor: null });
    await openInterestForm();

    await pressButton("Switch interest off");

    expect(getControl("button", "Interest")).toHaveTextContent(/Off/);
  });
});
