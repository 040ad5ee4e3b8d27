import { speak, stop } from "expo-speech";

import type { SpeechSynthesizer } from "@/lib/services";

export const deviceSpeech: SpeechSynthesizer = {
  // Announcements are in English. Android cannot parse a tag with a region.
  speakText: (text) => speak(text, { language: "en" }),
  stopSpeech: () => void stop(),
};
