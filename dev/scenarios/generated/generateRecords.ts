import type { FamilyRecords } from "../../../src/domain/backup/backup";
import { RecordBuilder } from "./RecordBuilder";
import { RECORD_CYCLE } from "./recordCycle";

const PROFILES = [
  { name: "Mia", avatarIcon: "fox", color: "violet", ageViewOverride: "standard" },
  { name: "Leo", avatarIcon: "frog", color: "green", ageViewOverride: "young" },
  { name: "Zara", avatarIcon: "wolf", color: "blue", ageViewOverride: "teen" },
  { name: "Sam", avatarIcon: "panda", color: "orange", ageViewOverride: "standard" },
] as const;

interface RecordPeriod {
  startTimestamp: number;
  endTimestamp: number;
  cycleCount: number;
}

/** Spreads each child's cycles evenly over the period. */
export function generateRecords(
  { startTimestamp, endTimestamp, cycleCount }: RecordPeriod,
  createId: () => string,
): FamilyRecords {
  const records: FamilyRecords = {
    children: PROFILES.map((profile) => ({
      ...profile,
      id: createId(),
      birthYear: null,
      avatarUri: null,
      balanceMinor: 0,
      seenSequence: 0,
      createdAt: startTimestamp,
    })),
    transactions: [],
    allowanceRules: [],
    interestRules: [],
    chores: [],
    wishItems: [],
    spendRequests: [],
    badgeUnlocks: [],
  };
  const stepIntervalMs = Math.floor((endTimestamp - startTimestamp) / (cycleCount * RECORD_CYCLE.length));
  let timestamp = startTimestamp;
  for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex += 1) {
    for (const addRecords of RECORD_CYCLE) {
      timestamp += stepIntervalMs;
      for (const child of records.children) {
        addRecords(new RecordBuilder(records, child, timestamp, createId), cycleIndex);
      }
    }
  }
  return records;
}
