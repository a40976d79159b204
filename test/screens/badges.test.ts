import { screen } from "@testing-library/react-native";
import { createChildContext } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { relaunchApp, renderApp, renderAppAsChild } from "../support/renderApp";
import { setDatabaseReadOnly } from "../support/setDatabaseReadOnly";
import { getControl, openTab, pressButton, switchToChild } from "../support/userActions";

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
