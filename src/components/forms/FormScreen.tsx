import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { Keyboard, type ScrollView, type StyleProp, type ViewStyle } from "react-native";
import type { DiscardGuard } from "../../hooks/useDiscardGuard";
import { getFieldError, type UserError } from "../../text/errorMessages";
import { Button, type ButtonAction } from "../common/Button";
import { ConfirmSheet } from "../common/ConfirmSheet";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { StackHeader } from "../common/StackHeader";
import { FieldError } from "./FieldError";

interface FormScreenProps {
  title: string;
  children: ReactNode;
  guard: DiscardGuard;
  error: UserError | null;
  submitLabel: string;
  onSubmit(): void;
  /** Pinned above the submit button. */
  footer?: ReactNode;
  deleteAction?: ButtonAction;
  contentStyle?: StyleProp<ViewStyle>;
}

export function FormScreen({
  title,
  children,
  guard,
  error,
  submitLabel,
  onSubmit,
  footer,
  deleteAction,
  contentStyle,
}: FormScreenProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  // The fields that can be invalid come first in every form, except for the note, which comes last.
  useEffect(() => {
    if (!error?.field) return;
    Keyboard.dismiss();
    if (error.field === "note") scrollRef.current?.scrollToEnd();
    else scrollRef.current?.scrollTo({ y: 0 });
  }, [error]);

  const deleteButton = deleteAction && (
    <IconButton icon="trash-outline" accessibilityLabel={deleteAction.label} onPress={deleteAction.onPress} />
  );
  return (
    <Screen
      scrollRef={scrollRef}
      contentStyle={contentStyle}
      header={
        <StackHeader title={title} backVariant="close" trailing={deleteButton} onBack={guard.requestClose} />
      }
      footer={
        <>
          <FieldError message={getFieldError(error)} isCentered />
          {footer}
          <Button label={submitLabel} onPress={onSubmit} />
        </>
      }
    >
      {children}
      {guard.isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={guard.closeForm}
          onClose={guard.cancelDiscard}
        />
      )}
    </Screen>
  );
}
