import * as v from "valibot";
import { MAX_DAY_OF_MONTH } from "../allowanceSchedule";
import { BADGE_KEYS } from "../badge";
import { AGE_VIEWS, AVATAR_ICONS, CHILD_COLORS } from "../child";
import { CHORE_ICONS, CHORE_REPEATS, CHORE_STATUSES } from "../chore";
import { MAX_RATE_BASIS_POINTS } from "../interest";
import { isLocalDate, MAX_DATE } from "../localDate";
import { SPEND_REQUEST_STATUSES } from "../spendRequest";
import { TRANSACTION_CATEGORIES, TRANSACTION_SOURCES } from "../transaction";
import { WISH_ICONS, WISH_STATUSES } from "../wishItem";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./backup";

/** Well above the limits of the forms, so that no stored text can block a backup. */
const MAX_STORED_TEXT_LENGTH = 1000;

function createIntegerSchema(min: number, max: number = Number.MAX_SAFE_INTEGER): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

// An id becomes part of a secure storage key, which allows few characters.
const id = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const amount = createIntegerSchema(1);
// A clock that has reset to 1970 produces negative timestamps.
const timestamp = createIntegerSchema(Date.parse("1900-01-01"), Date.parse(MAX_DATE));
const date = v.pipe(v.string(), v.check(isLocalDate));
const text = v.pipe(v.string(), v.maxLength(MAX_STORED_TEXT_LENGTH));

const child = v.object({
  id,
  name: v.pipe(text, v.nonEmpty()),
  birthYear: v.nullable(createIntegerSchema(0)),
  avatarUri: v.nullable(v.string()),
  avatarIcon: v.picklist(AVATAR_ICONS),
  color: v.picklist(CHILD_COLORS),
  ageViewOverride: v.nullable(v.picklist(AGE_VIEWS)),
  balanceMinor: createIntegerSchema(0),
  seenSequence: createIntegerSchema(0),
  createdAt: timestamp,
});

const transaction = v.object({
  sequence: createIntegerSchema(1),
  id,
  childId: id,
  amountMinor: v.pipe(v.number(), v.safeInteger(), v.notValue(0)),
  category: v.picklist(TRANSACTION_CATEGORIES),
  note: text,
  source: v.picklist(TRANSACTION_SOURCES),
  sourceId: v.nullable(v.string()),
  date,
  createdAt: timestamp,
});

const allowanceRuleEntries = {
  id,
  childId: id,
  amountMinor: amount,
  startDate: date,
  effectiveDate: date,
  lastPaidDate: v.nullable(date),
  active: v.boolean(),
};

const allowanceRule = v.variant("frequency", [
  v.object({
    ...allowanceRuleEntries,
    frequency: v.picklist(["weekly", "fortnightly"]),
    weekday: createIntegerSchema(0, 6),
    dayOfMonth: v.null(),
  }),
  v.object({
    ...allowanceRuleEntries,
    frequency: v.literal("monthly"),
    weekday: v.null(),
    dayOfMonth: createIntegerSchema(1, MAX_DAY_OF_MONTH),
  }),
]);

const interestRule = v.object({
  childId: id,
  rateBasisPoints: createIntegerSchema(1, MAX_RATE_BASIS_POINTS),
  capMinor: v.nullable(amount),
  startDate: date,
  lastPaidDate: v.nullable(date),
});

const chore = v.object({
  id,
  childId: id,
  title: text,
  icon: v.picklist(CHORE_ICONS),
  rewardMinor: amount,
  repeat: v.picklist(CHORE_REPEATS),
  status: v.picklist(CHORE_STATUSES),
  availableDate: date,
  successorDate: v.nullable(date),
  declineReason: v.nullable(text),
  finishedAt: v.nullable(timestamp),
  decidedAt: v.nullable(timestamp),
});

const wishItem = v.object({
  id,
  childId: id,
  url: v.nullable(v.pipe(v.string(), v.regex(/^https?:\/\//i))),
  title: text,
  priceMinor: v.nullable(amount),
  imageUri: v.nullable(v.string()),
  icon: v.picklist(WISH_ICONS),
  status: v.picklist(WISH_STATUSES),
  createdAt: timestamp,
});

const spendRequest = v.object({
  id,
  childId: id,
  amountMinor: amount,
  reason: text,
  wishItemId: v.nullable(id),
  status: v.picklist(SPEND_REQUEST_STATUSES),
  declineReason: v.nullable(text),
  createdAt: timestamp,
  decidedAt: v.nullable(timestamp),
});

const badgeUnlock = v.object({
  id,
  childId: id,
  badgeKey: v.picklist(BADGE_KEYS),
  unlockedAt: timestamp,
  seenAt: v.nullable(timestamp),
});

const image = v.object({
  fileName: v.string(),
  // v.base64() backtracks once per four characters, which overflows the regex stack on a large image.
  base64: v.pipe(
    v.string(),
    v.check((value) => value.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(value)),
  ),
});

/** What every version of the format starts with. */
export const BACKUP_HEADER_SCHEMA = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: createIntegerSchema(1),
});

const unparsedRows = v.array(v.unknown());

/** The file without its rows, which are many, and so are parsed one at a time with `ROW_SCHEMAS`. */
export const BACKUP_TOP_LEVEL_SCHEMA = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: timestamp,
  household: v.object({
    currency: v.pipe(v.string(), v.regex(/^[A-Z]{3}$/)),
    fractionDigits: createIntegerSchema(0, 3),
    createdAt: timestamp,
  }),
  records: v.object({
    children: unparsedRows,
    transactions: unparsedRows,
    allowanceRules: unparsedRows,
    interestRules: unparsedRows,
    chores: unparsedRows,
    wishItems: unparsedRows,
    spendRequests: unparsedRows,
    badgeUnlocks: unparsedRows,
  }),
  images: unparsedRows,
});

/** Parsing drops unknown keys, so none can reach an SQL statement as a column name. */
export const ROW_SCHEMAS = {
  child,
  transaction,
  allowanceRule,
  interestRule,
  chore,
  wishItem,
  spendRequest,
  badgeUnlock,
  image,
};
