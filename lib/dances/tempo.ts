import type { Dance } from "@/lib/dances/catalog";
import { roundToDecimals } from "@/lib/math";

export const MIN_BPM = 20;
export const MAX_BPM = 300;

export const TEMPO_UNITS = ["beats", "bars"] as const;

export type TempoUnit = (typeof TEMPO_UNITS)[number];

export function isValidBpm(bpm: number): boolean {
  return bpm >= MIN_BPM && bpm <= MAX_BPM;
}

export function convertToBarsPerMinute(bpm: number, dance: Dance): number {
  return bpm / dance.beatsPerBar;
}

/** Returns the signed distance from the target: 0.02 is 2% too fast. */
export function computeTempoDeviation(bpm: number, dance: Dance): number {
  return (bpm - dance.targetBpm) / dance.targetBpm;
}

/** Formats as "102 BPM" or "25.5 bars". Without a dance, bars are unknown. */
export function formatTempo(
  bpm: number,
  dance: Dance | null,
  unit: TempoUnit,
): string {
  return unit === "bars" && dance !== null
    ? `${roundToDecimals(convertToBarsPerMinute(bpm, dance), 1)} bars`
    : `${Math.round(bpm)} BPM`;
}
