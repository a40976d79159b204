import type { ReactElement, ReactNode } from "react";
import { FieldError } from "../forms/FieldError";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  message: string;
  /** Shown below `message`, such as a field for a typed confirmation. */
  children?: ReactNode;
  error?: string | null;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  children,
  error,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  isLoading,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <FieldError message={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="tonal" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <AppText color="muted">{message}</AppText>
      {children}
    </Sheet>
  );
}
