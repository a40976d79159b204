import { createContext, useMemo } from "react";
import type { ServiceContext } from "../services/context";
import { useRequiredContext } from "./useRequiredContext";

/** The `ServiceContext` that queries read from. It is not updated while the enclosing screen is not focused. */
export const QueryContext = createContext<ServiceContext | null>(null);
QueryContext.displayName = "QueryContext";

/** Reads again after every command. `args` must be JSON values, because they are compared by content. */
export function useQuery<Args extends unknown[], Result>(
  query: (context: ServiceContext, ...args: Args) => Result,
  ...args: Args
): Result {
  const context = useRequiredContext(QueryContext);
  const serializedArgs = JSON.stringify(args);
  return useMemo(
    () => query(context, ...(JSON.parse(serializedArgs) as Args)),
    [context, query, serializedArgs],
  );
}
