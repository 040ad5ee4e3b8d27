import { atom } from "jotai/vanilla";

import type { AppContext } from "@/lib/app-context";
import type { DanceId, DancesById } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import {
  ensureLibraryLoaded,
  libraryStatusAtom,
} from "@/lib/library/track-store";
import {
  selectDanceTracks,
  type CandidateCriteria,
} from "@/lib/rounds/candidates";
import {
  assessDance,
  createMusicRules,
  type DanceMusic,
} from "@/lib/rounds/dance-music";
import {
  libraryIndexAtom,
  type LibraryIndex,
} from "@/lib/rounds/library-index";
import type { RoundTemplate } from "@/lib/rounds/template";
import { templatesAtom } from "@/lib/rounds/template-store";

export type MusicCriteria = CandidateCriteria & Pick<RoundTemplate, "danceIds">;

/** Returns one entry for each distinct dance of `criteria`, in their order. */
export function assessMusic(
  library: LibraryIndex,
  criteria: MusicCriteria,
  dances: DancesById,
): DanceMusic[] {
  const rules = createMusicRules(library, criteria);
  return Array.from(new Set(criteria.danceIds), (danceId) =>
    assessDance(library, criteria, rules, dances[danceId]),
  );
}

/** Waits for the library, so that a save right after launch is checked too. */
export async function loadDancesWithoutMusic(
  context: AppContext,
  criteria: MusicCriteria,
): Promise<DanceMusic[]> {
  const { store } = context;
  await ensureLibraryLoaded(context);
  return assessMusic(
    store.get(libraryIndexAtom),
    criteria,
    store.get(dancesAtom),
  ).filter(({ trackCount }) => trackCount === 0);
}

/** Cheaper than `assessMusic`, since it stops at a dance's first track. */
export function findDancesWithoutMusic(
  library: LibraryIndex,
  criteria: MusicCriteria,
  dances: DancesById,
): DanceId[] {
  const rules = createMusicRules(library, criteria);
  return [...new Set(criteria.danceIds)].filter(
    (danceId) =>
      !selectDanceTracks(library, criteria, danceId).some((track) =>
        rules.every((rule) => rule.acceptsTrack(track, dances[danceId])),
      ),
  );
}

/** By template id. Empty until the library has loaded. */
export const dancesWithoutMusicAtom = atom(
  (get): ReadonlyMap<string, DanceId[]> => {
    if (get(libraryStatusAtom).state !== "ready") {
      return new Map();
    }
    const library = get(libraryIndexAtom);
    const dances = get(dancesAtom);
    return new Map(
      get(templatesAtom).map((template) => [
        template.id,
        findDancesWithoutMusic(library, template, dances),
      ]),
    );
  },
);
