import { deviceSecureStore } from "@/lib/device/secure-store";
import { fakeKeychain } from "@/test/doubles/expo-secure-store";

jest.mock("expo-secure-store", () =>
  jest.requireActual("@/test/doubles/expo-secure-store"),
);

beforeEach(async () => {
  fakeKeychain.isLocked = false;
  await deviceSecureStore.writeValue("lock", "record");
});

it("reads the value that it wrote", async () => {
  expect(await deviceSecureStore.readValue("lock")).toBe("record");
});

it("reads a deleted value as null", async () => {
  await deviceSecureStore.deleteValue("lock");

  expect(await deviceSecureStore.readValue("lock")).toBeNull();
});

it("rejects, and does not answer null, when the store is unreadable", async () => {
  fakeKeychain.isLocked = true;

  await expect(deviceSecureStore.readValue("lock")).rejects.toThrow(
    "not allowed",
  );
});
