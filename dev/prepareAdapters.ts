import type { AppAdapters } from "../src/hooks/useAdapters";
import { setClockTimestamp } from "./adapters/browserClock";
import { selectLocale } from "./adapters/browserLocale";
import { createBrowserAdapters } from "./adapters/createBrowserAdapters";
import type { PreviewOptions } from "./previewUrl";
import { SCENARIOS } from "./scenarios/scenarios";
import { FileStore } from "./storage/FileStore";
import { resetAppValues } from "./storage/storedValues";

function parseDateOption(date: string): number {
  const timestamp = new Date(date.includes("T") ? date : `${date}T10:00`).getTime();
  if (Number.isNaN(timestamp)) throw new Error(`date "${date}" is not yyyy-MM-dd or yyyy-MM-ddTHH:mm`);
  return timestamp;
}

async function loadScenario(scenarioName: string, fileStore: FileStore): Promise<AppAdapters> {
  const scenario = SCENARIOS[scenarioName];
  if (scenario === undefined) {
    throw new Error(`scenario "${scenarioName}" is not one of ${Object.keys(SCENARIOS).join(", ")}`);
  }
  resetAppValues();
  await fileStore.deleteAllFiles();
  const adapters = await createBrowserAdapters(fileStore);
  await scenario.seed(adapters);
  return adapters;
}

export async function prepareAdapters({ scenario, date, locale }: PreviewOptions): Promise<AppAdapters> {
  if (date !== undefined) setClockTimestamp(parseDateOption(date));
  if (locale !== undefined) selectLocale(locale);
  const fileStore = await FileStore.open();
  return scenario === undefined ? createBrowserAdapters(fileStore) : loadScenario(scenario, fileStore);
}
