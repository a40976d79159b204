export const RECOVERY_CODE_LENGTH = 12;

// Crockford's base 32 has no I, L, O or U. Its length divides 256, so each character is equally likely.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

/** One character per byte, in groups of four: `7K2M-9QXD-4TBH`. */
export function encodeRecoveryCode(randomBytes: Uint8Array): string {
  const characters = Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length));
  return characters.join("").replace(/(.{4})(?=.)/g, "$1-");
}

/** Ignores case and separators, and reads handwritten look-alike letters as their digits. */
export function normalizeRecoveryCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}
