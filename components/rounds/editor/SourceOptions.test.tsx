import { screen } from "@testing-library/react-native";

import { buildTrack } from "@/test/support/builders";
import { pressControl } from "@/test/support/render-app";
import {
  buildStyleTracks,
  changeFieldText,
  renderEditor,
  saveRound,
} from "@/test/support/round-editor";

const NO_SOURCES = { playlists: [], albums: [], genres: [] };
const TRACKS = buildStyleTracks("latin", { album: "Gold", genre: "Ballroom" });

async function openPicker(title) {
  await pressControl(/Music sources/);
  await pressControl(title);
}

it("combines a playlist, an album and a genre", async () => {
  const playlists = [{ id: "best", name: "Best", trackIds: [] }];
  const services = await renderEditor({}, { tracks: TRACKS, playlists });
  await pressControl(/Music sources/);
  for (const [title, choice] of [
    [/Playlists/, /Best/],
    [/Albums/, /Gold/],
    [/Genres/, /Ballroom/],
  ]) {
    await pressControl(title);
    await pressControl(choice, "checkbox");
    await pressControl("Done");
  }
  expect((await saveRound(services)).sources).toEqual({
    playlists: ["best"],
    albums: ["Gold"],
    genres: ["Ballroom"],
  });
});

it("updates the counts with the sources", async () => {
  const tracks = [...TRACKS, buildTrack({ danceId: "latin-jive" })];
  await renderEditor({}, { tracks });
  expect(
    screen.getByRole("button", { name: "Jive, 2 tracks" }),
  ).toBeOnTheScreen();
  await openPicker(/Albums/);
  await pressControl(/Gold/, "checkbox");
  await pressControl("Done");
  expect(
    screen.getByRole("button", { name: "Jive, 1 track" }),
  ).toBeOnTheScreen();
});

describe("with 3,000 albums", () => {
  const tracks = Array.from({ length: 3000 }, (_, index) =>
    buildTrack({ album: `Café ${index}` }),
  );

  it("mounts only some rows", async () => {
    await renderEditor({}, { tracks });
    await openPicker(/Albums/);
    expect(screen.getAllByRole("checkbox").length).toBeLessThan(60);
  });

  it("finds one by search", async () => {
    await renderEditor({}, { tracks });
    await openPicker(/Albums/);
    await changeFieldText("Search albums", "cafe 2999");
    expect(screen.getByRole("checkbox")).toHaveTextContent(/Café 2999/);
  });
});

it("recognizes a stored album in another spelling", async () => {
  await renderEditor(
    { sources: { ...NO_SOURCES, albums: ["GOLD "] } },
    { tracks: TRACKS },
  );
  await openPicker(/Albums/);
  expect(screen.getByRole("checkbox")).toBeChecked();
});

describe("a deleted playlist", () => {
  const sources = { ...NO_SOURCES, playlists: ["deleted"] };

  it("stays as a marked source without music", async () => {
    await renderEditor({ sources });
    expect(screen.getByText("1 deleted playlist")).toBeOnTheScreen();
    expect(screen.getByText("No music for 5 dances")).toBeOnTheScreen();
  });

  it("can be removed", async () => {
    const services = await renderEditor({ sources });
    await openPicker(/Playlists/);
    await pressControl(/Deleted playlist/, "checkbox");
    await pressControl("Done");
    expect((await saveRound(services)).sources).toEqual(NO_SOURCES);
  });
});
