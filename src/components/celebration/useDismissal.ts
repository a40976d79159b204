import { useEffect, useEffectEvent, useRef } from "react";
import { useAndroidBack } from "../../hooks/useAndroidBack";

/**
 * Returns a function that calls `onDismiss` at most once per mount.
 * Android Back calls it too, as does `timeoutMs`, which restarts when its value changes.
 */
export function useDismissal(onDismiss: () => void, timeoutMs?: number): () => void {
  const isDismissedRef = useRef(false);

  function dismissOverlay(): void {
    if (isDismissedRef.current) return;
    isDismissedRef.current = true;
    onDismiss();
  }

  const handleDismissEvent = useEffectEvent(dismissOverlay);

  useAndroidBack(dismissOverlay);

  useEffect(() => {
    if (timeoutMs === undefined) return;
    const timeoutId = setTimeout(() => handleDismissEvent(), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [timeoutMs]);

  return dismissOverlay;
}
