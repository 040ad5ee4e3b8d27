import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import {
  lockPlatformAsync,
  OrientationLock,
  supportsOrientationLockAsync,
} from "expo-screen-orientation";
import { AppState, Platform } from "react-native";

import type { Display } from "@/lib/services";

/** ActivityInfo.SCREEN_ORIENTATION_FULL_USER: all four, unless auto-rotate is off. */
const ANDROID_FULL_USER_ORIENTATION = 13;

/**
 * iOS takes its orientations from Info.plist and needs no call;
 * `lockAsync(OrientationLock.ALL)` would reject on devices with Face ID.
 */
export async function allowAllOrientations(): Promise<void> {
  if (Platform.OS === "android") {
    await requestFullUserOrientation();
    // The request belongs to one activity, and the process can outlive that.
    AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        void requestFullUserOrientation();
      }
    });
  }
}

function requestFullUserOrientation(): Promise<void> {
  return lockPlatformAsync({
    screenOrientationConstantAndroid: ANDROID_FULL_USER_ORIENTATION,
  });
}

export const deviceDisplay: Display = {
  setKeepAwake(isEnabled, reason = "playback") {
    void (isEnabled
      ? activateKeepAwakeAsync(reason)
      : deactivateKeepAwake(reason));
  },
  // The library answers false for every device without a Home button, but an
  // iPad rotates all the same.
  canRotateUpsideDown: async () =>
    (Platform.OS === "ios" && Platform.isPad) ||
    supportsOrientationLockAsync(OrientationLock.PORTRAIT_DOWN),
};
