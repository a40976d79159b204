import { useState, type ReactElement } from "react";
import { useCloseWithToast } from "../../hooks/useCloseWithToast";
import { useCommand } from "../../hooks/useCommand";
import { changeParentPin } from "../../services/auth/pins";
import { ChoosePinStep } from "../common/ChoosePinStep";
import { VerifyPinStep } from "../common/VerifyPinStep";

export function ChangePinScreen(): ReactElement {
  const [currentPin, setCurrentPin] = useState<string | null>(null);
  const change = useCommand(changeParentPin, { onSuccess: useCloseWithToast("PIN changed") });

  if (currentPin === null) return <VerifyPinStep title="Enter current PIN" onVerified={setCurrentPin} />;
  return <ChoosePinStep title="Choose a new PIN" onChosen={(newPin) => change.run(currentPin, newPin)} />;
}
