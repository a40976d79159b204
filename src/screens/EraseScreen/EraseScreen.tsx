import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { ProgressOverlay } from "../../components/common/ProgressOverlay";
import { Screen } from "../../components/common/Screen";
import { useAppStore } from "../../hooks/useAppStore";
import { useCommand } from "../../hooks/useCommand";
import { BackHeader } from "../../navigation/BackHeader";
import { eraseAllData } from "../../services/household/erase";
import { VerifyPinStep } from "../common/VerifyPinStep";

export function EraseScreen(): ReactElement {
  const navigation = useNavigation();
  const [pin, setPin] = useState<string | null>(null);
  const restartApp = useAppStore((state) => state.restartApp);
  const erase = useCommand(eraseAllData, { isSlow: true, onSuccess: restartApp });

  if (pin === null) return <VerifyPinStep message="To erase all data." onVerified={setPin} />;
  const footer = (
    <>
      <Button label="Erase everything" variant="danger" onPress={() => erase.run(pin)} />
      <Button label="Keep my data" variant="tonal" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen header={<BackHeader />} footer={footer}>
      <EmptyState
        subject="error"
        title="Erase all data?"
        message="Every child, ledger, chore, wish, picture and PIN on this phone will be deleted. Only a backup can bring them back."
      />
      {erase.isRunning && <ProgressOverlay label="Erasing…" />}
    </Screen>
  );
}
