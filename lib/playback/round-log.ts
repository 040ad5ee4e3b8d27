import type { AppContext } from "@/lib/app-context";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { describeError } from "@/lib/errors";
import type { LogEntry, LogItem } from "@/lib/log/log-entry";
import { writeLogEntries } from "@/lib/log/log-store";
import { roundToDecimals } from "@/lib/math";
import { haveEqualFields } from "@/lib/playback/publish";
import { publishRecentTracks } from "@/lib/playback/recent-tracks";
import { getScheduledPhase, type Round } from "@/lib/playback/round-plan";
import {
  listPlays,
  type SessionState,
  type TrackPlay,
} from "@/lib/playback/session/state";

/** The most playing time that the log loses when the app is killed. */
const CHECKPOINT_INTERVAL_MS = 15_000;

/** Keeps a round's log entry up to date while the round runs. */
export class RoundLog {
  private entryId: string;
  private startedAtEpochMs: number;
  private checkpoint: object | null = null;
  private latestWrite: Promise<string | null> = Promise.resolve(null);

  constructor(
    private context: AppContext,
    private round: Round,
  ) {
    this.entryId = context.services.crypto.createUuid();
    this.startedAtEpochMs = context.services.clock.getEpochMs();
  }

  /** Writes in the background at each track, pause, checkpoint and the end. */
  recordState(state: SessionState): void {
    const { status, pauseReason, closedPlays, openPlay } = state;
    const checkpoint = {
      status,
      pauseReason,
      closedPlays,
      intervalIndex:
        openPlay && Math.floor(openPlay.playedMs / CHECKPOINT_INTERVAL_MS),
    };
    if (!haveEqualFields(this.checkpoint, checkpoint)) {
      this.checkpoint = checkpoint;
      const entry = this.createEntry(state);
      publishRecentTracks(this.context.store, entry.items);
      this.latestWrite = this.writeEntry(entry);
    }
  }

  /**
   * Resolves with text for the user if the latest write failed. Earlier
   * failures lose nothing, since each write holds the whole entry.
   */
  waitForErrorMessage(): Promise<string | null> {
    return this.latestWrite;
  }

  private async writeEntry(entry: LogEntry): Promise<string | null> {
    const { database, store } = this.context;
    try {
      await database.runTransaction((transaction) =>
        writeLogEntries(store, transaction, [entry]),
      );
      return null;
    } catch (error) {
      return `This round couldn't be saved to the log. ${describeError(error)}`;
    }
  }

  private createEntry(state: SessionState): LogEntry {
    // The monotonic clock gives the end, since the wall clock can be changed.
    const durationMs = state.nowMs - state.startedAtMs;
    return {
      id: this.entryId,
      templateName: this.round.template.name,
      startedAt: new Date(this.startedAtEpochMs).toISOString(),
      endedAt: new Date(this.startedAtEpochMs + durationMs).toISOString(),
      status: state.status === "completed" ? "completed" : "aborted",
      items: createLogItems(this.round, state),
    };
  }
}

export function createLogItems(round: Round, state: SessionState): LogItem[] {
  return listPlays(state).map((play) => createLogItem(round, play));
}

function createLogItem(
  round: Round,
  { phaseIndex, track, playedMs, outcome }: TrackPlay,
): LogItem {
  const { dance } = getScheduledPhase(round, phaseIndex);
  return {
    roundIndex: dance.roundIndex,
    danceIndex: dance.danceIndex,
    heatIndex: dance.heatIndex,
    danceId: dance.danceId,
    danceName: DEFAULT_DANCES[dance.danceId].name,
    trackId: track?.id ?? null,
    trackTitle: track?.title ?? "",
    playedSec: roundToDecimals(playedMs / 1000, 1),
    outcome,
  };
}
