import { subYears } from "date-fns/subYears";
import type { Adapters } from "../../../src/adapters/Adapters";
import type { ImageStorage } from "../../../src/adapters/ImageStorage";
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupImage,
} from "../../../src/domain/backup/backup";
import type { WishItem } from "../../../src/domain/wishItem";
import { endSession, listLoginProfiles } from "../../../src/services/auth/sessions";
import { createHouseholdFromBackup } from "../../../src/services/backup/restoreBackup";
import { openServiceContext } from "../../../src/services/household/startup";
import { getSampleImageUrl, getSamplePageUrl, SAMPLE_PRODUCTS } from "../../sampleShop/sampleProducts";
import { addChore, submitChore } from "../actions/choreActions";
import { addInterestRule, addWeekdayAllowance } from "../actions/ledgerActions";
import { markBadgesAndPaymentsSeen } from "../actions/profileActions";
import { addPendingRequest } from "../actions/requestActions";
import { DEMO_PIN } from "../demoPin";
import { type Action, createActionScope } from "../replayHistories";
import { generateRecords } from "./generateRecords";

const CYCLES_PER_YEAR = 50;

/** Downloads each sample image once, and gives every wish item a copy. */
async function copySampleImages(imageStorage: ImageStorage, wishItems: WishItem[]): Promise<BackupImage[]> {
  const images: BackupImage[] = [];
  for (const { slug } of SAMPLE_PRODUCTS) {
    const fileName = await imageStorage.downloadImage(getSampleImageUrl(slug), new AbortController().signal);
    const base64 = await imageStorage.readImageBase64(fileName);
    for (const { url, imageUri } of wishItems) {
      if (imageUri !== null && url === getSamplePageUrl(slug)) images.push({ fileName: imageUri, base64 });
    }
  }
  return images;
}

async function generateBackup({ clock, crypto, imageStorage }: Adapters, yearCount: number): Promise<Backup> {
  const endTimestamp = clock.getTimestamp();
  const startTimestamp = subYears(endTimestamp, yearCount).getTime();
  const period = { startTimestamp, endTimestamp, cycleCount: yearCount * CYCLES_PER_YEAR };
  const records = generateRecords(period, () => crypto.createUuid());
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: endTimestamp,
    household: { currency: "EUR", fractionDigits: 2, createdAt: startTimestamp },
    records,
    images: await copySampleImages(imageStorage, records.wishItems),
  };
}

/** None of these appends a ledger entry: the allowance is first due in three days. */
function listCurrentActions(timestamp: number): Action[] {
  return [
    addWeekdayAllowance(400, "weekly", (new Date(timestamp).getDay() + 3) % 7),
    addInterestRule(100, 100),
    addChore("Make your bed", "bed", 10, "daily"),
    addChore("Feed the dog", "pet", 25, "daily"),
    addChore("Empty the dishwasher", "dishes", 50, "daily"),
    addChore("Water plants", "plant", 75, "weekly"),
    submitChore("Feed the dog"),
    addPendingRequest("Glitter pens", 450),
    markBadgesAndPaymentsSeen(),
  ];
}

/** Four children with 5,000 ledger entries a year between them, loaded in bulk as a backup. */
export async function seedGeneratedHousehold(adapters: Adapters, yearCount: number): Promise<void> {
  const context = await openServiceContext(adapters);
  await createHouseholdFromBackup(context, DEMO_PIN, await generateBackup(adapters, yearCount));
  for (const { id } of listLoginProfiles(context)) {
    const scope = createActionScope(context, id);
    for (const action of listCurrentActions(adapters.clock.getTimestamp())) await action(scope);
  }
  await endSession(context);
}
