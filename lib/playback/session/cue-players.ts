import type { AppContext } from "@/lib/app-context";
import { computeGainDb, computeVolume } from "@/lib/playback/gain";
import { setTracksMissing } from "@/lib/playback/missing-tracks";
import {
  computeFadeFactor,
  getRate,
} from "@/lib/playback/session/dance-length";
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

/** Keeps one player for each cue of a session's state, and none besides. */
export class CuePlayers {
  private playersByCueId = new Map<number, TrackPlayer>();

  constructor(
    private context: AppContext,
    private dispatch: (action: SessionAction) => void,
  ) {}

  applyState(state: SessionState): void {
    const { cue, preloadedCues } = state;
    const cues = listCues(state);
    for (const [cueId, player] of this.playersByCueId) {
      if (!cues.some(({ id }) => id === cueId)) {
        player.release();
        this.playersByCueId.delete(cueId);
      }
    }
    if (cue) {
      this.ensurePlayer(cue).setOutput(computeOutput(state, cue));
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
        return this.dispatch({ type: "cueFailed", cueId: cue.id });
      case "interrupted":
        return this.dispatch({ type: "pause", reason: "interruption" });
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
