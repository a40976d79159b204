import { endSession } from "../services/auth/sessions";
import { useAppStore } from "./useAppStore";
import { useCommand } from "./useCommand";

/** The session ends on screen even when storage cannot record that. */
export function useLogOut(): () => void {
  const setSession = useAppStore((state) => state.setSession);
  return useCommand(endSession, { onSuccess: () => setSession(null), onError: () => setSession(null) }).run;
}
