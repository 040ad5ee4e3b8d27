import { buildTracksCsv } from "@/lib/export/tracks-csv";
import { buildTrack } from "@/test/support/builders";
import { parseCsv } from "@/test/support/csv";
import { createTestContext } from "@/test/support/test-context";

async function exportRows(tracks) {
  return parseCsv(await buildTracksCsv(await createTestContext({ tracks })));
}

it("writes the tempo in beats and bars, the rating and the correction", async () => {
  const track = buildTrack({
    bpm: 88.54,
    bpmSource: "tapped",
    rating: 4,
    gainCorrectionDb: -1.5,
  });

  expect(await exportRows([track])).toMatchObject([
    {
      Dance: "Waltz",
      BPM: "88.5",
      "Bars per minute": "29.5",
      "Target BPM": "87",
      "Tempo source": "tapped",
      Rating: "4",
      "Volume correction (dB)": "-1.5",
    },
  ]);
});

it("leaves the bars empty for a track without a dance", async () => {
  expect(
    await exportRows([buildTrack({ danceId: null, bpm: 100 })]),
  ).toMatchObject([{ Dance: "", BPM: "100", "Bars per minute": "" }]);
});

it("sorts by dance and then by title, with no dance last", async () => {
  const rows = await exportRows([
    buildTrack({ title: "Applause", danceId: null }),
    buildTrack({ title: "Calle", danceId: "standard-tango" }),
    buildTrack({ title: "Moon" }),
    buildTrack({ title: "évening" }),
  ]);

  expect(rows.map((row) => row.Title)).toEqual([
    "évening",
    "Moon",
    "Calle",
    "Applause",
  ]);
});
