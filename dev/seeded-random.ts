import type { RandomSource } from "@/lib/services";

/** A linear congruential generator: the same `seed` gives the same sequence. */
export function createSeededRandom(seed: number): RandomSource {
  let state = seed;
  return {
    getFraction() {
      state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
      return state / 2 ** 32;
    },
  };
}

export function chooseItem<Item>(
  random: RandomSource,
  items: readonly Item[],
): Item {
  const item = items[Math.floor(random.getFraction() * items.length)];
  if (item === undefined) {
    throw new RangeError("items must not be empty.");
  }
  return item;
}
