import { IMAGE_FILE_EXTENSION } from "../../../src/adapters/storedImageFormat";
import type { FamilyRecords } from "../../../src/domain/backup/backup";
import type { Child } from "../../../src/domain/child";
import type { Chore } from "../../../src/domain/chore";
import { toLocalDate } from "../../../src/domain/localDate";
import type { SpendRequest } from "../../../src/domain/spendRequest";
import type { Transaction } from "../../../src/domain/transaction";
import type { WishItem } from "../../../src/domain/wishItem";

type EntryFields = Pick<Transaction, "amountMinor" | "category" | "note">;

/** Adds one child's records, all dated `timestamp`, to `records`. */
export class RecordBuilder {
  constructor(
    private readonly records: FamilyRecords,
    private readonly child: Child,
    private readonly timestamp: number,
    private readonly createId: () => string,
  ) {}

  addManualEntry(fields: EntryFields): void {
    this.addTransaction(fields, "manual", null);
  }

  addReversedEntry(fields: EntryFields): void {
    const originalId = this.addTransaction(fields, "manual", null);
    this.addTransaction(
      { ...fields, amountMinor: -fields.amountMinor, category: "correction" },
      "reversal",
      originalId,
    );
  }

  addPayment(source: "allowance" | "interest", note: string, amountMinor: number): void {
    this.addTransaction(
      { amountMinor, category: source, note },
      source,
      `${this.child.id}:${toLocalDate(this.timestamp)}`,
    );
  }

  addDecidedChore(
    fields: Pick<Chore, "title" | "icon" | "rewardMinor">,
    status: "approved" | "rejected",
  ): void {
    const id = this.createId();
    this.records.chores.push({
      ...fields,
      id,
      childId: this.child.id,
      repeat: "none",
      status,
      availableDate: toLocalDate(this.timestamp),
      successorDate: null,
      declineReason: null,
      finishedAt: this.timestamp,
      decidedAt: this.timestamp,
    });
    if (status !== "approved") return;
    this.addTransaction(
      { amountMinor: fields.rewardMinor, category: "chore", note: fields.title },
      "chore",
      id,
    );
  }

  addDecidedRequest(
    fields: Pick<SpendRequest, "amountMinor" | "reason" | "wishItemId">,
    status: "approved" | "declined",
  ): void {
    const id = this.createId();
    this.records.spendRequests.push({
      ...fields,
      id,
      childId: this.child.id,
      status,
      declineReason: null,
      createdAt: this.timestamp,
      decidedAt: this.timestamp,
    });
    if (status !== "approved") return;
    this.addTransaction(
      { amountMinor: -fields.amountMinor, category: "spending", note: fields.reason },
      "spend",
      id,
    );
  }

  /** Returns the id of the item. */
  addWishItem(fields: Pick<WishItem, "title" | "priceMinor" | "url" | "status">): string {
    const id = this.createId();
    this.records.wishItems.push({
      ...fields,
      id,
      childId: this.child.id,
      imageUri: `${id}.${IMAGE_FILE_EXTENSION}`,
      icon: "gift",
      createdAt: this.timestamp,
    });
    return id;
  }

  private addTransaction(
    fields: EntryFields,
    source: Transaction["source"],
    sourceId: string | null,
  ): string {
    const id = this.createId();
    this.records.transactions.push({
      ...fields,
      sequence: this.records.transactions.length + 1,
      id,
      childId: this.child.id,
      source,
      sourceId,
      date: toLocalDate(this.timestamp),
      createdAt: this.timestamp,
    });
    this.child.balanceMinor += fields.amountMinor;
    return id;
  }
}
