import { fireEventAsync, screen } from "@testing-library/react-native";
import { finishChore, markChoreDone } from "../../src/services/chores/choreWorkflow";
import { getInbox } from "../../src/services/requests/requestQueries";
import { createChildContext } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { insertChild, insertChore } from "../support/factories";
import { advanceTimers, renderAppAsChild } from "../support/renderApp";
import { getControl, openTab, pressButton } from "../support/userActions";

let context;
let childId;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
});

async function openMyChores() {
  await renderAppAsChild(context, childId);
  await openTab("My Chores");
}

describe("My Chores", () => {
  it("omits a sibling's chores", async () => {
    insertChore(context, { childId: insertChild(context, { name: "Leo" }) });

    await openMyChores();

    expect(screen.getByText("No chores yet")).toBeOnTheScreen();
  });

  it("reverts a finished chore until a parent decides", async () => {
    insertChore(context, { childId });
    await openMyChores();
    await pressButton("I finished it");
    expect(screen.getByText("Waiting for a parent")).toBeOnTheScreen();

    await pressButton("Not yet");

    expect(getControl("button", "I finished it")).toBeOnTheScreen();
  });

  it("ignores the second tap of a double tap on the row that moved up", async () => {
    insertChore(context, { childId, title: "Make the bed" });
    insertChore(context, { childId, title: "Feed the cat" });
    await openMyChores();

    await fireEventAsync.press(getControl("button", "I finished it: Make the bed"));
    await advanceTimers(150);
    await pressButton("I finished it: Feed the cat");

    expect(getInbox(context).chores).toMatchObject([{ chore: { title: "Make the bed" } }]);
  });

  it("shows a paid weekly chore and when it returns", async () => {
    markChoreDone(context, insertChore(context, { childId, repeat: "weekly", availableDate: "2027-01-04" }));

    await openMyChores();

    expect(screen.getByText("Paid €1.00")).toBeOnTheScreen();
    expect(screen.getByText("Back on Monday")).toBeOnTheScreen();
  });

  it("shows a young child one tile for a daily chore whose last occurrence is undecided", async () => {
    const youngChildId = insertChild(context, { name: "Tom", birthYear: 2021 });
    const choreId = insertChore(context, { childId: youngChildId, title: "Make the bed", repeat: "daily" });
    finishChore(createChildContext(context, youngChildId), choreId);
    context.adapters.clock.setDate("2027-01-09");

    await renderAppAsChild(context, youngChildId);

    expect(screen.getAllByText("Make the bed")).toHaveLength(1);
    expect(getControl("button", "I finished it")).toBeOnTheScreen();
  });
});
