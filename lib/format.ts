/** Formats 100 as "1:40" and 3725 as "1:02:05". */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, "0");
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats to the nearest minute: "45 s", "32 min", "1 h 5 min". */
export function formatApproximateDuration(durationSec: number): string {
  if (Math.round(durationSec) < 60) {
    return `${Math.round(durationSec)} s`;
  }
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

const integerFormat = new Intl.NumberFormat("en-US");

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Formats as "1 track" or "1,500 tracks". */
export function formatCount(
  count: number,
  singularNoun: string,
  pluralNoun = `${singularNoun}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Formats with an explicit sign: "+2", "0", "−1.5". */
export function formatSigned(value: number, decimalCount = 0): string {
  const magnitude = Math.abs(value).toFixed(decimalCount);
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${value > 0 ? "+" : "−"}${magnitude}`;
}

/** Formats in the decimal units of system settings: "412 MB", "1.5 GB". */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / 1e6);
  return megabytes < 1000
    ? `${megabytes} MB`
    : `${(megabytes / 1000).toFixed(1)} GB`;
}
