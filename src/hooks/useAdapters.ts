import { createContext } from "react";
import type { Adapters } from "../adapters/Adapters";
import type { NativeViews } from "../adapters/NativeViews";
import { useRequiredContext } from "./useRequiredContext";

export type AppAdapters = Adapters & NativeViews;

export const AdaptersContext = createContext<AppAdapters | null>(null);
AdaptersContext.displayName = "AdaptersContext";

export function useAdapters(): AppAdapters {
  return useRequiredContext(AdaptersContext);
}
