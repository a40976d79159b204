import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useState, type ReactElement, type ReactNode } from "react";
import { useAppStore } from "../hooks/useAppStore";
import { FormatterContext, useFormatter } from "../hooks/useFormatter";
import { QueryContext } from "../hooks/useQuery";

/** False from a change of `value` until that change has been painted. */
function useIsPainted(value: unknown): boolean {
  return useDeferredValue(value) === value;
}

/**
 * Covered screens stay mounted, so only the focused one reads again after a command. It also lets a change of
 * focus, or the start of the smash animation, paint first.
 */
export function FocusedQueries({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const isFocusPainted = useIsPainted(isFocused);
  const isSmashPainted = useIsPainted(useAppStore((state) => state.balanceChanges));
  // The formatter is held back too, because a currency change rescales the amounts that it formats.
  const current = { context: useAppStore((state) => state.context), formatter: useFormatter() };
  const [shown, setShown] = useState(current);
  const isStale = shown.context !== current.context || shown.formatter !== current.formatter;
  if (isStale && isFocused && isFocusPainted && isSmashPainted) setShown(current);
  return (
    <QueryContext value={shown.context}>
      <FormatterContext value={shown.formatter}>{children}</FormatterContext>
    </QueryContext>
  );
}
