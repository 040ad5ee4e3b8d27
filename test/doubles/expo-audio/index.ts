/**
 * Replaces the expo-audio module with a simulation of its native code:
 *
 *   jest.mock("expo-audio", () => jest.requireActual("@/test/doubles/expo-audio"));
 *
 * Comments name the file of expo-audio 57 that a behavior comes from. "OS" marks
 * behavior of AVPlayer, ExoPlayer or the system, which that source cannot show.
 */
import { Platform } from "react-native";

import { AndroidPhone } from "./android-phone";
import { IosPhone } from "./ios-phone";
import type { AudioMode, SimulatedPhone } from "./simulated-phone";

let phone: SimulatedPhone;

/** Connects the module to a new phone of the platform under test. */
export function createSimulatedPhone() {
  phone = Platform.OS === "ios" ? new IosPhone() : new AndroidPhone();
  return phone;
}

export function createAudioPlayer(
  source: { uri: string } | number,
  { updateInterval = 500, keepAudioSessionActive = false } = {},
) {
  const uri = typeof source === "number" ? null : source.uri;
  return phone.createPlayer({ uri, updateInterval, keepAudioSessionActive });
}

export async function setAudioModeAsync(mode: AudioMode) {
  phone.audioMode = mode;
}

export async function setIsAudioActiveAsync(isActive: boolean) {
  phone.setAudioActive(isActive);
}
