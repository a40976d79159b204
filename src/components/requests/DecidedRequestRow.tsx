import type { ReactElement } from "react";
import { View } from "react-native";
import { toLocalDate } from "../../domain/localDate";
import { useFormatter } from "../../hooks/useFormatter";
import type { DecidedSpendRequest } from "../../repositories/spendRequests";
import type { Tone } from "../../theme/colors";
import { AmountText } from "../common/AmountText";
import type { IconName } from "../common/Icon";
import { IconTile } from "../common/IconTile";
import { ListRow } from "../common/ListRow";
import { DeclineReason } from "./DeclineReason";

function getOutcome({ status, isPaid }: DecidedSpendRequest): { label: string; icon: IconName; tone: Tone } {
  if (isPaid) return { label: "Approved", icon: "checkmark-circle", tone: "mint" };
  if (status === "approved") return { label: "Undone", icon: "arrow-undo", tone: "neutral" };
  if (status === "declined") return { label: "Declined", icon: "close-circle", tone: "pink" };
  return { label: "Cancelled", icon: "remove-circle", tone: "neutral" };
}

export function DecidedRequestRow({ request }: { request: DecidedSpendRequest }): ReactElement {
  const { formatMoney, formatRelativeDate } = useFormatter();
  const { label, icon, tone } = getOutcome(request);
  return (
    <View>
      <ListRow
        title={request.reason}
        subtitle={`${label} · ${formatRelativeDate(toLocalDate(request.decidedAt ?? request.createdAt))}`}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={
          <AmountText align="right" color={request.isPaid ? "text" : "muted"}>
            {formatMoney(request.amountMinor)}
          </AmountText>
        }
      />
      {request.declineReason !== null && <DeclineReason reason={request.declineReason} />}
    </View>
  );
}
