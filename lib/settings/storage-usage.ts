import { atom } from "jotai/vanilla";

import { tracksAtom } from "@/lib/library/track-store";

/** The music files in the app's storage. A missing track has no file. */
export const musicStorageAtom = atom((get) => {
  const storedTracks = get(tracksAtom).filter(({ isMissing }) => !isMissing);
  return {
    trackCount: storedTracks.length,
    byteCount: storedTracks.reduce((sum, track) => sum + track.sizeBytes, 0),
  };
});
