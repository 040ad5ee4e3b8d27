import type { LogItem } from "@/lib/log/log-entry";

export type LogTotals = {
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
    danceCount: groupItemsByDance(items).length,
    dancedSec: items.reduce((totalSec, item) => totalSec + item.playedSec, 0),
  };
}
