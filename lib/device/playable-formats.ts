import { Platform } from "react-native";

import type { AudioFormat } from "@/lib/services";

const COMMON_FORMATS: AudioFormat[] = ["mp3", "m4a", "aac", "wav", "flac"];
const OGG_FORMATS: AudioFormat[] = ["ogg", "opus"];

/** Only some Android devices have an ALAC decoder, so it counts as absent. */
const APPLE_FORMATS: AudioFormat[] = ["alac", "aiff"];

const FIRST_IOS_WITH_OGG = { major: 18, minor: 4 };

function supportsOgg(iosVersion: string): boolean {
  const [major = 0, minor = 0] = iosVersion.split(".").map(Number);
  return major === FIRST_IOS_WITH_OGG.major
    ? minor >= FIRST_IOS_WITH_OGG.minor
    : major > FIRST_IOS_WITH_OGG.major;
}

export function getPlayableFormats(): AudioFormat[] {
  if (Platform.OS !== "ios") {
    return [...COMMON_FORMATS, ...OGG_FORMATS];
  }
  return [
    ...COMMON_FORMATS,
    ...APPLE_FORMATS,
    ...(supportsOgg(Platform.Version) ? OGG_FORMATS : []),
  ];
}
