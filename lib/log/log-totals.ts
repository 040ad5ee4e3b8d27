import type { LogItem } from "@/lib/log/log-entry";

export type LogTotals = {
  /** The rounds that were started. A final can have up to ten. */
  roundCount: number;
  /** Each heat counts as a dance. A change of track within a dance does not. */
  danceCount: number;
  dancedSec: number;
};

/** The items of one dance: one for each track that played in it. */
export type DanceItems = [LogItem, ...LogItem[]];

function isSameDance(first: LogItem, second: LogItem): boolean {
  return (
    first.roundIndex === second.roundIndex &&
    first.danceIndex === second.danceIndex &&
    first.heatIndex === second.heatIndex
  );
}

/** `items` must be in playback order, which the result keeps. */
export function groupItemsByDance(items: readonly LogItem[]): DanceItems[] {
  const dances: DanceItems[] = [];
  for (const item of items) {
    const currentDance = dances.at(-1);
    if (currentDance && isSameDance(currentDance[0], item)) {
      currentDance.push(item);
    } else {
      dances.push([item]);
    }
  }
  return dances;
}

export function computeLogTotals(items: readonly LogItem[]): LogTotals {
  return {
    roundCount: (items.at(-1)?.roundIndex ?? 0) + 1,
    danceCount: groupItemsByDance(items).length,
    dancedSec: items.reduce((totalSec, item) => totalSec + item.playedSec, 0),
  };
}

export function sumLogTotals(totals: readonly LogTotals[]): LogTotals {
  const sum = { roundCount: 0, danceCount: 0, dancedSec: 0 };
  for (const { roundCount, danceCount, dancedSec } of totals) {
    sum.roundCount += roundCount;
    sum.danceCount += danceCount;
    sum.dancedSec += dancedSec;
  }
  return sum;
}
