import { createContext } from "react";
import { create } from "zustand";

/** The number of modals that enclose a component. */
export const ModalDepthContext = createContext(0);

/** The number of mounted modals. */
export const useModalCount = create<number>(() => 0);

/** Counts one more modal and returns the function that removes it from the count. */
export function registerModal(): () => void {
  useModalCount.setState((count) => count + 1);
  return () => useModalCount.setState((count) => count - 1);
}
