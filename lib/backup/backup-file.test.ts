import * as fc from "fast-check";

import { readBackupFile } from "@/lib/backup/backup-file";
import { MAX_BACKUP_BYTES } from "@/lib/backup/backup-format";
import { restoreBackup } from "@/lib/backup/restore";
import { UserFacingError } from "@/lib/errors";
import { createBackupText, selectBackupFile } from "@/test/support/backup";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

let context;
let backupText;

beforeEach(async () => {
  context = await createTestContext();
  backupText = await createBackupText();
});

function readContent(content) {
  return readBackupFile(context, selectBackupFile(context.services, content));
}

function editBackup(editJson) {
  const json = JSON.parse(backupText);
  editJson(json);
  return JSON.stringify(json);
}

/** Returns `[parent, key]` for every value nested in `json`. */
function listMembers(json) {
  return Object.entries(json).flatMap(([key, value]) => [
    [json, key],
    ...(typeof value === "object" && value ? listMembers(value) : []),
  ]);
}

it.each([
  ["a byte order mark", (text) => `\uFEFF${text}`],
  ["CRLF line endings", (text) => text.replaceAll("\n", "\r\n")],
  [
    "indentation and UTF-8",
    (text) => JSON.stringify(JSON.parse(text), null, 2),
  ],
])(
  "reads the same backup after an editor saved it with %s",
  async (_name, convert) => {
    expect(await readContent(convert(backupText))).toEqual(
      await readContent(backupText),
    );
  },
);

it.each([
  ["an empty file", "", "is empty"],
  ["a CSV export", '"Title","Artist"\r\n', "isn't a Final Six backup"],
  ["another app's JSON", '{"version":1}', "isn't a Final Six backup"],
  ["deeply nested JSON", '{"a":'.repeat(200_000), "isn't a Final Six backup"],
  [
    "a newer version",
    '{"format":"final-six-backup","version":2}',
    "newer version",
  ],
])("rejects %s with its cause", async (_name, content, expectedMessage) => {
  await expect(readContent(content)).rejects.toThrow(expectedMessage);
});

it.each([
  ["track 2 can't be read", (json) => (json.tracks[1].rating = 6)],
  ["round 1 can't be read", (json) => (json.templates[0].danceIds = [])],
  [
    "log entry 2 is listed twice",
    (json) => json.logEntries.push(json.logEntries[0]),
  ],
  ["playlist list is missing", (json) => delete json.playlists],
  ["settings can't be read", (json) => (json.targetBpms["latin-jive"] = 0)],
  [
    "same audio file twice",
    (json) => (json.tracks[1].md5 = json.tracks[0].md5),
  ],
])("reports the damage: %s", async (expectedMessage, editJson) => {
  await expect(readContent(editBackup(editJson))).rejects.toThrow(
    expectedMessage,
  );
});

it("refuses an oversized file before copying it", async () => {
  const copyTo = jest.fn();
  const file = {
    kind: "file",
    name: "a",
    sizeBytes: MAX_BACKUP_BYTES + 1,
    copyTo,
  };

  await expect(readBackupFile(context, file)).rejects.toThrow(
    "larger than 100 MB",
  );
  expect(copyTo).not.toHaveBeenCalled();
});

it("refuses an oversized file of unreported size before reading it", async () => {
  const readText = jest.spyOn(context.services.fileStore, "readText");
  const file = selectBackupFile(
    context.services,
    Buffer.alloc(MAX_BACKUP_BYTES + 1),
  );

  await expect(
    readBackupFile(context, { ...file, sizeBytes: null }),
  ).rejects.toThrow("larger than 100 MB");
  expect(readText).not.toHaveBeenCalled();
});

it("rejects an audio file without reading all of it", async () => {
  const readText = jest.spyOn(context.services.fileStore, "readText");

  await expect(readContent(Buffer.from([0xff, 0xfb, 0x90, 0]))).rejects.toThrow(
    "isn't a Final Six backup",
  );
  expect(readText).not.toHaveBeenCalled();
});

it("deletes its copy of a rejected file", async () => {
  await expect(readContent("text")).rejects.toThrow();

  expect(context.services.fileStore.files.size).toBe(0);
});

it("reports a backup cut off anywhere after its signature as incomplete", async () => {
  const lengthArbitrary = fc.integer({
    min: backupText.indexOf(","),
    max: backupText.lastIndexOf("}"),
  });
  await fc.assert(
    fc.asyncProperty(lengthArbitrary, async (length) => {
      await expect(readContent(backupText.slice(0, length))).rejects.toThrow(
        "incomplete",
      );
    }),
    { seed: 1 },
  );
});

it("rejects random bytes and random JSON with a message", async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async (content) => {
      await expect(readContent(content)).rejects.toThrow(UserFacingError);
    }),
    { seed: 1 },
  );
});

it("rejects a backup with any value replaced, or restores it so that the app launches", async () => {
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(undefined, null, "", -1, 0, 1e300, [], "waltz"),
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(), valueArbitrary, async (memberIndex, value) => {
      const text = editBackup((json) => {
        const members = listMembers(json);
        const [parent, key] = members[memberIndex % members.length];
        parent[key] = value;
      });
      context = await createTestContext();

      const [result] = await Promise.allSettled([readContent(text)]);

      if (result.status === "rejected") {
        expect(result.reason).toBeInstanceOf(UserFacingError);
      } else {
        await restoreBackup(context, result.value);
        await expect(relaunchContext(context)).resolves.toBeDefined();
      }
    }),
    { seed: 1, numRuns: 400 },
  );
});
