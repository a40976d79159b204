import type { ReactElement } from "react";
import { Avatar } from "../../components/common/Avatar";
import { useAppStore } from "../../hooks/useAppStore";
import { useCommand } from "../../hooks/useCommand";
import type { ScreenProps } from "../../navigation/routes";
import { logInAsChild } from "../../services/auth/sessions";
import { VerifyPinStep } from "../common/VerifyPinStep";

export function ChildLoginScreen({ route }: ScreenProps<"ChildLogin">): ReactElement {
  const { profile } = route.params;
  const setSession = useAppStore((state) => state.setSession);
  const login = useCommand(logInAsChild, { onSuccess: setSession });
  return (
    <VerifyPinStep
      profileId={profile.id}
      title="Enter your PIN"
      message="Forgotten it? A parent can clear it for you."
      artwork={<Avatar child={profile} size={96} />}
      onVerified={(pin) => login.run(profile.id, pin)}
    />
  );
}
