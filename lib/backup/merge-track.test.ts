import { createMissingTrack, mergeTrack } from "@/lib/backup/merge-track";
import { buildTrack } from "@/test/support/builders";

function mergeValues(localValues, backupValues) {
  return mergeTrack(
    buildTrack({ id: "local", ...localValues }),
    buildTrack({ id: "backup", ...backupValues }),
  );
}

describe.each([
  ["danceId", "standard-tango", "latin-jive"],
  ["bpm", 88, 90],
  ["rating", 0, 5],
  ["gainCorrectionDb", -2, 3],
  ["skipStartSec", 0, 12],
  ["secondHighlightSec", null, 79],
])("%s", (field, localValue, backupValue) => {
  const backupValues = { [field]: backupValue, editedFields: [field] };

  it("keeps the value that the user set on this device", () => {
    const localValues = { [field]: localValue, editedFields: [field] };

    expect(mergeValues(localValues, backupValues)).toMatchObject(localValues);
  });

  it("replaces an automatic value with the backup's edit", () => {
    expect(mergeValues({ [field]: localValue }, backupValues)).toMatchObject(
      backupValues,
    );
  });
});

it("keeps the id and the file of the local track", () => {
  expect(mergeValues({}, {})).toMatchObject({
    id: "local",
    fileUri: "music/local.mp3",
    isMissing: false,
  });
});

it("keeps a recognized dance when the backup has none", () => {
  expect(
    mergeValues({ danceId: "latin-jive" }, { danceId: null }),
  ).toMatchObject({ danceId: "latin-jive" });
});

it("ignores a tempo that the backup derived for another dance", () => {
  const track = mergeValues(
    { danceId: "latin-samba", bpm: 100, editedFields: ["danceId"] },
    { danceId: "standard-quickstep", bpm: 200 },
  );

  expect(track.bpm).toBe(100);
});

it("takes the backup's analysis for a track that waits for one", () => {
  const analysis = { analysisStatus: "done", measuredLoudnessDb: -9, bpm: 88 };

  expect(
    mergeValues(
      { analysisStatus: "pending", measuredLoudnessDb: null },
      analysis,
    ),
  ).toMatchObject(analysis);
});

it("keeps an analysis that finished after the backup was made", () => {
  const analysis = { analysisStatus: "done", measuredLoudnessDb: -9 };

  expect(
    mergeValues(analysis, {
      analysisStatus: "pending",
      measuredLoudnessDb: null,
    }),
  ).toMatchObject(analysis);
});

it("queues a track again that was being analyzed during the backup", () => {
  const track = createMissingTrack(
    buildTrack({ analysisStatus: "running" }),
    "a",
  );

  expect(track.analysisStatus).toBe("pending");
});
