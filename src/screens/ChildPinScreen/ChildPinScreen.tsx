import { useState, type ReactElement } from "react";
import { CHILD_PIN_LENGTH } from "../../domain/pin";
import { useCloseWithToast } from "../../hooks/useCloseWithToast";
import { useCommand } from "../../hooks/useCommand";
import { useQuery } from "../../hooks/useQuery";
import type { ScreenProps } from "../../navigation/routes";
import { changeChildPin, hasChildPin } from "../../services/auth/pins";
import { ChoosePinStep } from "../common/ChoosePinStep";
import { VerifyPinStep } from "../common/VerifyPinStep";

export function ChildPinScreen({ route }: ScreenProps<"ChildPin">): ReactElement {
  const { childId, isRemoval } = route.params;
  const hasPin = useQuery(hasChildPin, childId);
  const [currentPin, setCurrentPin] = useState(hasPin ? null : "");
  const change = useCommand(changeChildPin, {
    onSuccess: useCloseWithToast(isRemoval ? "PIN removed" : "PIN saved"),
  });

  if (currentPin === null) {
    return (
      <VerifyPinStep
        profileId={childId}
        title="Enter current PIN"
        onVerified={
          isRemoval ? (pin) => change.run(childId, { currentPin: pin, newPin: null }) : setCurrentPin
        }
      />
    );
  }
  return (
    <ChoosePinStep
      title="Choose your PIN"
      message="4 digits that only you know."
      length={CHILD_PIN_LENGTH}
      onChosen={(newPin) => change.run(childId, { currentPin, newPin })}
    />
  );
}
