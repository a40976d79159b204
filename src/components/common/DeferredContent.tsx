import { useDeferredValue, type ReactNode } from "react";

/** Mounts and updates secondary content after the rest of its screen. A text input inside it would lag. */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
