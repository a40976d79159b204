export interface CryptoProvider {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
  /** Resolves to the hexadecimal digest. */
  computeSha256(text: string): Promise<string>;
}
