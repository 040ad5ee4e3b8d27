import { readLatestLogEntry } from "@/lib/log/log-store";
import { messageAtom } from "@/lib/messages";
import { roundSummaryAtom } from "@/lib/playback/round-atoms";
import {
  startRound,
  stopRound,
  swipeRound,
  toggleRoundPause,
} from "@/lib/playback/round-controls";
import {
  advancePlayback,
  buildTracks,
  installFakeTimers,
  startTestRound,
  WALTZ,
} from "@/test/support/playback";
import { relaunchContext, type TestContext } from "@/test/support/test-context";

installFakeTimers();

function rejectLogWrites({ services }: TestContext) {
  services.sqliteConnection.exec(`
    create trigger reject_log before insert on log_entries
    begin select raise(abort, 'database or disk is full'); end`);
}

it("logs a completed round with each dance and track", async () => {
  const { context } = await startTestRound();

  await advancePlayback(70);

  expect(await readLatestLogEntry(context)).toMatchObject({
    templateName: "Test final",
    status: "completed",
    items: [
      {
        danceName: "Waltz",
        trackTitle: "waltz",
        playedSec: 30,
        outcome: "played",
      },
      {
        danceName: "Tango",
        trackTitle: "tango",
        playedSec: 30,
        outcome: "played",
      },
    ],
  });
});

it("logs the round, dance and heat of each item", async () => {
  const { context } = await startTestRound({
    template: {
      danceIds: ["standard-waltz"],
      roundCount: 2,
      heatCount: 2,
      breakLengthSec: 0,
    },
  });

  await advancePlayback(120);

  const entry = await readLatestLogEntry(context);
  expect(
    entry?.items.map((item) => [
      item.roundIndex,
      item.danceIndex,
      item.heatIndex,
    ]),
  ).toEqual([
    [0, 0, 0],
    [0, 0, 1],
    [1, 0, 0],
    [1, 0, 1],
  ]);
});

it("logs a stopped round as aborted, without the paused time", async () => {
  const { context } = await startTestRound();
  await advancePlayback(12);
  toggleRoundPause(context);
  await advancePlayback(8);

  stopRound(context);

  expect(await readLatestLogEntry(context)).toMatchObject({
    status: "aborted",
    items: [{ playedSec: 12 }],
  });
});

it("logs a swiped track as skipped", async () => {
  const { context } = await startTestRound({ tracks: buildTracks("waltz", 2) });
  await advancePlayback(4);

  swipeRound(context);
  await advancePlayback(27);

  expect((await readLatestLogEntry(context))?.items).toMatchObject([
    { outcome: "skipped", playedSec: 4 },
    { outcome: "played", playedSec: 26 },
  ]);
});

it("logs a dance without music", async () => {
  const { context } = await startTestRound({ tracks: [WALTZ] });

  await advancePlayback(70);

  expect((await readLatestLogEntry(context))?.items[1]).toMatchObject({
    danceName: "Tango",
    trackId: null,
    outcome: "noMusic",
  });
});

it("writes the entry at the start", async () => {
  const { context } = await startTestRound({ template: { leadInSec: 10 } });

  expect(await readLatestLogEntry(context)).toMatchObject({
    startedAt: new Date().toISOString(),
    items: [],
  });
});

it("leaves an aborted entry with what was played when the app is killed", async () => {
  const { context } = await startTestRound();
  await advancePlayback(57);

  jest.clearAllTimers();

  expect(
    await readLatestLogEntry(await relaunchContext(context)),
  ).toMatchObject({
    status: "aborted",
    items: [
      { trackId: "waltz", playedSec: 30 },
      { trackId: "tango", playedSec: 15 },
    ],
  });
});

it.each([3_600_000, -3_600_000])(
  "logs the true duration when the wall clock changes by %d ms",
  async (offsetMs) => {
    const expectedEndedAt = new Date(Date.now() + 70_000).toISOString();
    const { context } = await startTestRound();

    jest.setSystemTime(Date.now() + offsetMs);
    await advancePlayback(70);

    expect((await readLatestLogEntry(context))?.endedAt).toBe(expectedEndedAt);
  },
);

it("prefers tracks that the previous entry lacks", async () => {
  const { context, audio, template } = await startTestRound({
    tracks: buildTracks("waltz", 2),
  });
  const trackIds = [audio.getSoundingTrackId()];

  for (let roundIndex = 0; roundIndex < 7; roundIndex++) {
    await advancePlayback(1);
    stopRound(context);
    await startRound(context, template.id);
    await advancePlayback(0);
    trackIds.push(audio.getSoundingTrackId());
  }

  expect(trackIds.filter((id, index) => id === trackIds[index - 1])).toEqual(
    [],
  );
});

describe("when the log cannot be written", () => {
  it("continues and reports the cause in the summary", async () => {
    const { context } = await startTestRound({ prepare: rejectLogWrites });

    await advancePlayback(70);

    expect(context.store.get(roundSummaryAtom)).toMatchObject({
      dancedSec: 60,
      logErrorMessage: expect.stringContaining("out of storage"),
    });
  });

  it("reports the cause of a stopped round in the message bar", async () => {
    const { context } = await startTestRound({ prepare: rejectLogWrites });

    stopRound(context);
    await advancePlayback(0);

    expect(context.store.get(messageAtom)?.text).toContain(
      "couldn't be saved to the log",
    );
  });
});
