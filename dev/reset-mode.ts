/** What the preview's storage holds after a reset. */
export type ResetMode =
  { kind: "fresh" | "samples" } | { kind: "tracks"; trackCount: number };

/** The URL parameters: `?fresh`, `?samples` and `?tracks=15000`. */
const RESET_PARAMETERS = ["fresh", "samples", "tracks"] as const;

/** Reads the parameter and removes it, so that a reload keeps the data. */
function consumeResetMode(): ResetMode | null {
  const url = new URL(location.href);
  const kind = RESET_PARAMETERS.find((name) => url.searchParams.has(name));
  const trackCount = Number(url.searchParams.get("tracks"));
  RESET_PARAMETERS.forEach((name) => url.searchParams.delete(name));
  history.replaceState(history.state, "", url);
  if (kind === undefined) {
    return null;
  }
  return kind === "tracks" ? { kind, trackCount } : { kind };
}

export const requestedResetMode = consumeResetMode();
