import { z } from "zod";

import type { CryptoProvider } from "@/lib/services";

export const MAX_CODE_LENGTH = 12;

/** A string, because "0042" and "42" are different codes. */
export const CODE_PATTERN = new RegExp(`^\\d{1,${MAX_CODE_LENGTH}}$`);

export const RECOVERY_CODE_LENGTH = 12;

// Crockford's Base32, which omits I, L, O and U. Its 32 symbols divide 256, so
// a random byte selects one without bias.
const RECOVERY_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

export const saltedHashSchema = z.object({
  salt: z.string(),
  hash: z.string(),
});

export type SaltedHash = z.infer<typeof saltedHashSchema>;

export async function hashSecret(
  crypto: CryptoProvider,
  secret: string,
  salt = crypto.createUuid(),
): Promise<SaltedHash> {
  return { salt, hash: await crypto.computeSha256(`${salt}:${secret}`) };
}

export async function verifySecret(
  crypto: CryptoProvider,
  secret: string,
  expected: SaltedHash,
): Promise<boolean> {
  const { hash } = await hashSecret(crypto, secret, expected.salt);
  return hash === expected.hash;
}

/** Returns 60 random bits, formatted as "7K2M-Q9XD-41BZ". */
export function createRecoveryCode(crypto: CryptoProvider): string {
  const symbols = Array.from(
    crypto.createRandomBytes(RECOVERY_CODE_LENGTH),
    (byte) => RECOVERY_ALPHABET[byte % RECOVERY_ALPHABET.length],
  );
  return symbols.join("").replace(/(.{4})(?=.)/g, "$1-");
}

/** Drops case and separators, and reads O as 0, and I and L as 1. */
export function normalizeRecoveryCode(text: string): string {
  return text
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}
