import { useAppStore } from "./useAppStore";

export function useIsParent(): boolean {
  return useAppStore((state) => state.context.session?.role === "parent");
}
