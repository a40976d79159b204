import type { ReactNode } from "react";
import { Button } from "../../components/common/Button";
import { useCommand } from "../../hooks/useCommand";
import { useQuery } from "../../hooks/useQuery";
import { useToast } from "../../hooks/useToast";
import { clearChildPin, hasChildPin } from "../../services/auth/pins";

export function ClearPinButton({ childId }: { childId: string }): ReactNode {
  const { showToast } = useToast();
  const hasPin = useQuery(hasChildPin, childId);
  const removal = useCommand(clearChildPin, { onSuccess: () => showToast("PIN cleared") });
  return (
    hasPin && (
      <Button
        label="Clear their PIN"
        icon="lock-open-outline"
        variant="tonal"
        onPress={() => removal.run(childId)}
      />
    )
  );
}
