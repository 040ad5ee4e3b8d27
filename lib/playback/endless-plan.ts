import type { AppStore } from "@/lib/app-context";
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
  UNRESTRICTED_CRITERIA,
} from "@/lib/rounds/candidates";
import {
  libraryIndexAtom,
  type LibraryIndex,
} from "@/lib/rounds/library-index";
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

/**
 * Returns the tracks of `dance`, those marked missing included. As in a new
 * template, an American dance also plays its International counterpart's.
 */
export function selectEndlessTracks(
  library: LibraryIndex,
  dance: Dance,
): readonly Track[] {
  const includeOtherStyle = isAmericanStyle(dance.style);
  const criteria = { ...UNRESTRICTED_CRITERIA, includeOtherStyle };
  return selectCandidateTracks(library, criteria, dance);
}

function selectDancePool(store: AppStore, danceId: DanceId): EndlessPool {
  const dance = store.get(dancesAtom)[danceId];
  const tracks = selectEndlessTracks(store.get(libraryIndexAtom), dance);
  if (tracks.length === 0) {
    throw new UserFacingError(`No music for ${formatDanceName(danceId)}`);
  }
  return { danceId, tracks };
}

function selectSingleTrackPool(store: AppStore, trackId: string): EndlessPool {
  const track = getExistingTrack(store, trackId);
  return { danceId: track.danceId, tracks: [track] };
}
