import { ServiceError, type ErrorCode } from "./ServiceError";

export const MAX_NAME_LENGTH = 30;
export const MAX_TEXT_LENGTH = 80;

interface TextRule {
  maxLength: number;
  tooLongCode: ErrorCode;
  /** Absent when the field is optional. */
  emptyCode?: ErrorCode;
}

const TEXT_RULES = {
  name: { maxLength: MAX_NAME_LENGTH, tooLongCode: "name_too_long", emptyCode: "name_required" },
  title: { maxLength: MAX_TEXT_LENGTH, tooLongCode: "title_too_long", emptyCode: "title_required" },
  reason: { maxLength: MAX_TEXT_LENGTH, tooLongCode: "reason_too_long", emptyCode: "reason_required" },
  declineReason: { maxLength: MAX_TEXT_LENGTH, tooLongCode: "reason_too_long" },
  note: { maxLength: MAX_TEXT_LENGTH, tooLongCode: "note_too_long" },
} satisfies Record<string, TextRule>;

/** The length that limits apply to: code points after trimming. */
export function getTextLength(text: string): number {
  return Array.from(text.trim()).length;
}

/** Returns `text` as one trimmed line, or throws when it breaks the rule of `field`. */
export function validateText(field: keyof typeof TEXT_RULES, text: string): string {
  const { maxLength, tooLongCode, emptyCode }: TextRule = TEXT_RULES[field];
  // Cs matches half of a surrogate pair, which SQLite would store as invalid UTF-8.
  const line = text.replace(/[\p{Cc}\p{Cs}]+/gu, " ").trim();
  const length = getTextLength(line);
  if (length === 0 && emptyCode) throw new ServiceError(emptyCode, `${field} is empty`);
  if (length > maxLength) {
    throw new ServiceError(tooLongCode, `${field} length ${length} exceeds ${maxLength}`);
  }
  return line;
}

export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text.trim());
  if (codePoints.length <= maxLength) return text.trim();
  const prefix = codePoints.slice(0, maxLength - 1).join("");
  return `${prefix.trimEnd()}…`;
}

/** Folds case, accents and the typographic apostrophe that iOS keyboards insert. */
export function toSearchText(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("’", "'");
}
