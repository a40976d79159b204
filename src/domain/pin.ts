import { ServiceError } from "./ServiceError";

export interface PinLengthRange {
  minLength: number;
  maxLength: number;
}

export const PARENT_PIN_LENGTH: PinLengthRange = { minLength: 4, maxLength: 6 };
export const CHILD_PIN_LENGTH: PinLengthRange = { minLength: 4, maxLength: 4 };

export function validatePin(pin: string, { minLength, maxLength }: PinLengthRange): string {
  if (!/^\d+$/.test(pin) || pin.length < minLength || pin.length > maxLength) {
    throw new ServiceError("invalid_pin", `pin must have ${minLength} to ${maxLength} digits`);
  }
  return pin;
}
