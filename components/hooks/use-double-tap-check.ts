import { useRef } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function to call on each tap, which tells whether it is the second
 * of a double tap. For controls whose second tap would undo or compound the
 * first, or hit another item. Taps with different keys are no double tap.
 */
export function useDoubleTapCheck(): (key?: number) => boolean {
  const { clock } = useAppContext().services;
  const firstTapRef = useRef({ key: 0, timeMs: -Infinity });
  return (key = 0) => {
    const timeMs = clock.getMonotonicMs();
    const firstTap = firstTapRef.current;
    const isDoubleTap =
      key === firstTap.key && timeMs - firstTap.timeMs < DOUBLE_TAP_INTERVAL_MS;
    if (!isDoubleTap) {
      firstTapRef.current = { key, timeMs };
    }
    return isDoubleTap;
  };
}
