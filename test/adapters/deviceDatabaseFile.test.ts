import { Paths } from "expo-file-system";
import { deleteDatabaseSync, openDatabaseSync } from "expo-sqlite";
import { createDeviceDatabaseFile } from "../../src/adapters/device/createDeviceDatabaseFile";
import { createFile, listFileNamesRecursively } from "./deviceFiles";

jest.mock("expo-sqlite", () => ({ openDatabaseSync: jest.fn(), deleteDatabaseSync: jest.fn() }));

beforeEach(() => {
  let openCount = 0;
  jest.mocked(openDatabaseSync).mockImplementation(() => {
    openCount += 1;
    return { closeSync: () => (openCount -= 1) } as never;
  });
  jest
    .mocked(deleteDatabaseSync)
    .mockReset()
    .mockImplementation(() => {
      if (openCount > 0) throw new Error(`openCount is ${openCount}`);
    });
});

describe("the device database file", () => {
  it("deletes a database that was opened twice", () => {
    const databaseFile = createDeviceDatabaseFile();
    databaseFile.openDatabase();
    databaseFile.openDatabase();

    databaseFile.deleteDatabase();

    expect(deleteDatabaseSync).toHaveBeenCalledWith("oinkpot.db");
  });

  it.each(["oinkpot.db-journal", "oinkpot.db-wal", "oinkpot.db-shm"])("also deletes %s", (fileName) => {
    createFile(Paths.document, `SQLite/${fileName}`);

    createDeviceDatabaseFile().deleteDatabase();

    expect(listFileNamesRecursively(Paths.document)).toEqual([]);
  });

  it("opens a new connection after deletion", () => {
    const databaseFile = createDeviceDatabaseFile();
    const firstConnection = databaseFile.openDatabase();

    databaseFile.deleteDatabase();

    expect(databaseFile.openDatabase()).not.toBe(firstConnection);
  });
});
