import {
  extendBreak,
  swipeRound,
  toggleRoundPause,
} from "@/lib/playback/round-controls";
import type { RoundTemplate } from "@/lib/rounds/template";
import { editedSettingsAtom } from "@/lib/settings/settings-store";
import { buildTrack } from "@/test/support/builders";
import {
  advancePlayback,
  installFakeTimers,
  startTestRound,
  TANGO,
  WALTZ,
} from "@/test/support/playback";

installFakeTimers();

describe("signals", () => {
  const danceSignal = { danceWarnSec: 10, breakWarnSec: null };
  const breakSignal = { danceWarnSec: null, breakWarnSec: 5 };

  async function startSignaledRound(template: Partial<RoundTemplate>) {
    const startMs = performance.now();
    const { context, audio } = await startTestRound({ template });
    const getSignalTimesSec = () =>
      audio.playedSignals.map((signal) => (signal.startMs - startMs) / 1000);
    return { context, getSignalTimesSec };
  }

  it("sound once before the end of each dance", async () => {
    const { getSignalTimesSec } = await startSignaledRound({
      signals: danceSignal,
    });

    await advancePlayback(70);

    expect(getSignalTimesSec()).toEqual([20, 60]);
  });

  it("sound before the end of a break", async () => {
    const { getSignalTimesSec } = await startSignaledRound({
      signals: breakSignal,
    });

    await advancePlayback(70);

    expect(getSignalTimesSec()).toEqual([35]);
  });

  it("do not sound again in an extended break", async () => {
    const { context, getSignalTimesSec } = await startSignaledRound({
      signals: breakSignal,
    });
    await advancePlayback(37);

    extendBreak(context);
    await advancePlayback(20);

    expect(getSignalTimesSec()).toEqual([35]);
  });

  it("do not sound while waiting in competition mode", async () => {
    const { getSignalTimesSec } = await startSignaledRound({
      signals: breakSignal,
      competitionMode: true,
    });

    await advancePlayback(60);

    expect(getSignalTimesSec()).toEqual([]);
  });

  it("do not sound in a rest that is shorter than the signal time", async () => {
    const { getSignalTimesSec } = await startSignaledRound({
      signals: breakSignal,
      danceIds: ["standard-waltz"],
      roundCount: 2,
      roundRestSec: 3,
    });

    await advancePlayback(40);

    expect(getSignalTimesSec()).toEqual([]);
  });

  it("use the sound chosen in Settings", async () => {
    const { audio } = await startTestRound({
      template: { signals: danceSignal },
      prepare: ({ store }) =>
        store.set(editedSettingsAtom, { signalSound: "bell" }),
    });

    await advancePlayback(21);

    expect(audio.playedSignals).toMatchObject([{ sound: "bell" }]);
  });
});

describe("announcements", () => {
  async function startAnnouncedRound(
    template: Partial<RoundTemplate> = {},
    breakTrackSec = 180,
  ) {
    const breakTrack = buildTrack({
      id: "break",
      danceId: null,
      durationSec: breakTrackSec,
    });
    const round = await startTestRound({
      tracks: [WALTZ, TANGO, breakTrack],
      template: { announceDances: true, ...template },
    });
    const { speech } = round.context.services;
    const getSpokenTexts = () => speech.speakText.mock.calls.flat();
    return { ...round, speech, getSpokenTexts };
  }

  it("name the dance in the lead-in and in each break", async () => {
    const { getSpokenTexts } = await startAnnouncedRound({ leadInSec: 4 });

    await advancePlayback(74);

    expect(getSpokenTexts()).toEqual(["Waltz.", "Tango."]);
  });

  it("name the heat, and the round at its start", async () => {
    const { getSpokenTexts } = await startAnnouncedRound({
      danceIds: ["standard-waltz"],
      heatCount: 2,
      roundCount: 2,
    });

    await advancePlayback(71);

    expect(getSpokenTexts()).toEqual([
      "Heat two. Waltz.",
      "Round two. Heat one. Waltz.",
    ]);
  });

  it.each([{ breakLengthSec: 3 }, { announceDances: false }])(
    "are left out with %j",
    async (template) => {
      const { getSpokenTexts } = await startAnnouncedRound(template);

      await advancePlayback(45);

      expect(getSpokenTexts()).toEqual([]);
    },
  );

  it.each([
    ["the dance starts", swipeRound],
    ["the round is paused", toggleRoundPause],
  ])("stop when %s", async (_, applyControl) => {
    const { context, speech } = await startAnnouncedRound();
    await advancePlayback(31);

    applyControl(context);

    expect(speech.stopSpeech).toHaveBeenCalledTimes(1);
  });

  it("wait for the end of a break track", async () => {
    const { getSpokenTexts } = await startAnnouncedRound(
      { breakTrackIds: ["break"] },
      3,
    );

    await advancePlayback(32.5);
    const earlyTexts = getSpokenTexts();
    await advancePlayback(1);

    expect([earlyTexts, getSpokenTexts()]).toEqual([[], ["Tango."]]);
  });

  it("cut a long break track 4 s before the dance", async () => {
    const { audio, getSpokenTexts } = await startAnnouncedRound({
      breakTrackIds: ["break"],
    });

    await advancePlayback(36);

    expect([getSpokenTexts(), audio.getSoundingPlayer()]).toEqual([
      ["Tango."],
      null,
    ]);
  });
});
