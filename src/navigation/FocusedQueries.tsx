import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement, type ReactNode } from "react";
import { useAppStore } from "../hooks/useAppStore";
import { QueryContext } from "../hooks/useQuery";

/** Covered screens stay mounted. This defers their queries, so a command costs only the focused screen's reads. */
export function FocusedQueries({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const currentContext = useAppStore((state) => state.context);
  const [context, setContext] = useState(currentContext);
  if (isFocused && context !== currentContext) setContext(currentContext);
  return <QueryContext value={context}>{children}</QueryContext>;
}
