import { tracksAtom } from "@/lib/library/track-store";
import { readLatestLogEntry } from "@/lib/log/log-store";
import { startRound, stopRound } from "@/lib/playback/round-controls";
import { templatesAtom } from "@/lib/rounds/template-store";
import { createFakeServices } from "@/test/fakes/fake-services";
import {
  advancePlayback,
  buildTracks,
  installFakeTimers,
  startTestRound,
  TANGO,
  WALTZ,
} from "@/test/support/playback";
import { DatabaseFiles, interceptStatements } from "@/test/support/sql-faults";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

const YEAR_MS = 365 * 24 * 3_600_000;

installFakeTimers();

describe("an app that is killed before any statement of a round", () => {
  const databaseFiles = new DatabaseFiles();

  afterEach(() => databaseFiles.deleteAll());

  /** Plays a whole round, and relaunches from the database of each step. */
  async function relaunchAtEachStep() {
    const services = createFakeServices(databaseFiles.openEmpty());
    const driver = await services.openSqlDriver();
    const onStatement = jest.fn();
    services.openSqlDriver = async () =>
      interceptStatements(driver, onStatement);
    const copyDatabase = () =>
      databaseFiles.openCopy(services.sqliteConnection.name);
    const copies = [];
    const { template } = await startTestRound({
      services,
      prepare: () =>
        onStatement.mockImplementation(() => copies.push(copyDatabase())),
    });
    await advancePlayback(70);
    const contexts = await Promise.all(
      copies.map((copy) => createTestContext({}, createFakeServices(copy))),
    );
    return { contexts, template };
  }

  it("keeps the tracks and the template", async () => {
    const { contexts, template } = await relaunchAtEachStep();

    expect(contexts.length).toBeGreaterThan(10);
    for (const { store } of contexts) {
      expect(store.get(tracksAtom)).toEqual([TANGO, WALTZ]);
      expect(store.get(templatesAtom)).toEqual([
        expect.objectContaining({ id: template.id, name: template.name }),
      ]);
    }
  });

  it("leaves an aborted entry as of the last checkpoint", async () => {
    const { contexts } = await relaunchAtEachStep();

    const entries = await Promise.all(contexts.map(readLatestLogEntry));

    const descriptions = entries.map(
      (entry) =>
        entry && `${entry.status}:${entry.items.map((item) => item.playedSec)}`,
    );
    expect([...new Set(descriptions)]).toEqual([
      null,
      "aborted:",
      "aborted:0",
      "aborted:15",
      "aborted:30",
      "aborted:30,0",
      "aborted:30,15",
    ]);
  });
});

describe("a round whose files are all gone", () => {
  const TRACK_COUNT = 200;

  function startWithoutFiles() {
    return startTestRound({
      tracks: [...buildTracks("waltz", TRACK_COUNT), TANGO],
      prepare: ({ services }) => services.fileStore.files.clear(),
    });
  }

  it("runs a silent countdown with the notice", async () => {
    const { getView, getDisplayedSec } = await startWithoutFiles();

    await advancePlayback(10);

    expect([getView()?.notice, getDisplayedSec()]).toEqual(["noMusic", 20]);
  });

  it("keeps every track and marks it missing", async () => {
    const { context } = await startWithoutFiles();

    const { store } = await relaunchContext(context);

    expect(store.get(tracksAtom).map(({ isMissing }) => isMissing)).toEqual(
      Array(TRACK_COUNT + 1).fill(true),
    );
  });

  it("logs each dance as without music", async () => {
    const { context } = await startWithoutFiles();

    await advancePlayback(70);

    expect(await readLatestLogEntry(context)).toMatchObject({
      status: "completed",
      items: [{ outcome: "noMusic" }, { outcome: "noMusic" }],
    });
  });

  it("does not choose a track again for each absent file", async () => {
    const services = createFakeServices();
    // Each event of a session draws one random number.
    const getFraction = jest.spyOn(services.random, "getFraction");

    await startTestRound({
      services,
      tracks: buildTracks("waltz", TRACK_COUNT),
      prepare: () => services.fileStore.files.clear(),
    });

    expect(getFraction.mock.calls.length).toBeLessThan(TRACK_COUNT / 10);
  });
});

it("plays the one file that is left among absent ones", async () => {
  const { audio } = await startTestRound({
    tracks: [...buildTracks("waltz", 200), WALTZ],
    async prepare({ services }) {
      services.fileStore.files.clear();
      await services.fileStore.writeText(WALTZ.fileUri, "audio");
    },
  });

  expect(audio.getSoundingTrackId()).toBe("waltz");
});

it("starts while a long transaction occupies the database", async () => {
  const { audio } = await startTestRound({
    prepare({ database }) {
      void database.runTransaction(() => new Promise(() => undefined));
    },
  });

  expect(audio.getSoundingTrackId()).toBe("waltz");
});

it.each([YEAR_MS, -YEAR_MS])(
  "keeps the countdown running when the wall clock changes by %d ms",
  async (offsetMs) => {
    const { getView, getDisplayedSec } = await startTestRound();
    await advancePlayback(5);

    jest.setSystemTime(Date.now() + offsetMs);
    await advancePlayback(5);

    expect([getView()?.pauseReason, getDisplayedSec()]).toEqual([null, 20]);
  },
);

it("avoids the previous round's track after a relaunch", async () => {
  const { context, audio, template } = await startTestRound({
    tracks: buildTracks("waltz", 2),
  });
  const trackIds = [audio.getSoundingTrackId()];
  let currentContext = context;

  for (let launchIndex = 0; launchIndex < 7; launchIndex++) {
    await advancePlayback(1);
    stopRound(currentContext);
    await advancePlayback(0);
    currentContext = await relaunchContext(context);
    await startRound(currentContext, template.id);
    await advancePlayback(0);
    trackIds.push(audio.getSoundingTrackId());
  }

  expect(trackIds.filter((id, index) => id === trackIds[index - 1])).toEqual(
    [],
  );
});
