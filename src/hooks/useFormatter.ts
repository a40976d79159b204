import { createContext } from "react";
import type { Formatter } from "../text/createFormatter";
import { useRequiredContext } from "./useRequiredContext";

export const FormatterContext = createContext<Formatter | null>(null);
FormatterContext.displayName = "FormatterContext";

/** Formats amounts in the household's currency, and dates, in the device locale. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}
