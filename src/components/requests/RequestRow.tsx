import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import type { PendingRequest } from "../../services/requests/requestQueries";
import { describeBalanceAfterSpending } from "../../text/paymentLabels";
import { AmountText } from "../common/AmountText";
import { AppText } from "../common/AppText";
import { Column, Row, SplitRow } from "../common/Flex";
import { IconTile } from "../common/IconTile";
import { CATEGORY_STYLES } from "../ledger/categoryStyles";
import { WishPicture } from "../wishlist/WishPicture";

interface RequestRowProps {
  pendingRequest: PendingRequest;
  /** Replaces the requested amount. */
  amountMinor?: number;
}

/** A pending request, with what it would leave in the pot. */
export function RequestRow({
  pendingRequest,
  amountMinor = pendingRequest.request.amountMinor,
}: RequestRowProps): ReactElement {
  const formatter = useFormatter();
  const { request, child, wishItem } = pendingRequest;
  return (
    <Row>
      {wishItem ? (
        <WishPicture wishItem={wishItem} size={64} />
      ) : (
        <IconTile {...CATEGORY_STYLES.spending} size={64} />
      )}
      <Column gap="none" isFilling>
        <SplitRow>
          <AppText variant="bodyStrong" style={styles.reason}>
            {request.reason}
          </AppText>
          <AmountText variant="title">{formatter.formatMoney(amountMinor)}</AmountText>
        </SplitRow>
        <AppText variant="caption" color={amountMinor > child.balanceMinor ? "error" : "muted"}>
          {describeBalanceAfterSpending(child.balanceMinor, amountMinor, formatter)}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  reason: { maxWidth: "100%" },
});
