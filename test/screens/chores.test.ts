import { screen } from "@testing-library/react-native";
import { markChoreDone } from "../../src/services/chores/choreWorkflow";
import { createFamily } from "../support/createFamily";
import { insertChild, insertChore } from "../support/factories";
import { renderApp } from "../support/renderApp";
import { setDatabaseReadOnly } from "../support/setDatabaseReadOnly";
import {
  dismissSmash,
  doublePressButton,
  fillAmount,
  fillField,
  getControl,
  openTab,
  pressButton,
  pressControl,
  switchToChild,
} from "../support/userActions";

let context;
let childId;
let siblingId;

beforeEach(async () => {
  ({ context, childId } = await createFamily());
  siblingId = insertChild(context, { name: "Leo" });
});

async function openChores() {
  await renderApp(context);
  await openTab("Chores");
}

describe("the chore form", () => {
  beforeEach(async () => {
    await openChores();
    await pressButton("New chore");
  });

  it("gives one chore to each selected child on a double tap", async () => {
    await fillField("Chore", "Rake the leaves");
    await fillAmount("Reward", "1.5");
    await pressControl("checkbox", "Mia");
    await pressControl("checkbox", "Leo");

    await doublePressButton("Save chore");

    expect(screen.getByText("Mia · €1.50")).toBeOnTheScreen();
    expect(screen.getByText("Leo · €1.50")).toBeOnTheScreen();
  });

  it("fills the fields from a template", async () => {
    await pressControl("radio", "Feed the pet");
    await pressControl("checkbox", "Mia");

    await pressButton("Save chore");

    expect(screen.getByText("Feed the pet")).toBeOnTheScreen();
    expect(screen.getByText("Mia · €0.50 daily")).toBeOnTheScreen();
  });

  it("requires a child", async () => {
    await pressControl("radio", "Feed the pet");

    await pressButton("Save chore");

    expect(screen.getByText("Choose at least one child")).toBeOnTheScreen();
  });

  it("asks before discarding changes", async () => {
    await fillField("Chore", "Rake the leaves");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("Chores", () => {
  it("filters by child", async () => {
    insertChore(context, { childId, title: "Make the bed" });
    insertChore(context, { childId: siblingId, title: "Feed the cat" });
    await openChores();

    await pressControl("radio", "Leo");

    expect(screen.getByText("Feed the cat")).toBeOnTheScreen();
    expect(screen.queryByText("Make the bed")).not.toBeOnTheScreen();
  });

  it("pays a daily chore once on a double tap on Mark done", async () => {
    insertChore(context, { childId, rewardMinor: 100, repeat: "daily" });
    await openChores();

    await doublePressButton("Mark done");

    expect(screen.getByText("Mia now has €1.00")).toBeOnTheScreen();
  });

  it("approves a finished chore", async () => {
    insertChore(context, { childId, rewardMinor: 100, status: "finished" });
    await openChores();

    await pressButton("Approve");
    await dismissSmash();

    expect(screen.getByText("Paid €1.00")).toBeOnTheScreen();
  });

  it("keeps the reward when only the title is edited", async () => {
    insertChore(context, { childId, title: "Make the bed", rewardMinor: 115 });
    await openChores();

    await pressButton("More for Make the bed");
    await pressButton("Edit");
    await fillField("Chore", "Make both beds");
    await pressButton("Save chore");

    expect(screen.getByText("Make both beds")).toBeOnTheScreen();
    expect(screen.getByText("Mia · €1.15")).toBeOnTheScreen();
  });

  it("rejects a finished chore", async () => {
    insertChore(context, { childId, title: "Make the bed", status: "finished" });
    await openChores();

    await pressButton("More for Make the bed");
    await pressButton("Decline");
    await pressButton("Decline");
    expect(screen.getByRole("heading", { name: "Declined" })).toBeOnTheScreen();
  });

  it("reopens a rejected chore", async () => {
    insertChore(context, { childId, title: "Make the bed", status: "rejected" });
    await openChores();

    await pressButton("More for Make the bed");
    await pressButton("Reopen");
    expect(getControl("button", "Mark done")).toBeOnTheScreen();
  });

  it("gives a rejected weekly chore one more attempt", async () => {
    insertChore(context, { childId, title: "Wash the car", repeat: "weekly", status: "rejected" });
    await openChores();

    await pressButton("More for Wash the car");
    await pressButton("Let them try again");

    expect(getControl("button", "Mark done: Wash the car")).toBeOnTheScreen();
  });

  it("shows the five newest approved chores until older ones are requested", async () => {
    for (let index = 0; index < 7; index += 1) markChoreDone(context, insertChore(context, { childId }));
    await openChores();
    expect(screen.getAllByText("Paid €1.00")).toHaveLength(5);

    await pressButton("Show older chores");

    expect(screen.getAllByText("Paid €1.00")).toHaveLength(7);
  });

  it("creates an open copy of an approved one-off chore", async () => {
    markChoreDone(context, insertChore(context, { childId, title: "Wash the car", repeat: "none" }));
    await openChores();
    await pressButton("More for Wash the car");

    await pressButton("Set it again");

    expect(getControl("button", "Mark done: Wash the car")).toBeOnTheScreen();
  });
});

describe("finished chores in the Inbox", () => {
  beforeEach(async () => {
    insertChore(context, { childId, title: "Make the bed", rewardMinor: 100, status: "finished" });
    insertChore(context, { childId: siblingId, title: "Feed the cat", rewardMinor: 50, status: "finished" });
    await renderApp(context);
    await pressButton("2 waiting for you");
  });

  it("are counted on the tab and on Parent Home", async () => {
    await pressButton("Approve Make the bed");
    await dismissSmash();
    await openTab("Home");

    expect(getControl("tab", "Inbox")).toHaveAccessibleName(/1 waiting/);
    expect(screen.getByText("1 waiting for you")).toBeOnTheScreen();
  });

  it("play one animation for Approve all", async () => {
    await doublePressButton("Approve all");
    expect(screen.getByText("+€1.50")).toBeOnTheScreen();

    await dismissSmash();

    expect(screen.getByText("All caught up")).toBeOnTheScreen();
  });

  it("show the child the reason for a rejection", async () => {
    await pressButton("Decline Make the bed");
    await fillField("Reason (optional)", "The pillow is on the floor");
    await pressButton("Decline");

    await switchToChild("Mia");
    await openTab("My Chores");

    expect(screen.getByText("The pillow is on the floor")).toBeOnTheScreen();
  });

  it("keep the typed reason after a failed write", async () => {
    await pressButton("Decline Make the bed");
    await fillField("Reason (optional)", "Not yet");
    setDatabaseReadOnly(context, true);

    await pressButton("Decline");

    expect(screen.getByRole("alert")).toHaveTextContent(/nothing was changed/);
    expect(screen.getByLabelText("Reason (optional)")).toHaveDisplayValue("Not yet");
  });
});
