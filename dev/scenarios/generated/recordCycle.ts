import { getSamplePageUrl, SAMPLE_PRODUCTS } from "../../sampleShop/sampleProducts";
import type { RecordBuilder } from "./RecordBuilder";

type RecordStep = (builder: RecordBuilder, cycleIndex: number) => void;

function addSampleWishItem(
  builder: RecordBuilder,
  cycleIndex: number,
  status: "active" | "bought",
  priceMinor: number,
): string {
  const { slug, title } = SAMPLE_PRODUCTS[cycleIndex % SAMPLE_PRODUCTS.length] ?? SAMPLE_PRODUCTS[0];
  return builder.addWishItem({ title, priceMinor, url: getSamplePageUrl(slug), status });
}

function addDailyChores(builder: RecordBuilder): void {
  builder.addDecidedChore({ title: "Make your bed", icon: "bed", rewardMinor: 10 }, "approved");
  builder.addDecidedChore({ title: "Feed the dog", icon: "pet", rewardMinor: 25 }, "approved");
  builder.addDecidedChore({ title: "Empty the dishwasher", icon: "dishes", rewardMinor: 50 }, "approved");
}

function addIncome(builder: RecordBuilder, cycleIndex: number): void {
  builder.addPayment("allowance", "Weekly allowance", 400);
  if (cycleIndex % 4 === 3) builder.addPayment("interest", "Monthly interest", 100);
  else builder.addManualEntry({ amountMinor: 200, category: "gift", note: "From Grandma" });
}

function addSpending(builder: RecordBuilder, cycleIndex: number): void {
  builder.addManualEntry({ amountMinor: -150, category: "spending", note: "Ice cream" });
  builder.addManualEntry({
    amountMinor: -100 - (cycleIndex % 30) * 10,
    category: "spending",
    note: `Comic, issue ${cycleIndex + 1}`,
  });
  builder.addReversedEntry({ amountMinor: 100, category: "other", note: "Entered twice" });
}

function addRequests(builder: RecordBuilder, cycleIndex: number): void {
  const wishItemId = cycleIndex % 5 === 4 ? addSampleWishItem(builder, cycleIndex, "bought", 2000) : null;
  const purchase =
    wishItemId === null
      ? { amountMinor: 150, reason: `Sticker pack ${cycleIndex + 1}` }
      : { amountMinor: 2000, reason: "From my wishlist" };
  builder.addDecidedRequest({ ...purchase, wishItemId }, "approved");
  builder.addDecidedRequest(
    { amountMinor: 600, reason: "Giant bag of sweets", wishItemId: null },
    "declined",
  );
}

function addUnpaidRecords(builder: RecordBuilder, cycleIndex: number): void {
  builder.addDecidedChore({ title: "Tidy your desk", icon: "homework", rewardMinor: 100 }, "rejected");
  if (cycleIndex % 17 === 0) addSampleWishItem(builder, cycleIndex, "active", 5000 + cycleIndex * 200);
}

/** Each child repeats these steps about weekly. One cycle appends 25 ledger entries. */
export const RECORD_CYCLE: RecordStep[] = [
  addIncome,
  addDailyChores,
  addDailyChores,
  addDailyChores,
  addSpending,
  addDailyChores,
  addUnpaidRecords,
  addDailyChores,
  addDailyChores,
  addRequests,
];
