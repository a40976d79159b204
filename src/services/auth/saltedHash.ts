import type { CryptoProvider } from "../../adapters/CryptoProvider";

export interface SaltedHash {
  hash: string;
  salt: string;
}

const SALT_BYTE_COUNT = 16;

export async function createSaltedHash(crypto: CryptoProvider, secret: string): Promise<SaltedHash> {
  const saltBytes = crypto.getRandomBytes(SALT_BYTE_COUNT);
  const salt = Array.from(saltBytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  return { salt, hash: await crypto.computeSha256(salt + secret) };
}

export async function matchesSaltedHash(
  crypto: CryptoProvider,
  secret: string,
  expected: SaltedHash,
): Promise<boolean> {
  return (await crypto.computeSha256(expected.salt + secret)) === expected.hash;
}
