import { screen } from "@testing-library/react-native";
import { createLoggedOutContext } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { insertAllowanceRule, insertChild, insertTransaction } from "../support/factories";
import { getBalanceMinor } from "../support/queries";
import { advanceTimers, backgroundApp, relaunchApp, renderApp, renderAppAsChild } from "../support/renderApp";
import { runCatchUpOn } from "../support/runCatchUpOn";
import { setDatabaseReadOnly } from "../support/setDatabaseReadOnly";
import {
  dismissBadges,
  fillField,
  getControl,
  logInAsParent,
  openProtectedSetting,
  openTab,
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

describe("payments made under an incorrect clock", () => {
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

it("shows a young child the payment as coins", async () => {
  const family = await createFamily({ birthYear: 2021 });
  insertAllowanceRule(family.context, { childId: family.childId });
  family.context.adapters.clock.setDate("2027-01-11");

  await renderAppAsChild(family.context, family.childId);
  await dismissBadges();

  expect(screen.getByText("Payday!")).toBeOnTheScreen();
});
