export interface Household {
  id: string;
  /** ISO 4217 */
  currency: string;
  /** Can exceed the ISO 4217 digits after a currency change that would otherwise have rounded an amount. */
  fractionDigits: number;
  keepLoggedIn: boolean;
  /** The only stored session that may be resumed. */
  sessionId: string | null;
  recoveryCodeHash: string;
  recoveryCodeSalt: string;
  /** The newest ledger sequence included in a payment summary that a parent has seen. */
  seenSequence: number;
  /** Due dates past the catch-up limit that no payment summary has reported to a parent. */
  skippedPaymentCount: number;
  lastBackupAt: number | null;
  createdAt: number;
}
