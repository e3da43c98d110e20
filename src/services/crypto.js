import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

export const crypto = {
  createId: randomUUID,
  /** Takes and returns a `Uint8Array`. */
  digestSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
