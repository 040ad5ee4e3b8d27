import { screen } from "@testing-library/react-native";

import { buildTrack } from "@/test/support/builders";
import { readStoredTracks } from "@/test/support/library-screens";
import {
  advanceTime,
  pressControl,
  renderApp,
} from "@/test/support/render-app";

it('check 9: eight taps 0.5 s apart show 120 BPM, and Save stores "tapped"', async () => {
  const services = await renderApp({
    initialUrl: "/library",
    tracks: [buildTrack({ title: "Media Noche", danceId: "latin-cha-cha" })],
  });
  await pressControl(/^Media Noche/);

  for (let tapCount = 0; tapCount < 8; tapCount++) {
    await pressControl("Tap tempo");
    await advanceTime(500);
  }
  expect(screen.getByText("120 BPM")).toBeOnTheScreen();
  await pressControl("Save");

  expect(await readStoredTracks(services)).toMatchObject([
    { bpm: 120, bpmSource: "tapped" },
  ]);
});
