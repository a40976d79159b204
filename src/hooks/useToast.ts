import { createContext } from "react";
import type { Tone } from "../theme/colors";
import { useRequiredContext } from "./useRequiredContext";

export type ToastTone = Extract<Tone, "mint" | "error">;

export interface ToastControls {
  /** Replaces the current toast. `tone` is mint (success) by default. */
  showToast(message: string, tone?: ToastTone): void;
}

export const ToastContext = createContext<ToastControls | null>(null);
ToastContext.displayName = "ToastContext";

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext);
}
