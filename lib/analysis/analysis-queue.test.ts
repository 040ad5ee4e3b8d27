import {
  analysisProgressAtom,
  analyzePendingTracks,
  startAnalysisQueue,
} from "@/lib/analysis/analysis-queue";
import type { Track } from "@/lib/library/track";
import { tracksByIdAtom, updateTracks } from "@/lib/library/track-store";
import { STORAGE_FULL_MESSAGE } from "@/lib/errors";
import { messageAtom } from "@/lib/messages";
import { isAudioPlayingAtom } from "@/lib/playback/audio-ownership";
import { FAKE_LOUDNESS_DB } from "@/test/fakes/fake-services";
import { buildTrack } from "@/test/support/builders";
import { generateRhythm } from "@/test/support/rhythm-patterns";
import {
  buildAudio,
  concatenateSamples,
  generateSilence,
} from "@/test/support/signals";
import {
  createTestContext,
  relaunchContext,
  type TestContext,
} from "@/test/support/test-context";

const TANGO_BPM = 130;
const TANGO_AUDIO = buildAudio(
  concatenateSamples(
    generateSilence(0.5),
    generateRhythm({ code: "T", bpm: TANGO_BPM, durationSec: 12 }),
  ),
);

/** Stores pending Tangos, named "a", "b" and so on. */
async function createQueueContext(...overridesList: Partial<Track>[]) {
  const tracks = overridesList.map((overrides, index) =>
    buildTrack({
      id: "abcd"[index],
      danceId: "standard-tango",
      analysisStatus: "pending",
      measuredLoudnessDb: null,
      ...overrides,
    }),
  );
  const context = await createTestContext({ tracks });
  context.services.audioDecoder.decodeAudio.mockResolvedValue(TANGO_AUDIO);
  return context;
}

function getTrack({ store }: TestContext, trackId = "a") {
  return store.get(tracksByIdAtom).get(trackId);
}

function editTrack(context: TestContext, fields: Partial<Track>) {
  return updateTracks(context, ["a"], (track) => ({ ...track, ...fields }));
}

function getDecodedIds({ services }: TestContext) {
  const { calls } = services.audioDecoder.decodeAudio.mock;
  return calls.map(([uri]) => uri.match(/(\w+)\.mp3$/)[1]);
}

function runDuringNextDecode(context: TestContext, action: () => unknown) {
  context.services.audioDecoder.decodeAudio.mockImplementationOnce(async () => {
    await action();
    return TANGO_AUDIO;
  });
}

/** The fakes use no timers, so all their work ends before the next macrotask. */
function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function killAppDuringDecode(context: TestContext) {
  runDuringNextDecode(context, () => new Promise(() => undefined));
  startAnalysisQueue(context);
  await flushPromises();
  return relaunchContext(context);
}

describe("the result", () => {
  it("stores loudness, leading silence and tempo from one decode", async () => {
    const context = await createQueueContext({});

    await analyzePendingTracks(context);

    expect(getDecodedIds(context)).toEqual(["a"]);
    expect(getTrack(await relaunchContext(context))).toMatchObject({
      analysisStatus: "done",
      measuredLoudnessDb: FAKE_LOUDNESS_DB,
      leadingSilenceSec: 0.5,
      bpm: expect.closeTo(TANGO_BPM, 0),
      bpmSource: "detected",
    });
  });

  it.each<[string, Partial<Track>]>([
    ["a tag tempo", { bpm: 124, bpmSource: "tag" }],
    ["a tapped tempo", { bpm: 124, bpmSource: "tapped" }],
    ["a typed tempo", { bpm: 124, bpmSource: "manual" }],
    ["a cleared tempo", { bpm: null, editedFields: ["bpm"] }],
    [
      "a confirmed tempo",
      { bpm: 124, bpmSource: "detected", editedFields: ["bpm"] },
    ],
    [
      "the empty tempo of a track without a dance",
      { bpm: null, danceId: null },
    ],
  ])("keeps %s", async (_description, fields) => {
    const context = await createQueueContext(fields);
    await analyzePendingTracks(context);
    expect(getTrack(context)).toMatchObject({
      ...fields,
      analysisStatus: "done",
    });
  });

  it("has no tempo when no beat is found", async () => {
    const context = await createQueueContext({
      bpm: 90,
      bpmSource: "detected",
    });
    const silence = buildAudio(generateSilence(10));
    context.services.audioDecoder.decodeAudio.mockResolvedValue(silence);

    await analyzePendingTracks(context);

    expect(getTrack(context)).toMatchObject({ bpm: null, bpmSource: "none" });
  });

  it("is a failure for an undecodable file, and the queue continues", async () => {
    const context = await createQueueContext({}, {});
    runDuringNextDecode(context, () => Promise.reject(new Error("corrupt")));

    await analyzePendingTracks(context);

    expect(getTrack(context, "a")).toMatchObject({
      analysisStatus: "failed",
      measuredLoudnessDb: null,
    });
    expect(getTrack(context, "b").analysisStatus).toBe("done");
  });

  it("is published in one library update per track", async () => {
    const context = await createQueueContext({}, {});
    const listener = jest.fn();
    context.store.sub(tracksByIdAtom, listener);

    await analyzePendingTracks(context);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe("the selection of tracks", () => {
  it("skips a track over 15 minutes", async () => {
    const context = await createQueueContext({ durationSec: 901 });
    await analyzePendingTracks(context);
    expect(getDecodedIds(context)).toEqual([]);
    expect(getTrack(context).analysisStatus).toBe("skipped");
  });

  it("marks an absent file as missing instead of decoding it", async () => {
    const context = await createQueueContext({});
    context.services.fileStore.files.clear();

    await analyzePendingTracks(context);

    expect(getDecodedIds(context)).toEqual([]);
    expect(getTrack(context).isMissing).toBe(true);
  });

  it("analyzes a missing track once its file is back", async () => {
    const context = await createQueueContext({ isMissing: true });
    startAnalysisQueue(context);
    await flushPromises();

    await context.services.fileStore.writeText("music/a.mp3", "audio");
    await editTrack(context, { isMissing: false });
    await flushPromises();

    expect(getTrack(context).analysisStatus).toBe("done");
  });

  it("orders: changed dance, new with a dance, no dance, interrupted", async () => {
    const context = await createQueueContext(
      { analysisStatus: "running" },
      { danceId: null },
      {},
      { measuredLoudnessDb: -10 },
    );
    await analyzePendingTracks(context);
    expect(getDecodedIds(context)).toEqual(["d", "c", "b", "a"]);
  });

  it("starts no further track after it is stopped", async () => {
    const context = await createQueueContext({}, {});
    runDuringNextDecode(context, startAnalysisQueue(context));
    await flushPromises();
    expect(getDecodedIds(context)).toEqual(["a"]);
  });

  it("continues when it is stopped and started again at once", async () => {
    const context = await createQueueContext({}, {});

    startAnalysisQueue(context)();
    startAnalysisQueue(context);
    await flushPromises();

    expect(getDecodedIds(context)).toEqual(["a", "b"]);
  });
});

describe("an edit during the analysis", () => {
  it("keeps the tempo and rating that the user set", async () => {
    const context = await createQueueContext({});
    const fields = { bpm: 126, bpmSource: "tapped", rating: 4 } as const;
    runDuringNextDecode(context, () => editTrack(context, fields));

    await analyzePendingTracks(context);

    expect(getTrack(context)).toMatchObject(fields);
  });

  it("searches the tempo again for the new dance", async () => {
    const context = await createQueueContext({ danceId: "standard-waltz" });
    runDuringNextDecode(context, () =>
      editTrack(context, { danceId: "standard-tango" }),
    );

    await analyzePendingTracks(context);

    expect(getTrack(context).bpm).toBeCloseTo(TANGO_BPM, 0);
  });

  it("does not recreate a deleted track", async () => {
    const context = await createQueueContext({});
    runDuringNextDecode(context, () =>
      context.store.set(tracksByIdAtom, new Map()),
    );

    await analyzePendingTracks(context);

    expect(getTrack(context)).toBeUndefined();
  });
});

describe("playing music", () => {
  it("delays the next decode", async () => {
    const context = await createQueueContext({});
    context.store.set(isAudioPlayingAtom, true);

    startAnalysisQueue(context);
    await flushPromises();

    expect(getDecodedIds(context)).toEqual([]);
    expect(context.store.get(analysisProgressAtom).isPaused).toBe(true);
  });

  it("suspends a track, which then continues without another decode", async () => {
    const context = await createQueueContext({});
    const { store } = context;
    runDuringNextDecode(context, () => store.set(isAudioPlayingAtom, true));
    startAnalysisQueue(context);
    await flushPromises();
    expect(getTrack(context).analysisStatus).toBe("pending");

    store.set(isAudioPlayingAtom, false);
    await flushPromises();

    expect(getTrack(context).analysisStatus).toBe("done");
    expect(getDecodedIds(context)).toEqual(["a"]);
  });
});

describe("a relaunch", () => {
  it("finishes a track that was interrupted once", async () => {
    const context = await killAppDuringDecode(await createQueueContext({}));
    await analyzePendingTracks(context);
    expect(getTrack(context).analysisStatus).toBe("done");
  });

  it("fails a track that was interrupted twice", async () => {
    const relaunched = await killAppDuringDecode(await createQueueContext({}));
    const context = await killAppDuringDecode(relaunched);

    await analyzePendingTracks(context);

    expect(getTrack(context).analysisStatus).toBe("failed");
    expect(getDecodedIds(context)).toEqual(["a", "a"]);
  });
});

describe("the progress", () => {
  it("counts the tracks and ends with null", async () => {
    const context = await createQueueContext({}, {}, { isMissing: true });
    const { store } = context;
    const values = [];
    store.sub(analysisProgressAtom, () =>
      values.push(store.get(analysisProgressAtom)),
    );

    await analyzePendingTracks(context);

    expect(values).toEqual([
      { completedCount: 0, totalCount: 2, isPaused: false },
      { completedCount: 1, totalCount: 2, isPaused: false },
      null,
    ]);
  });

  it("ends with a message when a result cannot be stored", async () => {
    const context = await createQueueContext({}, {});
    jest
      .spyOn(context.database, "runTransaction")
      .mockRejectedValue(new Error("database or disk is full"));

    startAnalysisQueue(context);
    await flushPromises();

    expect(context.store.get(messageAtom).text).toBe(STORAGE_FULL_MESSAGE);
    expect(context.store.get(analysisProgressAtom)).toBeNull();
  });
});
