import { encodeRecoveryCode, normalizeRecoveryCode } from "../../src/domain/recoveryCode";

it("encodes one character per byte in groups of four", () => {
  const bytes = Uint8Array.of(0, 1, 9, 10, 17, 18, 20, 22, 27, 31, 32, 255);

  expect(encodeRecoveryCode(bytes)).toBe("019A-HJMP-VZ0Z");
});

it.each(["019A-HJMP-VZ0Z", " 019a hjmp vz0z ", "019A–HJMP—VZ0Z", "Ol9A-HJMP-VZoZ", "0I9AHJMPVZ0Z"])(
  "normalizes %j",
  (typedCode) => {
    expect(normalizeRecoveryCode(typedCode)).toBe("019AHJMPVZ0Z");
  },
);
