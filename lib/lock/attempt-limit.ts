import { atom } from "jotai/vanilla";
import { z } from "zod";

import type { AppContext } from "@/lib/app-context";
import { showError } from "@/lib/messages";

const MAX_FAILED_ATTEMPTS = 5;
const BLOCK_DURATION_MS = 30_000;

const ATTEMPTS_KEY = "lockAttempts";

const storedAttemptsSchema = z.object({
  failedCount: z.number(),
  blockedAtEpochMs: z.number().nullable(),
});

type StoredAttempts = z.infer<typeof storedAttemptsSchema>;

const NO_ATTEMPTS: StoredAttempts = { failedCount: 0, blockedAtEpochMs: null };

export type AttemptResult =
  | { status: "correct" }
  | { status: "wrong"; remainingAttemptCount: number }
  | { status: "blocked" };

const failedCountAtom = atom(0);

/** Monotonic, so that setting the clock does not affect a running block. */
export const blockEndMonotonicMsAtom = atom<number | null>(null);

/** Returns 0 when entry is not blocked. */
export function getRemainingBlockMs({ services, store }: AppContext): number {
  const endMs = store.get(blockEndMonotonicMsAtom);
  return endMs === null
    ? 0
    : Math.max(0, endMs - services.clock.getMonotonicMs());
}

export async function loadAttempts(context: AppContext): Promise<void> {
  const json = await context.services.secureStore.readValue(ATTEMPTS_KEY);
  publishAttempts(
    context,
    json === null ? NO_ATTEMPTS : storedAttemptsSchema.parse(JSON.parse(json)),
  );
}

/** Counts an entry of the code or the recovery code against the one limit. */
export async function recordAttempt(
  context: AppContext,
  isCorrect: boolean,
): Promise<AttemptResult> {
  if (getRemainingBlockMs(context) > 0) {
    return { status: "blocked" };
  }
  if (isCorrect) {
    await resetAttempts(context);
    return { status: "correct" };
  }
  const failedCount = context.store.get(failedCountAtom) + 1;
  const remainingAttemptCount = MAX_FAILED_ATTEMPTS - failedCount;
  if (remainingAttemptCount > 0) {
    await saveAttempts(context, { failedCount, blockedAtEpochMs: null });
    return { status: "wrong", remainingAttemptCount };
  }
  const blockedAtEpochMs = context.services.clock.getEpochMs();
  await saveAttempts(context, { failedCount: 0, blockedAtEpochMs });
  return { status: "blocked" };
}

export function resetAttempts(context: AppContext): Promise<void> {
  return saveAttempts(context, NO_ATTEMPTS);
}

/**
 * A failed write is reported and not thrown: the limit still holds in memory,
 * and on a full disk the code must unlock the deletion of tracks.
 */
async function saveAttempts(
  context: AppContext,
  attempts: StoredAttempts,
): Promise<void> {
  publishAttempts(context, attempts);
  await context.services.secureStore
    .writeValue(ATTEMPTS_KEY, JSON.stringify(attempts))
    .catch((error: unknown) => showError(context.store, error));
}

function publishAttempts(
  { services: { clock }, store }: AppContext,
  { failedCount, blockedAtEpochMs }: StoredAttempts,
): void {
  const elapsedMs = clock.getEpochMs() - (blockedAtEpochMs ?? -Infinity);
  // A negative value means that the clock was set back. The real time is then
  // unknown, and blocking again could exceed BLOCK_DURATION_MS.
  const isBlocked = elapsedMs >= 0 && elapsedMs < BLOCK_DURATION_MS;
  store.set(failedCountAtom, failedCount);
  store.set(
    blockEndMonotonicMsAtom,
    isBlocked ? clock.getMonotonicMs() + BLOCK_DURATION_MS - elapsedMs : null,
  );
}
