/** The interface to audio output. See `lib/services.ts`. */
export type AudioSystem = {
  /** Takes the audio focus. Call it before each playback session. */
  activateSession(): Promise<void>;
};
