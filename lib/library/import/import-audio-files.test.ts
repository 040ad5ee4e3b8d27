import { importAudioFiles } from "@/lib/library/import/import-audio-files";
import { assignDance } from "@/lib/library/track-edits";
import { tracksAtom, updateTracks } from "@/lib/library/track-store";
import type { SourceEntry } from "@/lib/services";
import { createAudioFile } from "@/test/support/import-sources";
import {
  createTestContext,
  relaunchContext,
  type TestContext,
} from "@/test/support/test-context";

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const createFile = (name: string, tags = {}) =>
  createAudioFile(context.services, name, tags);
const getTracks = () => context.store.get(tracksAtom);
const getStoredPaths = () => [...context.services.fileStore.files.keys()];

async function importSources(...sources: SourceEntry[]) {
  return (await importAudioFiles(context, sources)).results;
}

describe("a new file", () => {
  it("becomes a track that survives a relaunch", async () => {
    await importSources(
      createFile("a.mp3", { album: "Gala", genre: "Pop", rating: 4 }),
    );

    context = await relaunchContext(context);

    expect(getTracks()).toMatchObject([
      {
        album: "Gala",
        genre: "Pop",
        rating: 4,
        isMissing: false,
        analysisStatus: "pending",
      },
    ]);
  });

  it("is stored with the extension of its content", async () => {
    await importSources(createFile("[a].mp3", { format: "flac" }));

    expect(getStoredPaths()).toEqual([getTracks()[0].fileUri]);
    expect(getTracks()[0].fileUri).toMatch(/^music\/[\da-f-]+\.flac$/);
  });

  it("takes its file name as the title when it has none", async () => {
    await importSources(createFile("Mr. Blue.mp3", { title: "" }));

    expect(getTracks()[0].title).toBe("Mr. Blue");
  });

  it("gets its dance from the chosen directory and its tempo from the tag", async () => {
    const file = createFile("a.mp3", { taggedTempo: 25 });

    await importSources(
      context.services.filePicker.createDirectory("Rumba", [file]),
    );

    expect(getTracks()).toMatchObject([
      {
        sourcePath: "Rumba/a.mp3",
        danceId: "latin-rumba",
        bpm: 100,
        bpmSource: "tag",
      },
    ]);
  });

  it("skips no start when it is a Paso Doble", async () => {
    await importSources(createFile("Arena (PD 60).mp3"));

    expect(getTracks()[0].skipStartSec).toBe(0);
  });

  it("is not queued for analysis when it is over 15 minutes long", async () => {
    await importSources(createFile("a.mp3", { durationSec: 901 }));

    expect(getTracks()[0].analysisStatus).toBe("skipped");
  });
});

describe("a duplicate", () => {
  const createCopy = (name: string) => createFile(name, { title: "Same" });

  it("keeps the edits of the stored track", async () => {
    await importSources(createCopy("a.mp3"));
    await updateTracks(context, [getTracks()[0].id], (track) => ({
      ...track,
      rating: 5,
    }));

    expect(await importSources(createCopy("b.mp3"))).toMatchObject([
      { status: "duplicate" },
    ]);
    expect(getTracks()).toMatchObject([{ sourcePath: "a.mp3", rating: 5 }]);
  });

  it("gives its dance and tempo to a track without a dance", async () => {
    await importSources(createCopy("a.mp3"), createCopy("a (RB 25).mp3"));

    expect(getTracks()).toMatchObject([{ danceId: "latin-rumba", bpm: 100 }]);
  });

  it("does not replace a recognized dance", async () => {
    await importSources(
      createCopy("a - Jive.mp3"),
      createCopy("a - Rumba.mp3"),
    );

    expect(getTracks()).toMatchObject([{ danceId: "latin-jive" }]);
  });

  it("does not replace the user's choice of no dance", async () => {
    await importSources(createCopy("a.mp3"));
    await assignDance(context, [getTracks()[0].id], null);

    await importSources(createCopy("a - Rumba.mp3"));

    expect(getTracks()).toMatchObject([{ danceId: null }]);
  });

  it("is recognized within one import, and leaves no second copy", async () => {
    expect(
      await importSources(createCopy("a.mp3"), createCopy("b.mp3")),
    ).toMatchObject([{ status: "imported" }, { status: "duplicate" }]);
    expect(getStoredPaths()).toHaveLength(1);
  });
});

describe("a track whose file is missing", () => {
  async function importAndChange(changes: object) {
    await importSources(createFile("a.mp3"));
    await updateTracks(context, [getTracks()[0].id], (track) => ({
      ...track,
      ...changes,
    }));
  }

  it.each([
    ["was not noticed yet", {}],
    ["is marked", { isMissing: true }],
    ["comes from a backup", { isMissing: true, fileUri: "" }],
  ])("is linked again when it %s", async (_state, changes) => {
    await importAndChange({ rating: 5, ...changes });
    context.services.fileStore.files.clear();

    expect(await importSources(createFile("a.mp3"))).toMatchObject([
      { status: "relinked" },
    ]);
    expect(getTracks()).toMatchObject([
      { rating: 5, isMissing: false, fileUri: getStoredPaths()[0] },
    ]);
  });

  it("has a copy that failed to load replaced", async () => {
    await importAndChange({ isMissing: true });

    await importSources(createFile("a.mp3"));

    expect(getStoredPaths()).toEqual([getTracks()[0].fileUri]);
  });

  it.each([
    ["failed", "pending"],
    ["done", "done"],
  ])(
    "goes from the analysis status %s to %s",
    async (analysisStatus, expectedStatus) => {
      await importAndChange({ isMissing: true, analysisStatus });

      await importSources(createFile("a.mp3"));

      expect(getTracks()[0].analysisStatus).toBe(expectedStatus);
    },
  );
});

describe("a bad file", () => {
  const createBytesFile = (text: string) =>
    context.services.filePicker.createFile("bad.mp3", Buffer.from(text));

  it.each([
    ["empty", () => createBytesFile("")],
    ["notAudio", () => createBytesFile("notes")],
    ["unsupportedFormat", () => createFile("bad.mp3", { format: "aiff" })],
    [
      "unreadable",
      () => ({
        ...createFile("bad.mp3"),
        copyTo: () => Promise.reject(new Error("EACCES")),
      }),
    ],
  ])(
    "is rejected as %s, leaves no copy and stops no other",
    async (cause, createBadFile) => {
      expect(
        await importSources(createBadFile(), createFile("good.mp3")),
      ).toMatchObject([
        { status: "rejected", sourcePath: "bad.mp3", cause },
        { status: "imported" },
      ]);
      expect(getStoredPaths()).toHaveLength(1);
    },
  );

  it("is rejected without a copy when it is over 300 MB", async () => {
    const file = {
      ...createFile("a.wav"),
      sizeBytes: 300_000_001,
      copyTo: jest.fn(),
    };

    expect(await importSources(file)).toMatchObject([{ cause: "tooLarge" }]);
    expect(file.copyTo).not.toHaveBeenCalled();
  });

  it("is rejected when only its copy shows that it is over 300 MB", async () => {
    jest
      .spyOn(context.services.fileStore, "getFileSize")
      .mockResolvedValue(300_000_001);

    expect(
      await importSources({ ...createFile("a.wav"), sizeBytes: null }),
    ).toMatchObject([{ cause: "tooLarge" }]);
  });
});
