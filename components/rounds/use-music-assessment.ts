import { useAtomValue } from "jotai";
import { useMemo } from "react";

import { dancesAtom } from "@/lib/dances/dance-store";
import { libraryStatusAtom } from "@/lib/library/track-store";
import { libraryIndexAtom } from "@/lib/rounds/library-index";
import type { DanceMusic } from "@/lib/rounds/dance-music";
import {
  assessMusic,
  type MusicCriteria,
} from "@/lib/rounds/music-availability";

/** Returns the live track counts, or `null` until the library has loaded. */
export function useMusicAssessment(
  criteria: MusicCriteria,
): DanceMusic[] | null {
  const isLoaded = useAtomValue(libraryStatusAtom).state === "ready";
  const library = useAtomValue(libraryIndexAtom);
  const dances = useAtomValue(dancesAtom);
  return useMemo(
    () => (isLoaded ? assessMusic(library, criteria, dances) : null),
    [isLoaded, library, criteria, dances],
  );
}
