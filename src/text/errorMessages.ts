import { ServiceError, type ErrorCode } from "../domain/ServiceError";
import { MAX_PENDING_REQUESTS } from "../domain/spendRequest";
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from "../domain/text";

export type ErrorField =
  | "amount"
  | "backup"
  | "birthYear"
  | "child"
  | "confirmation"
  | "name"
  | "note"
  | "rate"
  | "reason"
  | "secret"
  | "title"
  | "url";

export interface UserError {
  /** Null for a failure of the device, such as full storage. */
  code: ErrorCode | null;
  message: string;
  /** The input that shows `message` beside it. */
  field?: ErrorField;
}

const DEVICE_FAILURE_MESSAGE =
  "That didn't work, and nothing was changed. Check that the phone has free space, then try again.";
const TEXT_TOO_LONG_MESSAGE = `Keep it to ${MAX_TEXT_LENGTH} characters or fewer`;

const USER_ERRORS: Record<ErrorCode, Omit<UserError, "code">> = {
  amount_required: { field: "amount", message: "Enter an amount" },
  amount_too_large: { field: "amount", message: "That amount is too large" },
  amount_too_small: { field: "amount", message: "That amount is too small" },
  backup_corrupt: {
    field: "backup",
    message: "This backup is cut short or damaged. Try another copy of it.",
  },
  backup_foreign: { field: "backup", message: "That file isn't an Oinkpot backup." },
  backup_inconsistent: {
    field: "backup",
    message: "The records in this backup don't add up, so it can't be used.",
  },
  backup_newer_version: {
    field: "backup",
    message: "This backup is from a newer Oinkpot. Update the app first.",
  },
  backup_too_large: { field: "backup", message: "A backup can't be larger than 100 MB." },
  backup_unsafe_image_name: {
    field: "backup",
    message: "A picture in this backup has a path in its name, so it can't be used.",
  },
  child_required: { field: "child", message: "Choose at least one child" },
  chore_not_available: { message: "That chore isn't due yet" },
  confirmation_mismatch: { field: "confirmation", message: "That doesn't match the name" },
  database_newer_version: {
    message: "Your savings were last opened by a newer Oinkpot. Update the app to see them.",
  },
  future_payments_spent: { message: "Some of that money has already been spent" },
  incorrect_pin: { field: "secret", message: "That PIN isn't right" },
  incorrect_recovery_code: { field: "secret", message: "That code isn't right" },
  insufficient_balance: { message: "Not enough in the pot" },
  invalid_birth_year: { field: "birthYear", message: "Enter the year they were born, with all four digits" },
  invalid_interest_rate: { field: "rate", message: "Enter a rate from 0.01% to 20%" },
  invalid_pin: { message: "A PIN has 4 to 6 digits" },
  invalid_schedule: { message: "Check the day and the start date" },
  invalid_state: { message: "That has already been dealt with" },
  locked_out: { field: "secret", message: "Too many tries. Wait a minute, then try again." },
  name_required: { field: "name", message: "Enter a name" },
  name_too_long: { field: "name", message: `Keep it to ${MAX_NAME_LENGTH} characters or fewer` },
  not_found: { message: "That isn't here any more" },
  note_too_long: { field: "note", message: TEXT_TOO_LONG_MESSAGE },
  page_unreachable: { field: "url", message: "Can't reach that page — add it by hand" },
  pending_request_limit: {
    message: `You already have ${MAX_PENDING_REQUESTS} requests waiting. Cancel one or wait for an answer.`,
  },
  pin_hash_unreadable: { field: "secret", message: "This phone can't read the saved PIN" },
  reason_required: { field: "reason", message: "Say what it's for" },
  reason_too_long: { field: "reason", message: TEXT_TOO_LONG_MESSAGE },
  title_required: { field: "title", message: "Give it a name" },
  title_too_long: { field: "title", message: TEXT_TOO_LONG_MESSAGE },
  session_ended: { message: "You were logged out before that finished. Nothing has changed." },
  unauthorized: { message: "You can't do that from this profile" },
  unknown_currency: { message: "Choose a currency from the list" },
  url_already_listed: { field: "url", message: "That one is already on the wishlist" },
  url_required: { field: "url", message: "We can't find a link in that. A link starts with http or https." },
  wish_already_requested: { message: "You've already asked for that wish" },
};

export function getErrorMessage(code: ErrorCode): string {
  return USER_ERRORS[code].message;
}

export function toUserError(error: unknown): UserError {
  if (error instanceof ServiceError) return { code: error.code, ...USER_ERRORS[error.code] };
  return { code: null, message: DEVICE_FAILURE_MESSAGE };
}

/** The message of `error` when it belongs to `field`. Omit `field` for an error of the whole form. */
export function getFieldError(error: UserError | null, field?: ErrorField): string | null {
  return error !== null && error.field === field ? error.message : null;
}
