import { migrateDatabase } from "../../../src/repositories/migrateDatabase";
import { readFamilyRecords } from "../../../src/repositories/familyRecords";
import { runCatchUp } from "../../../src/services/catchUp";
import { getChildren } from "../../../src/services/children/childQueries";
import { getDisplayCurrency } from "../../../src/services/household/currency";
import { getLedgerPage } from "../../../src/services/ledger/ledgerQueries";
import { recoverParentPin } from "../../../src/services/auth/recovery";
import { FakeClock } from "../../fakes/FakeClock";
import { openFixtureDatabase, readFixtureBackupText } from "../../fixtures/readFixtures";
import { getFamilySnapshot, restoreOnNewDevice } from "../../support/backups";
import { createTestContext, type TestContext } from "../../support/contexts";

async function openDatabaseFixture(version: number): Promise<TestContext> {
  const database = openFixtureDatabase(version);
  migrateDatabase(database);
  return { ...createTestContext(), database, session: { role: "parent" } };
}

function restoreBackupFixture(): Promise<TestContext> {
  return restoreOnNewDevice(readFixtureBackupText(), new FakeClock().getTimestamp());
}

describe.each([
  ["version 1 database", () => openDatabaseFixture(1)],
  ["version 2 database", () => openDatabaseFixture(2)],
  ["version 1 backup", restoreBackupFixture],
])("the %s", (_kind, loadFixture) => {
  it("holds the currency and the children", async () => {
    const context = await loadFixture();

    expect(getDisplayCurrency(context)).toEqual({ code: "EUR", fractionDigits: 2 });
    expect(getChildren(context)).toMatchObject([
      { name: "Mia", birthYear: 2017, avatarIcon: "fox", color: "violet", balanceMinor: 2115 },
      { name: "Zoë", birthYear: null, avatarUri: null, color: "teal", balanceMinor: 500 },
    ]);
  });

  it("holds a transaction of every source", async () => {
    const { database } = await loadFixture();

    expect(readFamilyRecords(database).transactions).toMatchObject([
      { date: "2026-12-18", source: "manual", amountMinor: 2000, note: "Starting balance" },
      { date: "2026-12-18", source: "manual", amountMinor: 500, createdAt: 1_797_588_000_000 },
      { date: "2026-12-18", source: "manual", amountMinor: 500, note: "Grand-mère 🎁" },
      { date: "2026-12-18", source: "reversal", amountMinor: -500, category: "correction" },
      { date: "2026-12-18", source: "chore", amountMinor: 100, note: "Make the bed" },
      { date: "2026-12-18", source: "spend", amountMinor: -600, note: "Comic" },
      { date: "2026-12-21", source: "allowance", amountMinor: 200 },
      { date: "2026-12-28", source: "allowance", amountMinor: 200 },
      { date: "2027-01-01", source: "interest", amountMinor: 15 },
      { date: "2027-01-04", source: "allowance", amountMinor: 200 },
    ]);
  });

  it("finds a ledger entry by its note, with its running balance", async () => {
    const context = await loadFixture();
    const filter = { noteQuery: "comic", category: null };

    const { entries } = getLedgerPage(context, getChildren(context)[0]!.id, filter, null);

    expect(entries).toMatchObject([{ note: "Comic", balanceAfterMinor: 1500 }]);
  });

  it("holds the rows of every other table", async () => {
    const { database } = await loadFixture();

    expect(readFamilyRecords(database)).toMatchObject({
      allowanceRules: [
        { amountMinor: 200, frequency: "weekly", weekday: 1, lastPaidDate: "2027-01-04", active: true },
      ],
      interestRules: [{ rateBasisPoints: 200, capMinor: 500, lastPaidDate: "2027-01-01" }],
      chores: [
        { title: "Make the bed", status: "approved", successorDate: "2026-12-19" },
        { title: "Make the bed", status: "open", availableDate: "2026-12-19" },
        { title: "Wash the car", status: "rejected", declineReason: "Still muddy" },
        { title: "Water the plants", status: "finished", repeat: "weekly" },
        { title: "Water the plants", status: "open", availableDate: "2026-12-25" },
      ],
      wishItems: [
        { title: "Comic", status: "bought", priceMinor: 600 },
        { title: "Toy Robot", status: "active", url: "https://shop.example/robot" },
      ],
      spendRequests: [
        { reason: "Comic", status: "approved", amountMinor: 600 },
        { reason: "Sweets", status: "declined", declineReason: "Not today" },
        { reason: "Toy Robot", status: "pending", decidedAt: null },
      ],
      badgeUnlocks: [
        { badgeKey: "first_coin" },
        { badgeKey: "saver_10" },
        { badgeKey: "first_coin" },
        { badgeKey: "goal_getter" },
      ],
    });
  });

  it("continues the allowance schedule", async () => {
    const context = await loadFixture();
    context.adapters.clock.setDate("2027-01-11");

    runCatchUp(context);

    expect(getChildren(context)[0]?.balanceMinor).toBe(2315);
  });
});

it("restores the images of the version 1 backup", async () => {
  expect(getFamilySnapshot(await restoreBackupFixture())).toMatchObject({
    children: [{ avatarUri: "YXZhdGFy" }, { avatarUri: null }],
    wishItems: [{ imageUri: null }, { imageUri: "cm9ib3Q=" }],
  });
});

it("accepts the recovery code of the version 1 database", async () => {
  const { session } = await recoverParentPin(await openDatabaseFixture(1), "0123-4567-89AB", "9753");

  expect(session).toEqual({ role: "parent" });
});
