export type PauseReason =
  | "user"
  | "stopConfirmation"
  /** A call, another app, a lost output or the lock screen's pause button. */
  | "interruption"
  | "playerError"
  /** The system suspended the app. */
  | "suspension";

/**
 * "noMusic" lasts while a dance has no playable track. "onlyTrack" lasts a few
 * seconds after a swipe that found no other track.
 */
export type PlaybackNotice = "noMusic" | "onlyTrack";
