/** The props of a sheet that edits one or more tracks. */
export type TrackSheetProps = {
  trackIds: readonly string[];
  /** Called after the edit is stored. */
  onDone(): void;
  onCancel(): void;
};
