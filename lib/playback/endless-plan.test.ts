import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { updateTracks } from "@/lib/library/track-store";
import { createEndlessCountAtom } from "@/lib/playback/endless-plan";
import { buildTracks } from "@/test/support/playback";
import { createTestContext } from "@/test/support/test-context";

it.each([
  ["standard-waltz", { isMissing: true }],
  ["standard-waltz", { danceId: "standard-tango" }],
  ["smooth-waltz", { isMissing: true }],
])("lowers the count of %s when a Waltz gets %j", async (danceId, fields) => {
  const context = await createTestContext({ tracks: buildTracks("waltz", 3) });
  const countAtom = createEndlessCountAtom(DEFAULT_DANCES[danceId]);
  const previousCount = context.store.get(countAtom);

  await updateTracks(context, ["waltz-2"], (track) => ({
    ...track,
    ...fields,
  }));

  expect([previousCount, context.store.get(countAtom)]).toEqual([3, 2]);
});
