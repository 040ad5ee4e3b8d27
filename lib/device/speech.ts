import { speak, stop } from "expo-speech";

import type { SpeechSynthesizer } from "@/lib/services";

export const deviceSpeech: SpeechSynthesizer = {
  // Announcements are in English, whatever the language of the device.
  speakText: (text) => speak(text, { language: "en" }),
  stopSpeech: () => void stop(),
};
