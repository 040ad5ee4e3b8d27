import { dancesAtom } from "@/lib/dances/dance-store";
import { needsTempoReview } from "@/lib/library/track";
import {
  assignDance,
  confirmTempo,
  rateTracks,
  setGainCorrection,
  setSecondHighlight,
  setSkipStart,
  setTempo,
} from "@/lib/library/track-edits";
import { tracksAtom } from "@/lib/library/track-store";
import { buildTrack } from "@/test/support/builders";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

/** Applies `edit` to the track "a" and returns it as stored. */
async function editTrack(overrides, edit) {
  const tracks = [buildTrack({ id: "a", ...overrides })];
  const context = await createTestContext({ tracks });
  await edit(context);
  return (await relaunchContext(context)).store.get(tracksAtom)[0];
}

function changeDance(overrides, danceId) {
  return editTrack(overrides, (context) =>
    assignDance(context, ["a"], danceId),
  );
}

it.each([
  ["rating", 4, (context) => rateTracks(context, ["a"], 4)],
  ["bpm", 88.5, (context) => setTempo(context, "a", 88.46, "manual")],
  [
    "gainCorrectionDb",
    -1.5,
    (context) => setGainCorrection(context, "a", -1.5),
  ],
  ["skipStartSec", 12, (context) => setSkipStart(context, "a", 12)],
  ["secondHighlightSec", 78, (context) => setSecondHighlight(context, "a", 78)],
  ["danceId", null, (context) => assignDance(context, ["a"], null)],
])("stores %s and records it as edited", async (field, value, edit) => {
  expect(await editTrack({}, edit)).toMatchObject({
    [field]: value,
    editedFields: [field],
  });
});

it.each([
  ["rating", (context) => rateTracks(context, ["a"], 6)],
  ["tempo", (context) => setTempo(context, "a", 301, "manual")],
  ["gain", (context) => setGainCorrection(context, "a", NaN)],
  ["skip start", (context) => setSkipStart(context, "a", -1)],
])("rejects a %s out of range", async (_field, edit) => {
  await expect(editTrack({}, edit)).rejects.toThrow();
});

it("takes a confirmed tempo off the review list", async () => {
  const track = buildTrack({ bpm: 100, bpmSource: "detected" });
  const context = await createTestContext({ tracks: [track] });

  await confirmTempo(context, track.id);

  const [confirmedTrack] = context.store.get(tracksAtom);
  expect(needsTempoReview(confirmedTrack, context.store.get(dancesAtom))).toBe(
    false,
  );
});

describe("assigning a dance", () => {
  const detectedTempo = { bpm: 88, bpmSource: "detected" };

  it("derives a tag tempo again", async () => {
    expect(
      await changeDance({ taggedTempo: 29, bpm: 87 }, "standard-foxtrot"),
    ).toMatchObject({ bpm: 116, bpmSource: "tag", analysisStatus: "done" });
  });

  it("clears a detected tempo and queues the track", async () => {
    expect(await changeDance(detectedTempo, "latin-jive")).toMatchObject({
      bpm: null,
      bpmSource: "none",
      analysisStatus: "pending",
    });
  });

  it.each(["failed", "skipped"])(
    "does not queue a track whose analysis %s",
    async (analysisStatus) => {
      expect(await changeDance({ analysisStatus }, "latin-jive")).toMatchObject(
        {
          analysisStatus,
        },
      );
    },
  );

  it("keeps a tempo that the user set", async () => {
    const tempo = { bpm: 88, bpmSource: "tapped", analysisStatus: "done" };

    expect(
      await changeDance({ ...tempo, editedFields: ["bpm"] }, "latin-jive"),
    ).toMatchObject(tempo);
  });

  it("confirms the same dance and keeps its detected tempo", async () => {
    expect(
      await changeDance(
        { ...detectedTempo, needsDanceReview: true },
        "standard-waltz",
      ),
    ).toMatchObject({ ...detectedTempo, needsDanceReview: false });
  });

  it("starts a Paso Doble from its first bar", async () => {
    expect((await changeDance({}, "latin-paso-doble")).skipStartSec).toBe(0);
  });

  it("keeps a skip start that the user set", async () => {
    const overrides = { skipStartSec: 3, editedFields: ["skipStartSec"] };

    expect(
      (await changeDance(overrides, "latin-paso-doble")).skipStartSec,
    ).toBe(3);
  });
});
