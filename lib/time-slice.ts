import type { Clock } from "@/lib/services";

const TIME_SLICE_MS = 16;

/**
 * Returns a function for long loops to await after each step. It yields to the
 * event loop only when the current time slice is used up, since a yield can
 * cost a whole frame.
 */
export function createTimeSlicer(clock: Clock): () => Promise<void> {
  let sliceStartMs = clock.getMonotonicMs();
  return async function yieldIfSliceExpired() {
    if (clock.getMonotonicMs() - sliceStartMs >= TIME_SLICE_MS) {
      await clock.yieldToEventLoop();
      sliceStartMs = clock.getMonotonicMs();
    }
  };
}

/** Like `items.map(mapItem)`, but yields to the event loop as it goes. */
export async function mapInTimeSlices<Item, Result>(
  clock: Clock,
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const yieldIfSliceExpired = createTimeSlicer(clock);
  const results: Result[] = [];
  for (const item of items) {
    // Before the item, so that a single one does not wait for a timer, which
    // Android freezes in the background.
    await yieldIfSliceExpired();
    results.push(mapItem(item));
  }
  return results;
}
