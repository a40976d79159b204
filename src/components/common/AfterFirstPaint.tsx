import { startTransition, useEffect, useState, type ReactNode } from "react";

/** Mounts `children` in a later, interruptible render, so that the tap which shows them responds in its own frame. */
export function AfterFirstPaint({ children }: { children: ReactNode }): ReactNode {
  // Inside a render that useDeferredValue had scheduled, nested deferred content would mount at once.
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted && children;
}
