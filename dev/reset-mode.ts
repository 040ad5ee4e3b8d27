/** The URL parameters that reset the preview's storage. */
const RESET_MODES = ["fresh", "samples"] as const;

export type ResetMode = (typeof RESET_MODES)[number];

/** Reads the parameter and removes it, so that a reload keeps the data. */
function consumeResetMode(): ResetMode | null {
  const url = new URL(location.href);
  const resetMode = RESET_MODES.find((mode) => url.searchParams.has(mode));
  RESET_MODES.forEach((mode) => url.searchParams.delete(mode));
  history.replaceState(history.state, "", url);
  return resetMode ?? null;
}

export const requestedResetMode = consumeResetMode();
