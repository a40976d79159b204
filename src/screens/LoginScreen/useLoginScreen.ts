import { PARENT_PROFILE_ID } from "../../domain/session";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useAppStore } from "../../hooks/useAppStore";
import { useCommand } from "../../hooks/useCommand";
import { useQuery } from "../../hooks/useQuery";
import { getPinLength } from "../../services/auth/pins";
import { listLoginProfiles, logInAsChild, type LoginProfile } from "../../services/auth/sessions";

interface LoginScreenState {
  profiles: LoginProfile[];
  selectChild(profile: LoginProfile): void;
  selectParent(): void;
}

export function useLoginScreen(): LoginScreenState {
  const navigation = useAppNavigation();
  const profiles = useQuery(listLoginProfiles);
  const isParentPinReadable = useQuery(getPinLength, PARENT_PROFILE_ID) !== null;
  const setSession = useAppStore((state) => state.setSession);
  const login = useCommand(logInAsChild, { onSuccess: setSession });

  function selectChild(profile: LoginProfile): void {
    if (profile.hasPin) navigation.navigate("ChildLogin", { profile });
    else login.run(profile.id, "");
  }

  return {
    profiles,
    selectChild,
    selectParent: () => navigation.navigate(isParentPinReadable ? "ParentLogin" : "RecoverPin"),
  };
}
