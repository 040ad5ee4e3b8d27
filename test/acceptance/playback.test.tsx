import { screen } from "@testing-library/react-native";

import { buildTrack } from "@/test/support/builders";
import {
  getCountdownText,
  getStageTitle,
  startRoundFromHome,
  swipeScreen,
  tapScreen,
} from "@/test/support/playback-screen";
import { advanceTime, pressControl } from "@/test/support/render-app";

function describePlayback({ audioSystem }) {
  return {
    title: getStageTitle(),
    countdown: getCountdownText(),
    trackId: audioSystem.getSoundingTrackId(),
  };
}

it("check 3: two taps play a Waltz for 1:00, a break of 0:20, then a Tango", async () => {
  const services = await startRoundFromHome({
    danceLengthSec: 60,
    breakLengthSec: 20,
  });
  expect(describePlayback(services)).toEqual({
    title: "Waltz",
    countdown: "1:00",
    trackId: "waltz",
  });

  await advanceTime(59_900);
  expect(describePlayback(services)).toEqual({
    title: "Waltz",
    countdown: "0:00",
    trackId: "waltz",
  });

  await advanceTime(200);
  expect(describePlayback(services)).toEqual({
    title: "Break",
    countdown: "0:20",
    trackId: null,
  });

  await advanceTime(20_000);
  expect(describePlayback(services)).toEqual({
    title: "Tango",
    countdown: "1:00",
    trackId: "tango",
  });
});

it('check 4: in competition mode the break holds until "Start next dance"', async () => {
  const { audioSystem } = await startRoundFromHome({ competitionMode: true });

  await advanceTime(60_000 + 150_500);
  expect(screen.getByText("Waiting 2:30")).toBeOnTheScreen();
  expect(audioSystem.getSoundingTrackId()).toBeNull();

  await pressControl("Start next dance");
  expect(audioSystem.getSoundingTrackId()).toBe("tango");
});

it("check 5: a tap pauses the music and the timer, and another resumes them", async () => {
  const services = await startRoundFromHome();
  await advanceTime(10_500);

  await tapScreen();
  await advanceTime(30_000);
  expect(describePlayback(services)).toMatchObject({
    countdown: "0:50",
    trackId: null,
  });

  await tapScreen();
  await advanceTime(5000);
  expect(describePlayback(services)).toMatchObject({
    countdown: "0:45",
    trackId: "waltz",
  });
});

it("check 6: a swipe plays another track of the dance and leaves the timer", async () => {
  const tracks = [buildTrack({ id: "first" }), buildTrack({ id: "second" })];
  const services = await startRoundFromHome({}, { tracks });
  await advanceTime(10_500);
  const expectedTrackId =
    services.audioSystem.getSoundingTrackId() === "first" ? "second" : "first";

  await swipeScreen("left");

  expect(describePlayback(services)).toEqual({
    title: "Waltz",
    countdown: "0:50",
    trackId: expectedTrackId,
  });
});

it("check 7: auto tempo caps a Quickstep of 168 BPM at rate 1.08", async () => {
  const tracks = [buildTrack({ danceId: "standard-quickstep", bpm: 168 })];

  const { audioSystem } = await startRoundFromHome(
    { danceIds: ["standard-quickstep"], autoTempo: true },
    { tracks },
  );

  expect(audioSystem.getSoundingPlayer().rate).toBe(1.08);
  expect(screen.getByText("181 BPM · +8%")).toBeOnTheScreen();
});

it("check 12: a signal 10 s before the end of a dance sounds at 0:10", async () => {
  const { audioSystem } = await startRoundFromHome({
    signals: { danceWarnSec: 10, breakWarnSec: null },
  });

  await advanceTime(49_900);
  expect([getCountdownText(), audioSystem.playedSignals.length]).toEqual([
    "0:11",
    0,
  ]);

  await advanceTime(200);
  expect([getCountdownText(), audioSystem.playedSignals.length]).toEqual([
    "0:10",
    1,
  ]);
});
