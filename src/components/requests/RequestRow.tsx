import type { ReactElement } from "react";
import { useFormatter } from "../../hooks/useFormatter";
import type { PendingRequest } from "../../services/requests/requestQueries";
import { describeBalanceAfterSpending } from "../../text/paymentLabels";
import { AmountText } from "../common/AmountText";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { CATEGORY_STYLES } from "../ledger/categoryStyles";
import { WishPicture } from "../wishlist/WishPicture";

const PICTURE_SIZE = 56;

interface RequestRowProps {
  pendingRequest: PendingRequest;
  /** Replaces the requested amount. */
  amountMinor?: number;
}

/** A pending request, with the balance after its approval. */
export function RequestRow({
  pendingRequest,
  amountMinor = pendingRequest.request.amountMinor,
}: RequestRowProps): ReactElement {
  const formatter = useFormatter();
  const { request, child, wishItem } = pendingRequest;
  const balanceAfter = describeBalanceAfterSpending(child.balanceMinor, amountMinor, formatter);
  // Approval marks the wish item as bought, so it is named even when the reason was edited.
  const hasUnnamedWishItem = wishItem !== null && wishItem.title !== request.reason;
  return (
    <ListRow
      title={request.reason}
      subtitle={hasUnnamedWishItem ? `For the wish “${wishItem.title}”\n${balanceAfter}` : balanceAfter}
      subtitleColor={amountMinor > child.balanceMinor ? "error" : "muted"}
      leading={
        wishItem ? (
          <WishPicture wishItem={wishItem} size={PICTURE_SIZE} />
        ) : (
          <IconTile {...CATEGORY_STYLES.spending} size={PICTURE_SIZE} />
        )
      }
      trailing={
        <AmountText variant="heading" align="right">
          {formatter.formatMoney(amountMinor)}
        </AmountText>
      }
    />
  );
}
