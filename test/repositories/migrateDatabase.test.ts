import { SqlJsDatabaseFile } from "../../dev/database/SqlJsDatabaseFile";
import { migrateDatabase } from "../../src/repositories/migrateDatabase";
import { MIGRATIONS } from "../../src/repositories/migrations";
import { getScalar } from "../../src/repositories/sql";
import { openFixtureDatabase } from "../fixtures/readFixtures";
import { matchErrorCode } from "../support/matchErrorCode";

const CURRENT_VERSION = MIGRATIONS.length;
const SCHEMA_SQL = "SELECT type, name, sql FROM sqlite_schema ORDER BY name";

// Some tests append the migrations of a hypothetical later release.
afterEach(() => {
  MIGRATIONS.splice(CURRENT_VERSION);
});

it.each([1, 2])("gives the version %i fixture the same schema as a new database", (version) => {
  const fixtureDatabase = openFixtureDatabase(version);
  const newDatabase = new SqlJsDatabaseFile().openDatabase();

  migrateDatabase(fixtureDatabase);
  migrateDatabase(newDatabase);

  expect(fixtureDatabase.getAllSync(SCHEMA_SQL, [])).toEqual(newDatabase.getAllSync(SCHEMA_SQL, []));
});

it("runs a new migration once", () => {
  const database = openFixtureDatabase(CURRENT_VERSION);
  MIGRATIONS.push("UPDATE children SET birthYear = birthYear + 1");

  migrateDatabase(database);
  migrateDatabase(database);

  expect(getScalar(database, "SELECT birthYear FROM children WHERE name = 'Mia'", [])).toBe(2018);
  expect(getScalar(database, "PRAGMA user_version", [])).toBe(CURRENT_VERSION + 1);
});

it("rolls back every pending migration when one fails", () => {
  const database = openFixtureDatabase(CURRENT_VERSION);
  const expectedBytes = database.exportBytes();
  MIGRATIONS.push("DROP TABLE badgeUnlocks", "DELETE FROM transactions; DROP TABLE missingTable");

  expect(() => migrateDatabase(database)).toThrow("no such table: missingTable");

  expect(Buffer.compare(database.exportBytes(), expectedBytes)).toBe(0);
});

it("refuses a database from a newer version and leaves its bytes unchanged", () => {
  const database = openFixtureDatabase(CURRENT_VERSION);
  database.execSync(`PRAGMA user_version = ${CURRENT_VERSION + 1}`);
  const expectedBytes = database.exportBytes();

  expect(() => migrateDatabase(database)).toThrow(matchErrorCode("database_newer_version"));

  expect(Buffer.compare(database.exportBytes(), expectedBytes)).toBe(0);
});

it("enables foreign keys for a database that needs no migration", () => {
  const database = openFixtureDatabase(CURRENT_VERSION);

  migrateDatabase(database);

  expect(getScalar(database, "PRAGMA foreign_keys", [])).toBe(1);
});
