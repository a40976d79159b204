import type { ReactElement } from "react";
import type { FetchedPrice } from "../../domain/fetchedPrice";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useFormatter } from "../../hooks/useFormatter";
import { getErrorMessage } from "../../text/errorMessages";
import { Banner } from "../common/Banner";

function describeOutcome(price: FetchedPrice | undefined, householdCurrencyCode: string): string {
  switch (price?.status) {
    case "found":
      return "Added! Shops change their prices, so check that this one is right.";
    case "missing":
      return "Added, but we couldn't find the price. What does it cost?";
    case "foreign":
      return `Added, but the shop's price is ${price.amount} ${price.currencyCode}. What is that in ${householdCurrencyCode}?`;
    default:
      return getErrorMessage("page_unreachable");
  }
}

/** `price` is absent when the page could not be fetched. */
export function FetchOutcomeBanner({ price }: { price: FetchedPrice | undefined }): ReactElement {
  const text = describeOutcome(price, useFormatter().currency.code);
  const isFound = price?.status === "found";
  useAnnouncement(text);
  return (
    <Banner
      tone={isFound ? "mint" : "gold"}
      icon={isFound ? "checkmark-circle" : "alert-circle"}
      text={text}
    />
  );
}
