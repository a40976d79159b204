import type { Adapters } from "../../adapters/Adapters";
import { findHousehold } from "../../repositories/households";
import { migrateDatabase } from "../../repositories/migrateDatabase";
import { resumeSession } from "../auth/sessions";
import type { ServiceContext } from "../context";
import { deleteUnreferencedImages } from "../images";
import { clearDeviceData } from "./erase";

/** Opens the database and resumes the stored session, if it is still valid. */
export async function openServiceContext(adapters: Adapters): Promise<ServiceContext> {
  const database = adapters.databaseFile.openDatabase();
  migrateDatabase(database);
  const context = { adapters, database, session: null };
  // The iOS keychain outlives an uninstall, and an erase can be interrupted.
  if (findHousehold(database) === null) await clearDeviceData(adapters);
  else deleteUnreferencedImages(context);
  return { ...context, session: resumeSession(context) };
}
