import { atom, type Atom } from "jotai/vanilla";
import { selectAtom } from "jotai/vanilla/utils";

import type { AppStore } from "@/lib/app-context";
import { haveSameItems } from "@/lib/arrays";
import {
  formatDanceName,
  isAmericanStyle,
  type Dance,
  type DanceId,
} from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { UserFacingError } from "@/lib/errors";
import type { Track } from "@/lib/library/track";
import { getExistingTrack } from "@/lib/library/track-store";
import type { EndlessSelection } from "@/lib/playback/endless-atoms";
import {
  createSessionPlan,
  type SessionPlan,
} from "@/lib/playback/session/plan";
import {
  selectCandidateTracks,
  selectDanceTracks,
  UNRESTRICTED_CRITERIA,
  type CandidateCriteria,
} from "@/lib/rounds/candidates";
import { libraryIndexAtom } from "@/lib/rounds/library-index";
import { settingsAtom } from "@/lib/settings/settings-store";

const POOL_ID = "endless";

type EndlessPool = { danceId: DanceId | null; tracks: readonly Track[] };

/** An Endless session is one dance without a countdown. */
export function createEndlessPlan(
  store: AppStore,
  selection: EndlessSelection,
): SessionPlan {
  const { danceId, tracks } =
    selection.kind === "dance"
      ? selectDancePool(store, selection.danceId)
      : selectSingleTrackPool(store, selection.trackId);
  return createSessionPlan({
    phases: [
      {
        kind: "dance",
        durationSec: Infinity,
        lengthMode: selection.kind === "dance" ? "fixed" : "singleTrack",
        danceId,
        poolId: POOL_ID,
        repeatsTrack: false,
        signalSec: null,
        announcement: null,
      },
    ],
    tracksByPoolId: { [POOL_ID]: tracks },
    recentTrackIds: new Set(),
    dances: store.get(dancesAtom),
    autoTempo: selection.autoTempo,
    skipStart: false,
    normalizeLoudness: store.get(settingsAtom).normalizeLoudness,
  });
}

/** As in a new template, an American dance also plays its counterpart's tracks. */
function createEndlessCriteria({ style }: Dance): CandidateCriteria {
  return {
    ...UNRESTRICTED_CRITERIA,
    includeOtherStyle: isAmericanStyle(style),
  };
}

/**
 * Returns an atom of the number of tracks that can play for `dance`. It counts
 * again only when a track of that dance changes.
 */
export function createEndlessCountAtom(dance: Dance): Atom<number> {
  const criteria = createEndlessCriteria(dance);
  const libraryAtom = selectAtom(
    libraryIndexAtom,
    (library) => library,
    (first, second) =>
      haveSameItems(
        selectDanceTracks(first, criteria, dance.id),
        selectDanceTracks(second, criteria, dance.id),
      ),
  );
  return atom(
    (get) =>
      selectCandidateTracks(get(libraryAtom), criteria, dance).filter(
        (track) => !track.isMissing,
      ).length,
  );
}

function selectDancePool(store: AppStore, danceId: DanceId): EndlessPool {
  const dance = store.get(dancesAtom)[danceId];
  const tracks = selectCandidateTracks(
    store.get(libraryIndexAtom),
    createEndlessCriteria(dance),
    dance,
  );
  if (tracks.length === 0) {
    throw new UserFacingError(`No music for ${formatDanceName(danceId)}`);
  }
  return { danceId, tracks };
}

function selectSingleTrackPool(store: AppStore, trackId: string): EndlessPool {
  const track = getExistingTrack(store, trackId);
  return { danceId: track.danceId, tracks: [track] };
}
