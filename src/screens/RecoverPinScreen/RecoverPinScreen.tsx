import type { ReactElement } from "react";
import { Banner } from "../../components/common/Banner";
import { Button } from "../../components/common/Button";
import { IconTile } from "../../components/common/IconTile";
import { Intro } from "../../components/common/Intro";
import { Screen } from "../../components/common/Screen";
import { TextField } from "../../components/forms/TextField";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { BackHeader } from "../../navigation/BackHeader";
import { ChoosePinStep } from "../common/ChoosePinStep";
import { useRecoverPinScreen } from "./useRecoverPinScreen";

export function RecoverPinScreen(): ReactElement {
  const state = useRecoverPinScreen();
  const { isShort } = useCompactLayout();
  if (state.isCodeVerified) return <ChoosePinStep title="Choose a new PIN" onChosen={state.savePin} />;

  const isSubmitDisabled = state.lockoutMessage !== null || state.typedCode.trim() === "";
  return (
    <Screen
      header={<BackHeader />}
      footer={<Button label="Continue" isDisabled={isSubmitDisabled} onPress={state.verifyCode} />}
    >
      <Intro
        artwork={!isShort && <IconTile icon="shield-checkmark" tone="mint" size={76} />}
        title="Set a new PIN"
        message="Enter the recovery code that you wrote down. All your savings stay as they are."
      />
      <TextField
        label="Recovery code"
        placeholder="XXXX-XXXX-XXXX"
        hint="No code? The only way back is to reinstall Oinkpot, which erases its data, and restore a backup."
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={state.typedCode}
        error={state.errorMessage}
        onChangeText={state.setTypedCode}
        onSubmitEditing={isSubmitDisabled ? undefined : state.verifyCode}
      />
      {state.lockoutMessage && <Banner tone="gold" icon="time" text={state.lockoutMessage} />}
      {!state.isPinReadable && (
        <Banner
          tone="blue"
          icon="information-circle"
          text="This phone can't read the saved PIN. That can happen after moving to a new phone."
        />
      )}
    </Screen>
  );
}
