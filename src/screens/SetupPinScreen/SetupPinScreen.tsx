import type { ReactElement } from "react";
import { useAppStore } from "../../hooks/useAppStore";
import { useCommand } from "../../hooks/useCommand";
import type { ScreenProps } from "../../navigation/routes";
import { createHousehold } from "../../services/household/setup";
import { ChoosePinStep } from "../common/ChoosePinStep";

export function SetupPinScreen({ route }: ScreenProps<"SetupPin">): ReactElement {
  const acceptCredentials = useAppStore((state) => state.acceptCredentials);
  const setup = useCommand(createHousehold, {
    onSuccess: (credentials) => acceptCredentials(credentials, true),
  });
  return (
    <ChoosePinStep
      title="Choose a parent PIN"
      onChosen={(pin) => setup.run(route.params.currencyCode, pin)}
    />
  );
}
