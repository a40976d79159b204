import { calculateInterest, validateInterestRate } from "../../src/domain/interest";
import { matchErrorCode } from "../support/matchErrorCode";

it.each([
  { balanceMinor: 10_000, capMinor: null, expectedMinor: 200 },
  { balanceMinor: 24, capMinor: null, expectedMinor: 0 },
  { balanceMinor: 25, capMinor: null, expectedMinor: 1 },
  { balanceMinor: 125, capMinor: null, expectedMinor: 3 },
  { balanceMinor: 10_000, capMinor: 150, expectedMinor: 150 },
  { balanceMinor: 10_000, capMinor: 500, expectedMinor: 200 },
  { balanceMinor: -10_000, capMinor: null, expectedMinor: 0 },
  { balanceMinor: 10 ** 14, capMinor: null, expectedMinor: 9_999_999 },
])(
  "at 2%% on $balanceMinor with the cap $capMinor pays $expectedMinor",
  ({ balanceMinor, capMinor, expectedMinor }) => {
    const closingBalancesMinor = Array(30).fill(balanceMinor);

    expect(calculateInterest({ rateBasisPoints: 200, capMinor }, closingBalancesMinor, 30, 2)).toBe(
      expectedMinor,
    );
  },
);

it.each([1, 2000])("accepts a rate of %i basis points", (rateBasisPoints) => {
  expect(validateInterestRate(rateBasisPoints)).toBe(rateBasisPoints);
});

it.each([0, 1.5, 2001])("rejects a rate of %d basis points", (rateBasisPoints) => {
  expect(() => validateInterestRate(rateBasisPoints)).toThrow(matchErrorCode("invalid_interest_rate"));
});
