import { screen } from "@testing-library/react-native";
import { getChildren } from "../../src/services/children/childQueries";
import { exportBackupText } from "../support/backups";
import { createTestContext } from "../support/contexts";
import { createFamily } from "../support/createFamily";
import { insertChild } from "../support/factories";
import { advanceTimers, backgroundApp, renderApp } from "../support/renderApp";
import { setDatabaseReadOnly } from "../support/setDatabaseReadOnly";
import {
  choosePin,
  doublePressButton,
  getControl,
  openProtectedSetting,
  openTab,
  pressButton,
} from "../support/userActions";

let backupText;

beforeAll(async () => {
  const { context } = await createFamily({ name: "Zoë", balanceMinor: 2115 });
  backupText = await exportBackupText(context);
});

async function chooseBackupFile({ adapters }, text: string) {
  adapters.fileTransfer.setPickedText(text);
  await pressButton("Choose backup file");
}

describe("Save a backup", () => {
  it("shares one file and shows the date in Settings", async () => {
    const { context } = await createFamily();
    await renderApp(context);

    await openProtectedSetting("Save a backup");

    expect(context.adapters.fileTransfer.sharedFiles).toMatchObject([
      { fileName: "Oinkpot-backup-2027-01-08.json" },
    ]);
    expect(screen.getByText("Last backup: Today")).toBeOnTheScreen();
  });

  it("shares nothing when the session expires while the backup is being prepared", async () => {
    const { context } = await createFamily();
    const { fileTransfer, imageStorage } = context.adapters;
    insertChild(context, { name: "Leo", avatarUri: await imageStorage.importImage("photo") });
    imageStorage.readImageBase64 = () => new Promise((resolve) => setTimeout(resolve, 5000, "AAAA"));
    await renderApp(context);
    await openProtectedSetting("Save a backup");

    await backgroundApp(context, 6 * 60_000);
    await advanceTimers(5000);

    expect(fileTransfer.sharedFiles).toEqual([]);
    expect(screen.getByText(/^You were logged out before that finished/)).toBeOnTheScreen();
  });

  it("reports a file that cannot be written and records no date", async () => {
    const { context } = await createFamily();
    context.adapters.fileTransfer.isFailing = true;
    await renderApp(context);

    await openProtectedSetting("Save a backup");
    expect(screen.getByRole("alert")).toHaveTextContent(/That didn't work/);

    await pressButton("Back");
    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  });
});

describe("Restore a backup in Settings", () => {
  let context;

  beforeEach(async () => {
    ({ context } = await createFamily({ name: "Mia" }));
    await renderApp(context);
    await openProtectedSetting("Restore a backup");
  });

  it("shows the date, children and balances before it replaces anything", async () => {
    await chooseBackupFile(context, backupText);

    for (const text of ["8 Jan 2027, 10:00", "Zoë", "€21.15"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(getChildren(context)).toMatchObject([{ name: "Mia" }]);
  });

  it("replaces the children on Parent Home", async () => {
    await chooseBackupFile(context, backupText);

    await doublePressButton("Replace with this backup");
    await openTab("Home");

    expect(getControl("button", "Zoë")).toHaveTextContent(/€21\.15/);
    expect(screen.queryByText("Mia")).not.toBeOnTheScreen();
  });

  it("names the cause for a truncated file", async () => {
    await chooseBackupFile(context, backupText.slice(0, 200));

    expect(screen.getByRole("alert")).toHaveTextContent(/cut short or damaged/);
  });

  it("names the cause for a foreign file", async () => {
    await chooseBackupFile(context, JSON.stringify({ recipes: [] }));

    expect(screen.getByRole("alert")).toHaveTextContent(/isn't an Oinkpot backup/);
  });

  it("shows no error when the file picker is cancelled", async () => {
    await pressButton("Choose backup file");

    expect(screen.getByText("Find your backup")).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });

  it("reports a failed write and keeps the current children", async () => {
    await chooseBackupFile(context, backupText);
    setDatabaseReadOnly(context, true);

    await pressButton("Replace with this backup");

    expect(screen.getByRole("status")).toHaveTextContent(/nothing was changed/);
    expect(getChildren(context)).toMatchObject([{ name: "Mia" }]);
  });
});

describe("Restore a backup at first run", () => {
  it("opens Parent Home after a new PIN and recovery code", async () => {
    const context = createTestContext();
    await renderApp(context);

    await pressButton("Restore a backup");
    await chooseBackupFile(context, backupText);
    await pressButton("Restore this backup");
    await choosePin("9753");
    await pressButton("I've written it down");

    expect(getControl("button", "Zoë")).toHaveTextContent(/€21\.15/);
  });
});
