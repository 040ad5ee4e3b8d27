import { screen } from "@testing-library/react-native";

import { buildTrack } from "@/test/support/builders";
import { pressControl, renderApp } from "@/test/support/render-app";
import {
  buildStyleTracks,
  readStoredTemplates,
} from "@/test/support/round-editor";

it('check 1: a fresh install shows "No final rounds yet" and an empty library', async () => {
  await renderApp();
  expect(screen.getByText("No final rounds yet")).toBeOnTheScreen();

  await pressControl("Library", "tab");

  expect(screen.getByText("Your library is empty")).toBeOnTheScreen();
});

it("check 8: saving with minimum rating 4 and only 3-star Rumba tracks warns that Rumba has no music", async () => {
  const otherTracks = buildStyleTracks("latin", { rating: 5 }).filter(
    ({ danceId }) => danceId !== "latin-rumba",
  );
  const rumbaTracks = Array.from({ length: 12 }, () =>
    buildTrack({ danceId: "latin-rumba", rating: 3 }),
  );
  const services = await renderApp({
    tracks: [...otherTracks, ...rumbaTracks],
  });
  await pressControl("Create round");
  await pressControl("Latin", "radio");
  await pressControl(/Tempo and rating/);
  await pressControl("4 stars", "radio");

  await pressControl("Save");

  expect(
    screen.getByRole("heading", { name: "No music for Rumba" }),
  ).toBeOnTheScreen();
  expect(
    screen.getByText("12 Rumba tracks, all below 4 stars"),
  ).toBeOnTheScreen();
  expect(await readStoredTemplates(services)).toEqual([]);
});
