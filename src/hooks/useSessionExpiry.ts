import { useEffect } from "react";
import { AppState } from "react-native";
import { resumeSession, suspendSession } from "../services/auth/sessions";
import { AppStoreContext } from "./useAppStore";
import { useRequiredContext } from "./useRequiredContext";

/** Logs out after too long in the background. */
export function useSessionExpiry(): void {
  const store = useRequiredContext(AppStoreContext);

  useEffect(() => {
    let isSuspended = false;
    const subscription = AppState.addEventListener("change", (appState) => {
      const { context, setSession } = store.getState();
      if (appState === "background" && !isSuspended) {
        isSuspended = true;
        suspendSession(context);
      } else if (appState === "active" && isSuspended) {
        isSuspended = false;
        if (resumeSession(context) === null) setSession(null);
      }
    });
    return () => subscription.remove();
  }, [store]);
}
