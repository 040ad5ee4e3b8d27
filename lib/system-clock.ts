import type { Clock } from "@/lib/services";

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startInterval(callback, intervalMs) {
    const intervalId = setInterval(callback, intervalMs);
    return () => clearInterval(intervalId);
  },
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
