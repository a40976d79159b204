import type { PageElement } from "../parsePage";

/** A price as the page writes it. An absent part is "". */
export interface PriceCandidate {
  amount: string | number;
  currency: string;
}

/** Reads one kind of markup in the single pass over a page. */
export interface ProductSource<Result> {
  visitElement(element: PageElement): void;
  getResult(): Result;
}
