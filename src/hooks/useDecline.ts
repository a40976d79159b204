import { useState } from "react";
import type { ServiceContext } from "../services/context";
import type { UserError } from "../text/errorMessages";
import { useCommand } from "./useCommand";

export interface DeclineTarget {
  id: string;
  title: string;
  childName: string;
}

export interface DeclineState {
  target: DeclineTarget | null;
  error: UserError | null;
  startDecline(target: DeclineTarget): void;
  confirmDecline(id: string, reason: string): void;
  cancelDecline(): void;
}

/** The state behind a `DeclineSheet`. */
export function useDecline(
  decline: (context: ServiceContext, id: string, reason: string) => void | Promise<void>,
  onDeclined?: () => void,
): DeclineState {
  const [target, setTarget] = useState<DeclineTarget | null>(null);
  const command = useCommand(decline, {
    showsFieldErrors: true,
    onSuccess: () => {
      setTarget(null);
      onDeclined?.();
    },
  });

  function cancelDecline(): void {
    command.clearError();
    setTarget(null);
  }

  return {
    target,
    error: command.error,
    startDecline: setTarget,
    confirmDecline: command.run,
    cancelDecline,
  };
}
