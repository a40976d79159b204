import { ServiceError } from "./ServiceError";

export const WISH_ICONS = [
  "gift",
  "game",
  "art",
  "book",
  "bike",
  "ball",
  "music",
  "rocket",
  "clothes",
  "phone",
  "pet",
  "ticket",
] as const;
export type WishIcon = (typeof WISH_ICONS)[number];

export const WISH_STATUSES = ["active", "bought", "removed"] as const;
export type WishStatus = (typeof WISH_STATUSES)[number];

export interface WishItem {
  id: string;
  childId: string;
  url: string | null;
  title: string;
  priceMinor: number | null;
  /** The file name of a stored image, shown instead of `icon`. */
  imageUri: string | null;
  icon: WishIcon;
  status: WishStatus;
  createdAt: number;
}

export type PricedWishItem = WishItem & { priceMinor: number };

export function isPriced(wishItem: WishItem): wishItem is PricedWishItem {
  return wishItem.priceMinor !== null;
}

export function isAffordable(wishItem: WishItem, balanceMinor: number): boolean {
  return isPriced(wishItem) && balanceMinor >= wishItem.priceMinor;
}

export function assertWishItemActive({ id, status }: WishItem): void {
  if (status !== "active") throw new ServiceError("invalid_state", `wishItemId ${id} has status ${status}`);
}
