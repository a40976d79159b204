import { getDaysInMonth } from "date-fns/getDaysInMonth";
import {
  countDaysBetween,
  getFirstDateOfMonth,
  getLaterDate,
  shiftDate,
  shiftMonth,
  toDate,
  toLocalMonth,
  type LocalDate,
} from "./localDate";
import { getAmountLimits } from "./money";
import { ServiceError } from "./ServiceError";

export const BASIS_POINTS_PER_UNIT = 10_000;
export const MAX_RATE_BASIS_POINTS = 2_000;

export interface InterestTerms {
  /** Per month: 200 is 2%. */
  rateBasisPoints: number;
  /** The most that one month pays. */
  capMinor: number | null;
}

export interface InterestRule extends InterestTerms {
  childId: string;
  startDate: LocalDate;
  /** Also advances when the interest was zero. */
  lastPaidDate: LocalDate | null;
}

interface InterestPeriod {
  /** The dates of the month on which interest was enabled. */
  accrualDates: LocalDate[];
  monthDayCount: number;
}

export function validateInterestRate(rateBasisPoints: number): number {
  if (!Number.isInteger(rateBasisPoints) || rateBasisPoints < 1 || rateBasisPoints > MAX_RATE_BASIS_POINTS) {
    const message = `rateBasisPoints ${rateBasisPoints} is not an integer from 1 to ${MAX_RATE_BASIS_POINTS}`;
    throw new ServiceError("invalid_interest_rate", message);
  }
  return rateBasisPoints;
}

export function getInterestDueDateAfter(date: LocalDate): LocalDate {
  return getFirstDateOfMonth(shiftMonth(toLocalMonth(date), 1));
}

export function getUnpaidInterestDates(rule: InterestRule, today: LocalDate): LocalDate[] {
  const dueDates: LocalDate[] = [];
  let dueDate = getInterestDueDateAfter(getLaterDate(rule.startDate, rule.lastPaidDate));
  while (dueDate <= today) {
    dueDates.push(dueDate);
    dueDate = getInterestDueDateAfter(dueDate);
  }
  return dueDates;
}

/** The month before `dueDate`. */
export function getInterestPeriod(rule: InterestRule, dueDate: LocalDate): InterestPeriod {
  const monthStartDate = getFirstDateOfMonth(shiftMonth(toLocalMonth(dueDate), -1));
  const firstDate = getLaterDate(monthStartDate, rule.startDate);
  const accrualDayCount = countDaysBetween(firstDate, dueDate);
  return {
    accrualDates: Array.from({ length: accrualDayCount }, (_, offset) => shiftDate(firstDate, offset)),
    monthDayCount: getDaysInMonth(toDate(monthStartDate)),
  };
}

/**
 * The rate times the average of `closingBalancesMinor` over `monthDayCount` days, rounded half up.
 * Days without a balance count as zero, so a partial month pays its share.
 */
export function calculateInterest(
  terms: InterestTerms,
  closingBalancesMinor: number[],
  monthDayCount: number,
  fractionDigits: number,
): number {
  // A closing balance is negative when money was spent while the clock was set before its deposit.
  const balanceSum = closingBalancesMinor.reduce((sum, balance) => sum + BigInt(Math.max(balance, 0)), 0n);
  const divisor = BigInt(monthDayCount * BASIS_POINTS_PER_UNIT);
  const interestMinor = Number((balanceSum * BigInt(terms.rateBasisPoints) + divisor / 2n) / divisor);
  return Math.min(interestMinor, terms.capMinor ?? getAmountLimits(fractionDigits).maxMinor);
}
