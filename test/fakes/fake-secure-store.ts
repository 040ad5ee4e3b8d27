import type { SecureStore } from "@/lib/services";

export class FakeSecureStore implements SecureStore {
  values = new Map<string, string>();
  /** When false, every call rejects, like the keychain of a locked iPhone. */
  isAccessible = true;

  async readValue(key: string) {
    this.assertAccessible();
    return this.values.get(key) ?? null;
  }

  async writeValue(key: string, value: string) {
    this.assertAccessible();
    this.values.set(key, value);
  }

  async deleteValue(key: string) {
    this.assertAccessible();
    this.values.delete(key);
  }

  private assertAccessible() {
    if (!this.isAccessible) {
      throw new Error("User interaction is not allowed.");
    }
  }
}
