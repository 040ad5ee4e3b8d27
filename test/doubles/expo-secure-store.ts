/** A double of expo-secure-store 57. */
export const fakeKeychain = {
  values: new Map<string, string>(),
  isLocked: false,
};

function accessValues(key: string) {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error("Invalid key provided to SecureStore.");
  }
  if (fakeKeychain.isLocked) {
    throw new Error("User interaction is not allowed.");
  }
  return fakeKeychain.values;
}

export async function getItemAsync(key: string) {
  return accessValues(key).get(key) ?? null;
}

export async function setItemAsync(key: string, value: string) {
  accessValues(key).set(key, value);
}

export async function deleteItemAsync(key: string) {
  accessValues(key).delete(key);
}
