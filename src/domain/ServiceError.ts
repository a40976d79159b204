export type ErrorCode =
  | "amount_required"
  | "amount_too_large"
  | "amount_too_small"
  | "backup_corrupt"
  | "backup_foreign"
  | "backup_inconsistent"
  | "backup_newer_version"
  | "backup_too_large"
  | "backup_unsafe_image_name"
  | "child_required"
  | "chore_not_available"
  | "confirmation_mismatch"
  | "database_newer_version"
  | "future_payments_spent"
  | "incorrect_pin"
  | "incorrect_recovery_code"
  | "insufficient_balance"
  | "invalid_birth_year"
  | "invalid_interest_rate"
  | "invalid_pin"
  | "invalid_schedule"
  | "invalid_state"
  | "locked_out"
  | "name_required"
  | "name_too_long"
  | "not_found"
  | "note_too_long"
  | "page_unreachable"
  | "pending_request_limit"
  | "pin_hash_unreadable"
  | "reason_required"
  | "reason_too_long"
  | "session_ended"
  | "title_required"
  | "title_too_long"
  | "unauthorized"
  | "unknown_currency"
  | "url_already_listed"
  | "url_required"
  | "wish_already_requested";

/** `message` is technical. The text that users see is looked up by `code`. */
export class ServiceError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "ServiceError";
    this.code = code;
  }
}
