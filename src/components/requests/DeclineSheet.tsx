import { useState, type ReactElement } from "react";
import { MAX_TEXT_LENGTH } from "../../domain/text";
import type { DeclineState, DeclineTarget } from "../../hooks/useDecline";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { TextField } from "../forms/TextField";

export function DeclineSheet({ decline }: { decline: DeclineState }): ReactElement | null {
  return decline.target && <OpenDeclineSheet target={decline.target} decline={decline} />;
}

interface OpenDeclineSheetProps {
  target: DeclineTarget;
  decline: DeclineState;
}

function OpenDeclineSheet({ target, decline }: OpenDeclineSheetProps): ReactElement {
  const [reason, setReason] = useState("");
  const footer = (
    <Button label="Decline" variant="danger" onPress={() => decline.confirmDecline(target.id, reason)} />
  );
  return (
    <Sheet title="Decline this?" footer={footer} onClose={decline.cancelDecline}>
      <TextField
        label="Reason (optional)"
        hint={`${target.childName} will see this beside “${target.title}”.`}
        maxLength={MAX_TEXT_LENGTH}
        value={reason}
        error={decline.error?.message}
        onChangeText={setReason}
      />
    </Sheet>
  );
}
