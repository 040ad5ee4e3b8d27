/** An error whose message is written for users and is shown unchanged. */
export class UserFacingError extends Error {
  name = "UserFacingError";
}

/** The user backed out of an action, so there is nothing to report. */
export class ActionCancelledError extends Error {
  name = "ActionCancelledError";
}

export const STORAGE_FULL_MESSAGE =
  "This device is out of storage. Free up some space and try again.";

// The wording of SQLite, POSIX, iOS and the Web platform, in that order.
const STORAGE_FULL_PATTERN =
  /disk is full|ENOSPC|no space left|enough space|quota/i;

/** drizzle wraps driver errors in one whose message is the failed query. */
function getRootMessage(error: unknown): string {
  if (error instanceof Error && error.cause !== undefined) {
    return getRootMessage(error.cause);
  }
  return error instanceof Error ? error.message : String(error);
}

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(getRootMessage(error));
}

/** Returns the cause of `error` as text for the screen. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (isStorageFullError(error)) {
    return STORAGE_FULL_MESSAGE;
  }
  return `That didn't work. Please try again. (${getRootMessage(error)})`;
}
