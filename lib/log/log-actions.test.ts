import { ActionCancelledError } from "@/lib/errors";
import { cancelUnlockRequest } from "@/lib/lock/lock-guard";
import { deleteAllLogEntries, deleteLogEntry } from "@/lib/log/log-actions";
import { mapLogEntries } from "@/lib/log/log-queries";
import { enableLock } from "@/test/support/lock";
import { buildLogEntry } from "@/test/support/log-builders";
import { createTestContext } from "@/test/support/test-context";

function createContext() {
  return createTestContext({
    logEntries: [buildLogEntry({ id: "a" }), buildLogEntry({ id: "b" })],
  });
}

function readIds(context) {
  return mapLogEntries(context, {}, ({ id }) => id);
}

it("deletes only the given entry", async () => {
  const context = await createContext();

  await deleteLogEntry(context, "a");

  expect(await readIds(context)).toEqual(["b"]);
});

it("deletes all entries", async () => {
  const context = await createContext();

  await deleteAllLogEntries(context);

  expect(await readIds(context)).toEqual([]);
});

it.each([deleteLogEntry, deleteAllLogEntries])(
  "refuses %p without the code while the settings are locked",
  async (deleteEntries) => {
    const context = await createContext();
    await enableLock(context, ["settings"]);

    const deletion = deleteEntries(context, "a");
    cancelUnlockRequest(context.store);

    await expect(deletion).rejects.toThrow(ActionCancelledError);
    expect(await readIds(context)).toEqual(["b", "a"]);
  },
);
