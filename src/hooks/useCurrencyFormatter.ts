import { useMemo } from "react";
import type { Currency } from "../domain/currency";
import { getToday } from "../services/context";
import { createFormatter, type Formatter } from "../text/createFormatter";
import { useAdapters } from "./useAdapters";
import { useAppStore } from "./useAppStore";

/** `useFormatter` gives the one for the household's currency. */
export function useCurrencyFormatter({ code, fractionDigits }: Currency): Formatter {
  const { languageTag } = useAdapters().locale;
  const today = useAppStore((state) => getToday(state.context));
  return useMemo(
    () => createFormatter(languageTag, { code, fractionDigits }, today),
    [languageTag, code, fractionDigits, today],
  );
}
