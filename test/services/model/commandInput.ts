import fc from "fast-check";
import { MAX_TEXT_LENGTH } from "../../../src/domain/text";

/** The random values from which each command takes those that it needs. */
export interface CommandInput {
  /** Selects a record from each list of candidates. */
  recordIndex: number;
  /** Selects a category, frequency, currency or similar option. */
  optionIndex: number;
  amountMinor: number;
  text: string;
  dayOffset: number;
  isEnabled: boolean;
}

// Includes control characters, a combining accent and a lone surrogate.
const character = fc.constantFrom(..."aZ9 é李🎁'\"\\,;=%\n\0\u0301\u2028\ufeff", "\ud83d");

/** Mostly valid, so that sequences reach deep states. */
export const commandInputArbitrary: fc.Arbitrary<CommandInput> = fc.record({
  recordIndex: fc.nat(999),
  optionIndex: fc.nat(999),
  amountMinor: fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 1, max: 20 }).map((wholeUnits) => wholeUnits * 100) },
    { weight: 3, arbitrary: fc.integer({ min: 1, max: 2000 }) },
    { weight: 1, arbitrary: fc.constantFrom(0, -100, 0.5, NaN, 9_999_999, 10_000_000) },
  ),
  text: fc.oneof(
    { weight: 9, arbitrary: fc.string({ unit: character, minLength: 1, maxLength: 12 }) },
    {
      weight: 1,
      arbitrary: fc.string({ unit: character, minLength: MAX_TEXT_LENGTH, maxLength: MAX_TEXT_LENGTH + 2 }),
    },
  ),
  dayOffset: fc.oneof({ weight: 9, arbitrary: fc.nat(20) }, { weight: 1, arbitrary: fc.nat(500) }),
  isEnabled: fc.boolean(),
});

export function selectItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length]!;
}
