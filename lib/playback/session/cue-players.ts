import type { AppContext } from "@/lib/app-context";
import { showError } from "@/lib/messages";
import { computeGainDb, computeVolume } from "@/lib/playback/gain";
import {
  findAbsentTrackIds,
  setTracksMissing,
} from "@/lib/playback/missing-tracks";
import {
  computeFadeFactor,
  getRate,
} from "@/lib/playback/session/dance-length";
import type { SessionPlan } from "@/lib/playback/session/plan";
import {
  isPlaying,
  listCues,
  type Cue,
  type SessionAction,
  type SessionState,
} from "@/lib/playback/session/state";
import {
  TrackPlayer,
  type PlayerOutput,
  type TrackPlayerEvent,
} from "@/lib/playback/track-player";

/**
 * After this many failures of tracks that are not marked missing, all files of
 * the plan are checked at once. One attempt per absent file takes quadratic time.
 */
const FAILURE_COUNT_FOR_FILE_CHECK = 5;

/** Keeps one player for each cue of a session's state, and releases the others. */
export class CuePlayers {
  private playersByCueId = new Map<number, TrackPlayer>();
  private newFailureCount = 0;

  constructor(
    private context: AppContext,
    private plan: SessionPlan,
    private dispatch: (action: SessionAction) => void,
  ) {}

  applyState(state: SessionState): void {
    const { cue, preloadedCues } = state;
    // First, because a release blocks on the native player and delays the sound.
    if (cue) {
      this.ensurePlayer(cue).setOutput(computeOutput(state, cue));
    }
    const cues = listCues(state);
    for (const [cueId, player] of this.playersByCueId) {
      if (!cues.some(({ id }) => id === cueId)) {
        player.release();
        this.playersByCueId.delete(cueId);
      }
    }
    preloadedCues.forEach((preloadedCue) => this.ensurePlayer(preloadedCue));
  }

  /** Starts the load when `cue` has no player yet. */
  private ensurePlayer(cue: Cue): TrackPlayer {
    const player =
      this.playersByCueId.get(cue.id) ??
      new TrackPlayer(this.context.services, {
        source: { kind: "file", path: cue.track.fileUri },
        startSec: cue.positionSec,
        onEvent: (event) => this.handleEvent(cue, event),
      });
    this.playersByCueId.set(cue.id, player);
    return player;
  }

  private handleEvent(cue: Cue, event: TrackPlayerEvent): void {
    switch (event) {
      case "ready":
        this.dispatch({ type: "cueLoaded", cueId: cue.id });
        return setTracksMissing(this.context, [cue.track.id], false);
      case "finished":
        return this.dispatch({ type: "cueFinished", cueId: cue.id });
      case "failed":
        return this.handleFailure(cue);
      case "interrupted":
        return this.dispatch({ type: "pause", reason: "interruption" });
    }
  }

  private handleFailure({ id, track }: Cue): void {
    this.dispatch({ type: "cueFailed", cueId: id });
    if (track.isMissing) {
      return;
    }
    this.newFailureCount++;
    if (this.newFailureCount === FAILURE_COUNT_FOR_FILE_CHECK) {
      const tracks = Object.values(this.plan.tracksByPoolId).flat();
      findAbsentTrackIds(this.context, tracks)
        .then((trackIds) => this.dispatch({ type: "tracksFailed", trackIds }))
        .catch((error: unknown) => showError(this.context.store, error));
    }
  }
}

function computeOutput(state: SessionState, cue: Cue): PlayerOutput {
  const { normalizeLoudness, headroomDb } = state.plan;
  const gainDb = computeGainDb(cue.track, normalizeLoudness);
  return {
    isPlaying: isPlaying(state) && cue.isLoaded,
    volume: computeVolume(gainDb, headroomDb) * computeFadeFactor(state, cue),
    rate: getRate(state),
  };
}
