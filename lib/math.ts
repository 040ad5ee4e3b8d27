export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

/** Averages `values` from `start` to before `end`. An empty range gives NaN. */
export function computeMean(
  values: ArrayLike<number>,
  start = 0,
  end = values.length,
): number {
  let sum = 0;
  for (let index = start; index < end; index++) {
    sum += values[index]!;
  }
  return sum / (end - start);
}
