import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { PinPad, type PinPadContent } from "../../components/auth/PinPad";
import { EmptyState } from "../../components/common/EmptyState";
import { Screen } from "../../components/common/Screen";
import { PARENT_PROFILE_ID } from "../../domain/session";
import { useCommand } from "../../hooks/useCommand";
import { useLockout } from "../../hooks/useLockout";
import { useQuery } from "../../hooks/useQuery";
import { BackHeader } from "../../navigation/BackHeader";
import { getPinLength, verifyPin } from "../../services/auth/pins";
import { getErrorMessage } from "../../text/errorMessages";

interface VerifyPinStepProps extends Partial<PinPadContent> {
  profileId?: string;
  onVerified(pin: string): void;
}

/** Submits on the last digit. The command that receives the PIN verifies it again. */
export function VerifyPinStep({
  profileId = PARENT_PROFILE_ID,
  title = "Enter parent PIN",
  onVerified,
  ...content
}: VerifyPinStepProps): ReactElement {
  const navigation = useNavigation();
  const pinLength = useQuery(getPinLength, profileId);
  const { lockoutMessage, refreshLockout } = useLockout(profileId);
  const [pin, setPin] = useState("");
  const verification = useCommand(
    async (context, enteredPin: string) => {
      await verifyPin(context, profileId, enteredPin);
      return enteredPin;
    },
    { showsFieldErrors: true, onSuccess: onVerified, onError: refreshLockout },
  );

  async function changePin(enteredPin: string): Promise<void> {
    verification.clearError();
    setPin(enteredPin);
    if (enteredPin.length !== pinLength) return;
    await verification.run(enteredPin);
    setPin("");
  }

  if (pinLength === null) {
    const advice =
      profileId === PARENT_PROFILE_ID
        ? "Log out and choose Parent to set a new one with your recovery code."
        : "Ask a parent to clear your PIN.";
    return (
      <Screen header={<BackHeader />}>
        <EmptyState subject="error" title={getErrorMessage("pin_hash_unreadable")} message={advice} />
      </Screen>
    );
  }

  return (
    <PinPad
      {...content}
      title={title}
      pin={pin}
      length={{ minLength: pinLength, maxLength: pinLength }}
      errorMessage={verification.error?.message ?? null}
      lockoutMessage={lockoutMessage}
      onChange={changePin}
      onBack={navigation.goBack}
    />
  );
}
