import type { RandomSource } from "@/lib/services";

export const systemRandom: RandomSource = { getFraction: () => Math.random() };
