import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeServices } from "@/test/fakes/fake-services";
import { buildTrack } from "@/test/support/builders";
import {
  getListedTitles,
  readStoredTracks,
  typeText,
} from "@/test/support/library-screens";
import {
  flushPendingWork,
  PHONE_WINDOW,
  pressControl,
  renderApp,
  TABLET_WINDOW,
} from "@/test/support/render-app";
import { createTestContext } from "@/test/support/test-context";

const tracks = [
  buildTrack({ id: "a", title: "Alba", album: "Gold", bpm: 87, rating: 4 }),
  buildTrack({ id: "b", title: "Brisa", album: "Gold", danceId: "latin-jive" }),
  buildTrack({ id: "c", title: "Café", genre: "Pop", danceId: null }),
];
const playlists = [{ id: "p", name: "Show", trackIds: ["b", "c"] }];

function renderLibrary(options = {}) {
  return renderApp({ initialUrl: "/library", tracks, playlists, ...options });
}

async function chooseFilter(chipName, optionName) {
  await pressControl(chipName);
  await pressControl(new RegExp(`^${optionName}`), "checkbox");
  await pressControl(/^Show \d/);
}

async function selectTracks(...titles) {
  await pressControl("Select");
  for (const title of titles) {
    await pressControl(new RegExp(`^${title}`), "checkbox");
  }
}

describe("list", () => {
  it("explains importing while the library is empty", async () => {
    await renderApp({ initialUrl: "/library" });

    expect(screen.getByText("Your library is empty")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import music" })).toBeEnabled();
  });

  it("names each track's dance, tempo and rating", async () => {
    await renderLibrary();

    expect(
      screen.getByRole("button", { name: "Alba, Waltz, 87 BPM, 4 stars" }),
    ).toBeOnTheScreen();
  });

  it("shows a row's whole title, tempo and rating as text when text is large", async () => {
    await renderLibrary({ window: { ...PHONE_WINDOW, fontScale: 2 } });

    expect(screen.getByText("Alba")).not.toHaveProp("numberOfLines");
    expect(screen.getByText(/87 BPM · 4 stars/)).toBeOnTheScreen();
  });

  it("mounts a bounded number of rows", async () => {
    await renderLibrary({
      tracks: Array.from({ length: 1500 }, () => buildTrack()),
      playlists: [],
    });

    expect(screen.getByText("1,500 tracks")).toBeOnTheScreen();
    expect(screen.getAllByText(/^track-/).length).toBeLessThan(50);
  });

  it("loads the tracks on a retry after a failed load", async () => {
    const services = createFakeServices();
    await createTestContext({ tracks }, services);
    services.sqliteConnection.exec("alter table tracks rename to hidden");
    await renderApp({ initialUrl: "/library", services });
    services.sqliteConnection.exec("alter table hidden rename to tracks");

    await pressControl("Try again");

    expect(getListedTitles()).toEqual(["Alba", "Brisa", "Café"]);
  });

  it("shows the detail beside the list on a tablet", async () => {
    await renderLibrary({ window: TABLET_WINDOW });

    await pressControl(/^Brisa/);

    expect(screen.getByRole("heading", { name: "Brisa" })).toBeOnTheScreen();
    expect(getListedTitles()).toContain("Alba");
  });

  it("opens the first track in the pane of a tablet", async () => {
    await renderLibrary({ window: TABLET_WINDOW });

    expect(screen.getByRole("heading", { name: "Alba" })).toBeOnTheScreen();
  });

  it("keeps the pane's track when an edit reorders the list", async () => {
    await renderLibrary({
      window: TABLET_WINDOW,
      tracks: [
        buildTrack({ title: "Alba", rating: 4 }),
        buildTrack({ title: "Brisa", rating: 3 }),
      ],
      playlists: [],
    });
    await pressControl("Sort, now by Title");
    await pressControl("Rating", "radio");

    await pressControl("1 star", "radio");

    expect(screen.getByRole("heading", { name: "Alba" })).toBeOnTheScreen();
  });

  it("shows another track after the pane's track is deleted", async () => {
    await renderLibrary({ window: TABLET_WINDOW });

    await pressControl("Delete track");
    await pressControl("Delete");

    expect(screen.getByRole("heading", { name: "Brisa" })).toBeOnTheScreen();
  });
});

describe("search and filters", () => {
  it("searches without accents", async () => {
    await renderLibrary();

    await typeText("Search 3 tracks", "cafe");

    expect(getListedTitles()).toEqual(["Café"]);
  });

  it("hides the banner during a search", async () => {
    await renderLibrary();
    expect(screen.getByText("1 track has no dance yet")).toBeOnTheScreen();

    await typeText("Search 3 tracks", "alba");

    expect(screen.queryByText("1 track has no dance yet")).toBeNull();
  });

  it("leads back from a search without results", async () => {
    await renderLibrary();
    await typeText("Search 3 tracks", "zzz");

    await pressControl("Show all tracks");

    expect(getListedTitles()).toHaveLength(3);
  });

  it.each([
    ["Dance", "Jive", ["Brisa"]],
    ["Playlist", "Show", ["Brisa", "Café"]],
    ["Album", "Gold", ["Alba", "Brisa"]],
    ["Genre", "Pop", ["Café"]],
  ])("filters by %s", async (chipName, optionName, expectedTitles) => {
    await renderLibrary();

    await chooseFilter(chipName, optionName);

    expect(getListedTitles()).toEqual(expectedTitles);
  });

  it("combines a status with another filter", async () => {
    await renderLibrary();

    await chooseFilter("Playlist", "Show");
    await pressControl("No dance (1)", "checkbox");

    expect(getListedTitles()).toEqual(["Café"]);
  });

  it("shows the chosen order", async () => {
    await renderLibrary();

    await pressControl("Sort, now by Title");
    await pressControl("Rating", "radio");

    expect(screen.getByLabelText("Sort, now by Rating")).toBeOnTheScreen();
  });
});

describe("selection", () => {
  it("starts with a long press", async () => {
    await renderLibrary();

    fireEvent(screen.getByRole("button", { name: /^Brisa/ }), "longPress");
    await flushPendingWork();

    expect(screen.getByRole("checkbox", { name: /^Brisa/ })).toBeChecked();
  });

  it("selects all of the listed tracks only", async () => {
    await renderLibrary();
    await chooseFilter("Album", "Gold");

    await selectTracks();
    await pressControl("Select all");

    expect(screen.getByText("2 selected")).toBeOnTheScreen();
  });

  it("assigns a dance", async () => {
    const services = await renderLibrary();
    await selectTracks("Brisa", "Café");

    await pressControl("Assign dance");
    await pressControl("American Tango", "radio");

    expect(
      (await readStoredTracks(services)).map(({ danceId }) => danceId),
    ).toEqual(["standard-waltz", "smooth-tango", "smooth-tango"]);
  });

  it("rates", async () => {
    await renderLibrary();
    await selectTracks("Alba", "Café");

    await pressControl("Rate");
    await pressControl("2 stars", "radio");

    expect(screen.getAllByRole("button", { name: /, 2 stars$/ })).toHaveLength(
      2,
    );
  });

  it("adds to a playlist", async () => {
    await renderLibrary();
    await selectTracks("Alba");

    await pressControl("Add to playlist");
    await pressControl(/^Show/);

    await chooseFilter("Playlist", "Show");
    expect(getListedTitles()).toEqual(["Alba", "Brisa", "Café"]);
  });

  it("deletes after a confirmation", async () => {
    await renderLibrary();
    await selectTracks("Alba", "Café");

    await pressControl("Delete");
    expect(screen.getByText("Delete 2 tracks?")).toBeOnTheScreen();
    await pressControl("Delete");

    expect(getListedTitles()).toEqual(["Brisa"]);
  });
});
