import { createContext } from "react";
import { useStore } from "zustand";
import type { AppStore, AppStoreState } from "../stores/appStore";
import { useRequiredContext } from "./useRequiredContext";

export const AppStoreContext = createContext<AppStore | null>(null);
AppStoreContext.displayName = "AppStoreContext";

export function useAppStore<Selection>(selector: (state: AppStoreState) => Selection): Selection {
  return useStore(useRequiredContext(AppStoreContext), selector);
}
