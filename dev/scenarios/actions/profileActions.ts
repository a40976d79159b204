import { changeChildPin } from "../../../src/services/auth/pins";
import { getBadges, markBadgeSeen } from "../../../src/services/badges/badges";
import { markPaymentsSeen } from "../../../src/services/payments/paymentSummary";
import type { Action } from "../replayHistories";

export function setChildPin(newPin: string): Action {
  return ({ childContext, childId }) => changeChildPin(childContext, childId, { currentPin: "", newPin });
}

export function markBadgesAndPaymentsSeen(): Action {
  return ({ childContext, childId }) => {
    for (const unlock of getBadges(childContext, childId).unlocked) markBadgeSeen(childContext, unlock.id);
    markPaymentsSeen(childContext);
  };
}
