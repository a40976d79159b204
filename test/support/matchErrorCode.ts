import type { ErrorCode } from "../../src/domain/ServiceError";

/** The argument of `toThrow` or `rejects.toThrow` that matches a `ServiceError` with `code`. */
export function matchErrorCode(code: ErrorCode): Error {
  return expect.objectContaining({ name: "ServiceError", code });
}
