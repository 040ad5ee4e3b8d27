import { screen } from "@testing-library/react-native";

import { buildTrack } from "@/test/support/builders";
import { pressControl, toggleSwitch } from "@/test/support/render-app";
import {
  buildStyleTracks,
  renderEditor,
  saveRound,
} from "@/test/support/round-editor";

it("summarizes collapsed groups", async () => {
  await renderEditor({ heatCount: 3, sameTrackForHeats: true, leadInSec: 10 });
  expect(
    screen.getByRole("button", { name: /Heats, rest/, expanded: false }),
  ).toHaveTextContent(/3 heats · same track · 10 s lead-in/);
});

it("saves heats, rest and lead-in", async () => {
  const services = await renderEditor({ roundCount: 2 });
  await pressControl(/Heats, rest/);
  await pressControl("Increase heats");
  await toggleSwitch("Same track for all heats");
  await toggleSwitch("Own rest between rounds");
  await pressControl("Increase rest");
  await pressControl("Increase lead-in");
  expect(await saveRound(services)).toMatchObject({
    heatCount: 2,
    sameTrackForHeats: true,
    roundRestSec: 135,
    leadInSec: 5,
  });
});

it("saves auto tempo and skip start", async () => {
  const services = await renderEditor();
  await pressControl(/How tracks play/);
  await toggleSwitch("Auto tempo");
  await toggleSwitch("Skip the start");
  expect(await saveRound(services)).toMatchObject({
    autoTempo: false,
    skipStart: true,
  });
});

it("shows the limits of the tempo filter for each dance", async () => {
  await renderEditor();
  await pressControl(/Tempo and rating/);
  await toggleSwitch("Tempo filter");
  expect(screen.getByText("163.4–180.6 BPM")).toBeOnTheScreen();
});

it("saves break tracks", async () => {
  const applause = buildTrack({
    id: "applause",
    title: "Applause",
    danceId: null,
  });
  const services = await renderEditor(
    {},
    { tracks: [applause, ...buildStyleTracks("latin")] },
  );
  await pressControl(/Breaks and signals/);
  await pressControl(/Break tracks/);
  await pressControl(/Applause/, "checkbox");
  await pressControl(/^Done/);
  expect(await saveRound(services)).toMatchObject({
    breakTrackIds: ["applause"],
  });
});

it("saves signals and announcements", async () => {
  const services = await renderEditor();
  await pressControl(/Breaks and signals/);
  await toggleSwitch("Announce the next dance");
  await toggleSwitch("Signal in dances");
  await toggleSwitch("Signal in breaks");
  expect(await saveRound(services)).toMatchObject({
    announceDances: true,
    signals: { danceWarnSec: 10, breakWarnSec: 5 },
  });
});

describe("a signal as long as its break", () => {
  async function shortenBreak() {
    const services = await renderEditor({
      signals: { danceWarnSec: null, breakWarnSec: 15 },
    });
    await pressControl("Decrease break");
    return services;
  }

  it("opens its group and shows the error", async () => {
    await shortenBreak();
    expect(
      screen.getByText("The signal must be shorter than the break."),
    ).toBeOnTheScreen();
  });

  it("is not saved", async () => {
    const services = await shortenBreak();
    expect(await saveRound(services)).toMatchObject({ breakLengthSec: 20 });
  });

  it("loses its error when the break grows again", async () => {
    await shortenBreak();
    await pressControl("Increase break");
    expect(screen.queryByText(/must be shorter/)).toBeNull();
  });
});
