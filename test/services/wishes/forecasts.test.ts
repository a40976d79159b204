import {
  findSavingsProjection,
  findSpendTradeOff,
  getActiveWishes,
} from "../../../src/services/wishes/wishQueries";
import { type TestContext } from "../../support/contexts";
import { createFamily } from "../../support/createFamily";
import { insertAllowanceRule, insertWishItem } from "../../support/factories";

let context: TestContext;
let childId: string;

beforeEach(async () => {
  ({ context, childId } = await createFamily({ balanceMinor: 4250 }));
});

describe("with a balance of 4250 and 400 on Mondays", () => {
  beforeEach(() => {
    insertAllowanceRule(context, { childId, amountMinor: 400, weekday: 1 });
  });

  it.each([
    [5400, { date: "2027-01-25", dueDateCount: 3 }],
    [4650, { date: "2027-01-11", dueDateCount: 1 }],
    [4651, { date: "2027-01-18", dueDateCount: 2 }],
    [4250, null],
    [9_999_999, null],
    [null, null],
  ])("forecasts the price %s as %j", (priceMinor, forecast) => {
    insertWishItem(context, { childId, priceMinor });

    expect(getActiveWishes(context, childId)).toMatchObject([{ forecast }]);
  });

  it("adds other active rules and ignores inactive ones", () => {
    insertAllowanceRule(context, { childId, amountMinor: 1000, frequency: "monthly", dayOfMonth: 15 });
    insertAllowanceRule(context, { childId, amountMinor: 5000, active: false });
    insertWishItem(context, { childId, priceMinor: 5400 });

    expect(getActiveWishes(context, childId)[0]?.forecast).toEqual({ date: "2027-01-15", dueDateCount: 2 });
  });

  it("projects the balance to the next wish item that is not affordable", () => {
    for (const priceMinor of [1499, 5400, 18_000]) insertWishItem(context, { childId, priceMinor });

    expect(findSavingsProjection(context, childId)).toMatchObject({
      wishItem: { priceMinor: 5400 },
      points: [
        { date: "2027-01-11", balanceMinor: 4650 },
        { date: "2027-01-18", balanceMinor: 5050 },
        { date: "2027-01-25", balanceMinor: 5450 },
      ],
    });
  });

  it.each([
    { priceMinor: 5400, amountMinor: 400, delayDays: 7, remainingMinor: 1550 },
    { priceMinor: 5400, amountMinor: 50, delayDays: 0, remainingMinor: 1200 },
    { priceMinor: 4000, amountMinor: 400, delayDays: 3, remainingMinor: 150 },
  ])(
    "delays the price $priceMinor by $delayDays days when spending $amountMinor",
    ({ priceMinor, amountMinor, ...expectedTradeOff }) => {
      insertWishItem(context, { childId, priceMinor });

      expect(findSpendTradeOff(context, childId, amountMinor, null)).toMatchObject(expectedTradeOff);
    },
  );

  it("reports no trade-off against the wish item being bought", () => {
    const wishItemId = insertWishItem(context, { childId, priceMinor: 4000 });

    expect(findSpendTradeOff(context, childId, 4000, wishItemId)).toBeNull();
  });
});

describe("with no allowance rule", () => {
  beforeEach(() => {
    insertWishItem(context, { childId, priceMinor: 5400 });
  });

  it("has no forecast or projection", () => {
    expect(getActiveWishes(context, childId)).toMatchObject([{ forecast: null }]);
    expect(findSavingsProjection(context, childId)).toBeNull();
  });

  it("reports only the remaining amount of a trade-off", () => {
    expect(findSpendTradeOff(context, childId, 400, null)).toMatchObject({
      remainingMinor: 1550,
      delayDays: null,
    });
  });
});
