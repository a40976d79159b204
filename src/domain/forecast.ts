import { iterateScheduledPayments, type AllowancePlan } from "./allowanceRule";
import type { LocalDate } from "./localDate";
import type { BalancePoint } from "./transaction";

export interface Forecast {
  /** The first due date on which the balance reaches the target. */
  date: LocalDate;
  dueDateCount: number;
}

/** Ten years of weekly payments. */
const MAX_PROJECTED_DUE_DATES = 520;

/** The balance after each coming due date, until it reaches `targetMinor`, if nothing is spent. */
export function projectBalances(
  plans: AllowancePlan[],
  balanceMinor: number,
  targetMinor: number,
): BalancePoint[] {
  const projection: BalancePoint[] = [];
  let projectedMinor = balanceMinor;
  for (const payment of iterateScheduledPayments(plans)) {
    if (projectedMinor >= targetMinor || projection.length === MAX_PROJECTED_DUE_DATES) break;
    projectedMinor += payment.amountMinor;
    projection.push({ date: payment.dueDate, balanceMinor: projectedMinor });
  }
  return projection;
}

export function findForecast(projection: BalancePoint[], targetMinor: number): Forecast | null {
  const index = projection.findIndex((point) => point.balanceMinor >= targetMinor);
  const point = projection[index];
  return point ? { date: point.date, dueDateCount: index + 1 } : null;
}
