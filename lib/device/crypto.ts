import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from "expo-crypto";

import type { CryptoProvider } from "@/lib/services";

export const deviceCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  // Unlike getRandomBytes, this never falls back to Math.random.
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
