import { useDeferredValue, type ReactNode } from "react";

/** Mounts content that starts off screen in a later, interruptible render, so that its screen opens sooner. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
