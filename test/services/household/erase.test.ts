import { changeChildPin } from "../../../src/services/auth/pins";
import { eraseAllData } from "../../../src/services/household/erase";
import { saveReminderPreferences } from "../../../src/services/reminders";
import {
  createChildContext,
  createParentContext,
  PARENT_PIN,
  restartApp,
  type TestContext,
} from "../../support/contexts";
import { insertAllowanceRule, insertChild } from "../../support/factories";
import { dumpDatabase } from "../../support/queries";

let context: TestContext;

beforeEach(async () => {
  context = await createParentContext();
  const avatarUri = await context.adapters.imageStorage.importImage("file:///photo.jpg");
  const childId = insertChild(context, { avatarUri, balanceMinor: 500 });
  insertAllowanceRule(context, { childId });
  await changeChildPin(createChildContext(context, childId), childId, { currentPin: "", newPin: "1357" });
  await saveReminderPreferences(context, { enabledKinds: ["allowance"], time: { hours: 17, minutes: 0 } });
});

it("leaves no row in the database", async () => {
  await eraseAllData(context, PARENT_PIN);

  expect(Object.values(dumpDatabase(await restartApp(context))).flat()).toEqual([]);
});

it("clears every store outside the database", async () => {
  const { secureStorage, keyValueStorage, imageStorage, notifier, fileTransfer } = context.adapters;

  await eraseAllData(context, PARENT_PIN);

  expect(secureStorage.items.size).toBe(0);
  expect(keyValueStorage.items.size).toBe(0);
  expect(imageStorage.listFileNames()).toEqual([]);
  expect(notifier.scheduled.size).toBe(0);
  expect(fileTransfer.clearCacheCallCount).toBe(1);
});

it("clears a store that failed at the next start", async () => {
  const { imageStorage } = context.adapters;
  imageStorage.isFailing = true;
  await eraseAllData(context, PARENT_PIN);
  imageStorage.isFailing = false;

  await restartApp(context);

  expect(imageStorage.listFileNames()).toEqual([]);
});
