import { tracksByIdAtom } from "@/lib/library/track-store";
import { swipeRound, toggleRoundPause } from "@/lib/playback/round-controls";
import { editedSettingsAtom } from "@/lib/settings/settings-store";
import { buildTrack } from "@/test/support/builders";
import {
  advancePlayback,
  buildTracks,
  installFakeTimers,
  startTestRound,
  TANGO,
  WALTZ,
} from "@/test/support/playback";

installFakeTimers();

describe("rate and volume", () => {
  it("plays at rate 1 with auto tempo off", async () => {
    const { audio } = await startTestRound({
      tracks: [{ ...WALTZ, bpm: 84 }],
      template: { autoTempo: false },
    });

    expect(audio.getSoundingPlayer()?.rate).toBe(1);
  });

  it("brings another style's track to the tempo of the scheduled dance", async () => {
    const { audio } = await startTestRound({
      tracks: [{ ...WALTZ, bpm: 87 }],
      template: { style: "smooth", danceIds: ["smooth-waltz"] },
    });

    expect(audio.getSoundingPlayer()?.rate).toBeCloseTo(90 / 87);
  });

  it("takes the headroom from all candidates", async () => {
    const { audio } = await startTestRound({
      tracks: [WALTZ, { ...TANGO, measuredLoudnessDb: -20 }],
    });

    expect(audio.getSoundingPlayer()?.volume).toBeCloseTo(0.501, 3);
  });

  it("ignores the measured loudness with the setting off", async () => {
    const { audio } = await startTestRound({
      tracks: [{ ...WALTZ, measuredLoudnessDb: -8 }],
      prepare: ({ store }) =>
        store.set(editedSettingsAtom, { normalizeLoudness: false }),
    });

    expect(audio.getSoundingPlayer()?.volume).toBe(1);
  });
});

describe("skip start", () => {
  it.each([
    { skipStart: true, durationSec: 180, expectedSec: 8 },
    { skipStart: true, durationSec: 38, expectedSec: 8 },
    { skipStart: true, durationSec: 37, expectedSec: 0 },
    { skipStart: false, durationSec: 180, expectedSec: 0 },
  ])(
    "starts a $durationSec s track at $expectedSec s when skipStart is $skipStart",
    async ({ skipStart, durationSec, expectedSec }) => {
      const { audio } = await startTestRound({
        tracks: [{ ...WALTZ, durationSec }],
        template: { skipStart },
      });

      expect(audio.getSoundingPlayer()?.getPositionSec()).toBe(expectedSec);
    },
  );
});

describe("a short track", () => {
  it("chains to another candidate", async () => {
    const { audio } = await startTestRound({
      tracks: buildTracks("waltz", 2, { durationSec: 20 }),
    });
    const firstId = audio.getSoundingTrackId();

    await advancePlayback(21);

    expect([firstId, audio.getSoundingTrackId()].sort()).toEqual([
      "waltz-1",
      "waltz-2",
    ]);
  });

  it("does not chain when under 3 s remain", async () => {
    const { audio, getView } = await startTestRound({
      tracks: buildTracks("waltz", 2, { durationSec: 27.5 }),
    });

    await advancePlayback(28.5);

    expect([audio.getSoundingPlayer(), getView()?.notice]).toEqual([
      null,
      null,
    ]);
  });
});

describe("heats", () => {
  const tracks = buildTracks("waltz", 2);

  async function playTwoHeats(sameTrackForHeats: boolean, isSwiped = false) {
    const { context, audio } = await startTestRound({
      tracks,
      template: { heatCount: 2, sameTrackForHeats },
    });
    if (isSwiped) {
      swipeRound(context);
    }
    await advancePlayback(1);
    const firstId = audio.getSoundingTrackId();
    await advancePlayback(40);
    return new Set([firstId, audio.getSoundingTrackId()]);
  }

  it("play different tracks", async () => {
    expect(await playTwoHeats(false)).toEqual(new Set(["waltz-1", "waltz-2"]));
  });

  it("play different tracks after a swipe to the one loaded ahead", async () => {
    expect(await playTwoHeats(false, true)).toEqual(
      new Set(["waltz-1", "waltz-2"]),
    );
  });

  it("share a track on request", async () => {
    expect((await playTwoHeats(true)).size).toBe(1);
  });

  it("share the track that was swiped in", async () => {
    expect((await playTwoHeats(true, true)).size).toBe(1);
  });
});

describe("break tracks", () => {
  function startWithBreakTracks(overrides = {}, template = {}) {
    const breakTracks = buildTracks("break", 2, overrides);
    return startTestRound({
      tracks: [WALTZ, TANGO, ...breakTracks],
      template: { breakTrackIds: ["break-1", "break-2"], ...template },
    });
  }

  it("play normalized, from the start and at rate 1", async () => {
    const { audio } = await startWithBreakTracks(
      { bpm: 80, measuredLoudnessDb: -8 },
      { skipStart: true },
    );

    await advancePlayback(30);

    const player = audio.getSoundingPlayer();
    expect([player?.getPositionSec(), player?.rate]).toEqual([0, 1]);
    expect(player?.volume).toBeCloseTo(0.501, 3);
  });

  it("are cut at the end of the break without a fade", async () => {
    const { audio } = await startWithBreakTracks();

    await advancePlayback(39.9);
    const finalVolume = audio.getSoundingPlayer()?.volume;
    await advancePlayback(0.1);

    expect([finalVolume, audio.getSoundingTrackId()]).toEqual([1, "tango"]);
  });

  it("start on time, because they are loaded ahead", async () => {
    const { audio } = await startWithBreakTracks();
    audio.loadDelayMs = 2000;

    await advancePlayback(30);

    expect(audio.getSoundingTrackId()).toMatch(/^break-/);
  });

  it("play one per break", async () => {
    const { audio } = await startWithBreakTracks({ durationSec: 2 });

    await advancePlayback(33);

    expect(audio.getSoundingPlayer()).toBeNull();
  });

  it("differ from break to break", async () => {
    const { audio } = await startWithBreakTracks({}, { roundCount: 2 });

    await advancePlayback(31);
    const firstId = audio.getSoundingTrackId();
    await advancePlayback(40);

    expect([firstId, audio.getSoundingTrackId()].sort()).toEqual([
      "break-1",
      "break-2",
    ]);
  });
});

describe("unplayable files", () => {
  // Being the only analyzed track makes it the first choice.
  const broken = buildTrack({ id: "broken" });
  const tracks = [broken, { ...WALTZ, analysisStatus: "pending" as const }];

  it("skips an absent file and marks it missing", async () => {
    const { context, audio } = await startTestRound({
      tracks,
      prepare: ({ services }) => services.fileStore.deleteFile(broken.fileUri),
    });

    expect(audio.getSoundingTrackId()).toBe("waltz");
    expect(context.store.get(tracksByIdAtom).get("broken")?.isMissing).toBe(
      true,
    );
  });

  it("skips a file that fails to load", async () => {
    const { audio } = await startTestRound({
      tracks,
      prepare: async ({ services }) =>
        services.audioSystem.corruptUris.add(
          await services.fileStore.resolveUri(broken.fileUri),
        ),
    });

    expect(audio.getSoundingTrackId()).toBe("waltz");
  });

  it("skips a file whose load times out", async () => {
    const { audio } = await startTestRound({
      tracks,
      prepare: ({ services }) => (services.audioSystem.loadDelayMs = 60_000),
    });
    audio.loadDelayMs = 0;

    await advancePlayback(9);

    expect(audio.getSoundingTrackId()).toBe("waltz");
  });

  it("does not mark a file missing because its load timed out", async () => {
    const { context, audio } = await startTestRound({
      tracks,
      prepare: ({ services }) => (services.audioSystem.loadDelayMs = 60_000),
    });
    audio.loadDelayMs = 0;

    await advancePlayback(9);

    expect(context.store.get(tracksByIdAtom).get("broken")?.isMissing).toBe(
      false,
    );
  });

  it("clears the mark when the file loads again", async () => {
    const { context } = await startTestRound({
      tracks: [{ ...WALTZ, isMissing: true }],
      prepare: ({ services }) =>
        services.fileStore.writeText(WALTZ.fileUri, "audio"),
    });

    expect(context.store.get(tracksByIdAtom).get("waltz")?.isMissing).toBe(
      false,
    );
  });

  it("clears the notice after the dance without music", async () => {
    const { getView } = await startTestRound({ tracks: [TANGO] });

    await advancePlayback(31);

    expect(getView()?.notice).toBeNull();
  });

  it("pauses on an error in mid-play", async () => {
    const { audio, getView } = await startTestRound();

    audio.getSoundingPlayer()?.fail();

    expect(getView()?.pauseReason).toBe("playerError");
  });

  it("resumes at the same position after that error", async () => {
    const { context, audio } = await startTestRound();
    await advancePlayback(12);
    audio.getSoundingPlayer()?.fail();
    await advancePlayback(5);

    toggleRoundPause(context);

    expect(audio.getSoundingPlayer()?.getPositionSec()).toBeCloseTo(12);
  });
});
