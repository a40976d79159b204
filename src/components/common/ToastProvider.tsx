import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { ToastContext, type ToastControls } from "../../hooks/useToast";
import { ActiveToastContext, OverlayHost } from "./OverlayHost";
import type { Toast } from "./ToastCard";

const TOAST_DURATION_MS = 4000;

/** Requires a `SafeAreaProvider` above it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const controls = useMemo<ToastControls>(
    () => ({
      showToast(message, tone = "mint"): void {
        setToast((previousToast) => ({ id: (previousToast?.id ?? 0) + 1, message, tone }));
        AccessibilityInfo.announceForAccessibility(message);
      },
    }),
    [],
  );

  useEffect(() => {
    if (toast === null) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      <ActiveToastContext value={toast}>
        <OverlayHost>{children}</OverlayHost>
      </ActiveToastContext>
    </ToastContext>
  );
}
