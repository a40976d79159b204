import { useState } from "react";
import { PARENT_PROFILE_ID } from "../../domain/session";
import { useAppStore } from "../../hooks/useAppStore";
import { useCommand } from "../../hooks/useCommand";
import { useCurrentError } from "../../hooks/useCurrentError";
import { useLockout } from "../../hooks/useLockout";
import { useQuery } from "../../hooks/useQuery";
import { getPinLength } from "../../services/auth/pins";
import { recoverParentPin, verifyRecoveryCode } from "../../services/auth/recovery";
import { getFieldError } from "../../text/errorMessages";

interface RecoverPinScreenState {
  typedCode: string;
  setTypedCode(typedCode: string): void;
  isCodeVerified: boolean;
  isPinReadable: boolean;
  errorMessage: string | null;
  lockoutMessage: string | null;
  verifyCode(): void;
  savePin(pin: string): Promise<void>;
}

export function useRecoverPinScreen(): RecoverPinScreenState {
  const [typedCode, setTypedCode] = useState("");
  const [isCodeVerified, setIsCodeVerified] = useState(false);
  const { lockoutMessage, refreshLockout } = useLockout(PARENT_PROFILE_ID);
  const acceptCredentials = useAppStore((state) => state.acceptCredentials);
  const verification = useCommand(verifyRecoveryCode, {
    showsFieldErrors: true,
    onSuccess: () => setIsCodeVerified(true),
    onError: refreshLockout,
  });
  const error = useCurrentError(verification.error, [typedCode]);
  const recovery = useCommand(recoverParentPin, { onSuccess: acceptCredentials });
  return {
    typedCode,
    setTypedCode,
    isCodeVerified,
    isPinReadable: useQuery(getPinLength, PARENT_PROFILE_ID) !== null,
    errorMessage: lockoutMessage ? null : getFieldError(error, "secret"),
    lockoutMessage,
    verifyCode: () => verification.run(typedCode),
    savePin: (pin) => recovery.run(typedCode, pin),
  };
}
