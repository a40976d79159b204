export const MAX_PENDING_REQUESTS = 10;

export const SPEND_REQUEST_STATUSES = ["pending", "approved", "declined", "cancelled"] as const;
export type SpendRequestStatus = (typeof SPEND_REQUEST_STATUSES)[number];

export interface SpendRequest {
  id: string;
  childId: string;
  /** Once approved, the amount that was actually paid. */
  amountMinor: number;
  reason: string;
  wishItemId: string | null;
  status: SpendRequestStatus;
  declineReason: string | null;
  createdAt: number;
  decidedAt: number | null;
}
