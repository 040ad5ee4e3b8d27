import { speak, stop } from "expo-speech";

import { deviceSpeech } from "@/lib/device/speech";

jest.mock("expo-speech", () => ({ speak: jest.fn(), stop: jest.fn() }));

it("speaks with an English voice", () => {
  deviceSpeech.speakText("Heat two. Rumba.");

  expect(speak).toHaveBeenCalledWith("Heat two. Rumba.", { language: "en" });
});

it("stops the queued speech", () => {
  deviceSpeech.stopSpeech();

  expect(stop).toHaveBeenCalled();
});
