import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { KeypadKey } from "../../domain/amountInput";
import type { PinLengthRange } from "../../domain/pin";
import { useCompactLayout } from "../../hooks/useCompactLayout";
import { SPACING } from "../../theme/layout";
import { TYPOGRAPHY } from "../../theme/typography";
import { Banner } from "../common/Banner";
import { Column } from "../common/Flex";
import { IconTile } from "../common/IconTile";
import { Intro } from "../common/Intro";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { FieldError } from "../forms/FieldError";
import { Keypad } from "../forms/Keypad";
import { PinDots } from "../forms/PinDots";

export interface PinPadContent {
  title: string;
  message?: string;
  /** Replaces the key icon. */
  artwork?: ReactNode;
  /** Shown above the keypad. */
  children?: ReactNode;
  /** Shown below the keypad. */
  footer?: ReactNode;
}

interface PinPadProps extends PinPadContent {
  pin: string;
  length: PinLengthRange;
  errorMessage: string | null;
  /** Disables the keypad. */
  lockoutMessage?: string | null;
  onChange(pin: string): void;
  onBack(): void;
}

export function PinPad(props: PinPadProps): ReactElement {
  const { pin, length, errorMessage, lockoutMessage, onChange } = props;
  const artwork = props.artwork ?? <IconTile icon="key" size={76} />;
  const { isShort } = useCompactLayout();

  function pressKey(key: KeypadKey): void {
    if (key === "delete") onChange(pin.slice(0, -1));
    else if (pin.length < length.maxLength) onChange(pin + key);
  }

  return (
    <Screen header={<StackHeader onBack={props.onBack} />} contentStyle={isShort && styles.shortContent}>
      <Column gap={isShort ? "sm" : "lg"} style={styles.prompt}>
        <Intro artwork={!isShort && artwork} title={props.title} message={props.message} />
        {lockoutMessage ? (
          <Banner tone="gold" icon="time" text={lockoutMessage} />
        ) : (
          <>
            <PinDots
              filledCount={pin.length}
              minDotCount={length.minLength}
              hasError={errorMessage !== null}
            />
            <View style={styles.error}>
              <FieldError message={errorMessage} isCentered />
            </View>
          </>
        )}
      </Column>
      {props.children}
      <Keypad size="large" isDisabled={Boolean(lockoutMessage)} onKeyPress={pressKey} />
      {props.footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortContent: { gap: SPACING.sm },
  prompt: { flexGrow: 1, justifyContent: "center" },
  error: { minHeight: TYPOGRAPHY.label.lineHeight },
});
