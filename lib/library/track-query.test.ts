import {
  createTrackQueryAtom,
  DEFAULT_TRACK_QUERY,
  EMPTY_FILTERS,
} from "@/lib/library/track-query";
import { buildTrack } from "@/test/support/builders";
import { createTestContext } from "@/test/support/test-context";

async function queryTrackIds(trackOverrides, query, playlists = []) {
  const tracks = trackOverrides.map((overrides) => buildTrack(overrides));
  const { store } = await createTestContext({ tracks, playlists });
  const queryAtom = createTrackQueryAtom({
    ...DEFAULT_TRACK_QUERY,
    ...query,
    filters: { ...EMPTY_FILTERS, ...query.filters },
  });
  return store.get(queryAtom).map(({ id }) => id);
}

describe("search", () => {
  it("needs every word, from the title, artist or album", async () => {
    const tracks = [
      { id: "a", title: "Moon River", artist: "Mancini", album: "Classics" },
      { id: "b", title: "Moon Dance", artist: "Mancini" },
    ];

    expect(
      await queryTrackIds(tracks, { searchText: " class  MANC moon " }),
    ).toEqual(["a"]);
  });

  it.each([
    ["quizas", "Quizás"],
    ["QUIZÁS", "Quizas"],
    ["valčík", "Valc\u030ci\u0301k"],
    ["grosser", "Großer Walzer"],
    ["milosc", "Miłość"],
    ["don’t", "Don't Stop"],
    ["dont", "Don’t Stop"],
    ["вальс", "Венский ВАЛЬС"],
    ["ワルツ", "ﾜﾙﾂ"],
    ["(sw 29", "Moon (SW 29)"],
  ])("finds %j in %j", async (searchText, title) => {
    const tracks = [{ id: "a", title }, { id: "b" }];

    expect(await queryTrackIds(tracks, { searchText })).toEqual(["a"]);
  });
});

describe("filters", () => {
  it("accepts any value of one filter", async () => {
    const tracks = [
      { id: "a", danceId: "latin-jive" },
      { id: "b", danceId: "latin-rumba" },
      { id: "c", danceId: null },
    ];
    const filters = { danceIds: ["latin-jive", "latin-rumba"] };

    expect(await queryTrackIds(tracks, { filters })).toEqual(["a", "b"]);
  });

  it("needs a match in every filter", async () => {
    const match = { album: "Gold ", genre: "LATIN", danceId: "latin-jive" };
    const tracks = [
      { ...match, id: "match" },
      { ...match, id: "album", album: "Silver" },
      { ...match, id: "genre", genre: "Pop" },
      { ...match, id: "dance", danceId: "latin-samba" },
      { ...match, id: "playlist" },
    ];
    const trackIds = ["match", "album", "genre", "dance"];
    const filters = {
      albumKeys: ["gold"],
      genreKeys: ["latin"],
      danceIds: ["latin-jive"],
      playlistIds: ["p"],
    };

    expect(
      await queryTrackIds(tracks, { filters }, [
        { id: "p", name: "Show", trackIds },
      ]),
    ).toEqual(["match"]);
  });

  it.each([
    ["unassigned", ["no-dance"]],
    ["toReview", ["bare-word", "far-tempo"]],
    ["missing", ["no-file"]],
  ])("selects the status %s", async (status, expectedIds) => {
    const tracks = [
      { id: "settled" },
      { id: "no-dance", danceId: null },
      { id: "bare-word", needsDanceReview: true },
      { id: "far-tempo", bpm: 100, bpmSource: "detected" },
      { id: "no-file", isMissing: true },
    ];

    expect(
      await queryTrackIds(tracks, { filters: { statuses: [status] } }),
    ).toEqual(expectedIds);
  });
});

describe("order", () => {
  it.each([
    ["title", "title", ["Été", "Track 2", "¡track 10!"]],
    ["artist", "artist", ["Ábba", "zed", ""]],
    ["dance", "danceId", ["standard-tango", "latin-samba", null]],
    ["tempo", "bpm", [87, 120, null]],
    ["rating", "rating", [5, 3, 0]],
    [
      "newest",
      "importedAt",
      ["2027-01-03", "2027-01-02", "2026-12-31"].map(
        (date) => `${date}T10:00:00.000Z`,
      ),
    ],
  ])("sorts by %s", async (order, field, [first, second, third]) => {
    const tracks = [
      { id: "a", [field]: third },
      { id: "b", [field]: first },
      { id: "c", [field]: second },
    ];

    expect(await queryTrackIds(tracks, { order })).toEqual(["b", "c", "a"]);
  });

  it("leaves ties in title order", async () => {
    const tracks = [{ id: "b" }, { id: "c", rating: 1 }, { id: "a" }];

    expect(await queryTrackIds(tracks, { order: "rating" })).toEqual([
      "c",
      "a",
      "b",
    ]);
  });
});
