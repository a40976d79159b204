import type { ReactElement } from "react";
import { ConfirmSheet } from "../../components/common/ConfirmSheet";
import type { WishItem } from "../../domain/wishItem";
import { useCommand } from "../../hooks/useCommand";
import { removeWishItem } from "../../services/wishes/wishCommands";

interface RemoveWishSheetProps {
  wishItem: WishItem;
  onRemoved(): void;
  onClose(): void;
}

export function RemoveWishSheet({ wishItem, onRemoved, onClose }: RemoveWishSheetProps): ReactElement {
  const removal = useCommand(removeWishItem, { onSuccess: onRemoved });
  return (
    <ConfirmSheet
      title="Delete this wish?"
      message={
        wishItem.status === "bought"
          ? "The purchase stays in the ledger."
          : "Any request to buy it is cancelled too. The money stays in the pot."
      }
      confirmLabel="Delete"
      isDestructive
      error={removal.error?.message}
      onConfirm={() => removal.run(wishItem.id)}
      onClose={onClose}
    />
  );
}
