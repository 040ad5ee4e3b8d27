/** The key by which albums and genres compare: trimmed and case-folded. */
export function createNameKey(name: string): string {
  return name.trim().normalize("NFC").toLowerCase();
}
