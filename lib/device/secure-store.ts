import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

import type { SecureStore } from "@/lib/services";

/** A key may hold only letters, digits, ".", "-" and "_". */
export const deviceSecureStore: SecureStore = {
  readValue: (key) => getItemAsync(key),
  writeValue: (key, value) => setItemAsync(key, value),
  deleteValue: (key) => deleteItemAsync(key),
};
