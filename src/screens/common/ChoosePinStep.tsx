import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { PinPad } from "../../components/auth/PinPad";
import { Button } from "../../components/common/Button";
import { PARENT_PIN_LENGTH, type PinLengthRange } from "../../domain/pin";
import { useAndroidBack } from "../../hooks/useAndroidBack";

interface ChoosePinStepProps {
  title: string;
  message?: string;
  length?: PinLengthRange;
  onChosen(pin: string): Promise<void>;
}

/** Asks for a new PIN twice. */
export function ChoosePinStep({
  title,
  message = "4 to 6 digits that the children won't guess.",
  length = PARENT_PIN_LENGTH,
  onChosen,
}: ChoosePinStepProps): ReactElement {
  const navigation = useNavigation();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [pin, setPin] = useState("");
  const [hasMismatch, setHasMismatch] = useState(false);

  function startEntry(confirmedPin: string | null): void {
    setFirstPin(confirmedPin);
    setPin("");
  }

  function changePin(enteredPin: string): void {
    setHasMismatch(false);
    setPin(enteredPin);
  }

  function submitPin(): void {
    if (firstPin === null) {
      startEntry(pin);
    } else if (pin === firstPin) {
      onChosen(pin);
    } else {
      setHasMismatch(true);
      startEntry(null);
    }
  }

  const isRepeating = firstPin !== null;
  const restartEntry = isRepeating ? () => startEntry(null) : null;
  useAndroidBack(restartEntry);
  const entryLength = isRepeating ? { minLength: firstPin.length, maxLength: firstPin.length } : length;
  return (
    <PinPad
      title={isRepeating ? "Enter it again" : title}
      message={isRepeating ? "Once more, to be sure." : message}
      pin={pin}
      length={entryLength}
      errorMessage={hasMismatch ? "Those PINs didn't match. Start again." : null}
      footer={<Button label="Continue" isDisabled={pin.length < entryLength.minLength} onPress={submitPin} />}
      onChange={changePin}
      onBack={restartEntry ?? navigation.goBack}
    />
  );
}
