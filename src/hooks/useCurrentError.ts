import { useState } from "react";
import type { UserError } from "../text/errorMessages";

/** Returns `error` only while `values` are those that caused it, so that a corrected input shows none. */
export function useCurrentError(error: UserError | null, values: object): UserError | null {
  const serializedValues = JSON.stringify(values);
  const [failure, setFailure] = useState({ error, serializedValues });
  if (failure.error !== error) setFailure({ error, serializedValues });
  return failure.serializedValues === serializedValues ? error : null;
}
