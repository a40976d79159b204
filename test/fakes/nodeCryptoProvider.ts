import { createHash, getRandomValues, randomUUID } from "node:crypto";
import type { CryptoProvider } from "../../src/adapters/CryptoProvider";

export const nodeCryptoProvider: CryptoProvider = {
  createUuid: () => randomUUID(),
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async (text) => createHash("sha256").update(text).digest("hex"),
};
