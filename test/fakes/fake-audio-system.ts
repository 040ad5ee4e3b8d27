import type { AudioSystem } from "@/lib/audio-services";

export class FakeAudioSystem implements AudioSystem {
  isSessionActive = false;

  async activateSession() {
    this.isSessionActive = true;
  }
}
