import { createHash, randomBytes, randomUUID } from "node:crypto";

import type { CryptoProvider } from "@/lib/services";

export const nodeCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  createRandomBytes: (byteCount) => randomBytes(byteCount),
  computeSha256: async (text) =>
    createHash("sha256").update(text).digest("hex"),
};
