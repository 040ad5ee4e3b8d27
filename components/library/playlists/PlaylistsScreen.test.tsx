import { screen } from "@testing-library/react-native";

import { buildTemplate, buildTrack } from "@/test/support/builders";
import { getListedTitles, typeText } from "@/test/support/library-screens";
import { pressControl, renderApp } from "@/test/support/render-app";

function renderPlaylists() {
  return renderApp({
    initialUrl: "/playlists",
    tracks: ["Alba", "Brisa", "Café"].map((id) => buildTrack({ id })),
    playlists: [{ id: "p", name: "Show", trackIds: ["Alba", "Brisa"] }],
    templates: [
      buildTemplate({ name: "Sunday" }),
      buildTemplate({
        name: "Saturday",
        sources: { playlists: ["p"], albums: [], genres: [] },
      }),
    ],
  });
}

async function openPlaylist() {
  await renderPlaylists();
  await pressControl(/^Show/);
}

async function chooseOption(name) {
  await pressControl("Playlist options");
  await pressControl(name);
}

it("shows the dances that a playlist has music for", async () => {
  await renderApp({
    initialUrl: "/playlists",
    tracks: [
      buildTrack({ id: "jive", danceId: "latin-jive" }),
      buildTrack({ id: "samba", danceId: "latin-samba" }),
      buildTrack({ id: "tango", danceId: "standard-tango" }),
    ],
    playlists: [{ id: "p", name: "Show", trackIds: ["jive", "samba"] }],
  });

  expect(screen.getByLabelText("Samba, Jive")).toBeOnTheScreen();
});

it("opens a new playlist", async () => {
  await renderApp({ initialUrl: "/playlists" });

  await pressControl("Create playlist");
  await typeText("Name", "Finals");
  await pressControl("Create");

  expect(screen.getByRole("heading", { name: "Finals" })).toBeOnTheScreen();
});

it("refuses a name that is taken, beside the field", async () => {
  await renderPlaylists();

  await pressControl("New playlist");
  await typeText("Name", "show");
  await pressControl("Create");

  expect(screen.getByRole("alert")).toHaveTextContent(/already have/);
});

it("renames a playlist", async () => {
  await openPlaylist();

  await chooseOption("Rename");
  await typeText("Name", "Gala");
  await pressControl("Save");
  await pressControl("Back");

  expect(screen.getByRole("button", { name: /^Gala/ })).toBeOnTheScreen();
});

it("adds a track found in the picker to those it has", async () => {
  await openPlaylist();

  await pressControl("Add tracks");
  await typeText(/^Search/, "cafe");
  await pressControl(/^Café/, "checkbox");
  await pressControl("Done (3)");

  expect(getListedTitles()).toEqual(["Alba", "Brisa", "Café"]);
});

it.each([
  ["Save", ["Alba", "Brisa", "Café"]],
  ["Discard", ["Alba", "Brisa"]],
])(
  "offers %s when a changed picker is closed",
  async (name, expectedTitles) => {
    await openPlaylist();
    await pressControl("Add tracks");
    await pressControl(/^Café/, "checkbox");

    await pressControl("Close");
    await pressControl(name);

    expect(getListedTitles()).toEqual(expectedTitles);
  },
);

it("removes a track", async () => {
  await openPlaylist();

  await pressControl("Remove Alba");

  expect(getListedTitles()).toEqual(["Brisa"]);
});

it("keeps the row that moves under the finger in a double tap", async () => {
  await openPlaylist();

  await pressControl("Remove Alba");
  await pressControl("Remove Brisa");

  expect(getListedTitles()).toEqual(["Brisa"]);
});

it("names the rounds that use a playlist before deleting it", async () => {
  await openPlaylist();

  await chooseOption("Delete playlist");
  expect(
    screen.getByText("1 round will lose this music: “Saturday”"),
  ).toBeOnTheScreen();
  await pressControl("Delete");

  expect(screen.getByText("No playlists yet")).toBeOnTheScreen();
});

it("says that an unknown playlist is not found", async () => {
  await renderApp({ initialUrl: "/playlists/unknown" });

  expect(screen.getByText("Playlist not found")).toBeOnTheScreen();
});
