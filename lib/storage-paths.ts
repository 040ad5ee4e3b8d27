/** Holds the app's copy of each track, named `<uuid>.<extension>`. */
export const MUSIC_DIRECTORY = "music";

/** Holds files in transit (imports, exports). Deleted at every launch. */
export const TEMPORARY_DIRECTORY = "temporary";
