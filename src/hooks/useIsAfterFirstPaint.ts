import { startTransition, useEffect, useState } from "react";

/** False on mount, and true from a later, interruptible render. */
export function useIsAfterFirstPaint(): boolean {
  // The initial value of useDeferredValue does not nest: it is skipped inside a render that is already deferred.
  const [isAfterFirstPaint, setIsAfterFirstPaint] = useState(false);
  useEffect(() => startTransition(() => setIsAfterFirstPaint(true)), []);
  return isAfterFirstPaint;
}
