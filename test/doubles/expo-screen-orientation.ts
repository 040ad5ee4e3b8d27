/** A double of expo-screen-orientation 57. */
import { Platform } from "react-native";

export const OrientationLock = { ALL: 1, PORTRAIT_DOWN: 4 };

export const fakeScreen = {
  hasFaceId: false,
  requestedOrientation: null as number | null,
};

export async function supportsOrientationLockAsync(lock: number) {
  const includesUpsideDown = Object.values(OrientationLock).includes(lock);
  return !(Platform.OS === "ios" && fakeScreen.hasFaceId && includesUpsideDown);
}

export async function lockAsync(lock: number) {
  if (!(await supportsOrientationLockAsync(lock))) {
    throw new Error("This device does not support the orientation lock.");
  }
}

export async function lockPlatformAsync(options: {
  screenOrientationConstantAndroid: number;
}) {
  if (Platform.OS !== "android") {
    throw new TypeError("lockPlatformAsync cannot be called without options");
  }
  fakeScreen.requestedOrientation = options.screenOrientationConstantAndroid;
}
