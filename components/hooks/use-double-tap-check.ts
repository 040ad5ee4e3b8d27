import { useRef } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a function to call on each tap, which tells whether it is the second
 * of a double tap. For controls where a tap brings another item under the finger.
 */
export function useDoubleTapCheck(): () => boolean {
  const { clock } = useAppContext().services;
  const firstTapMsRef = useRef(-Infinity);
  return () => {
    const timeMs = clock.getMonotonicMs();
    const isDoubleTap = timeMs - firstTapMsRef.current < DOUBLE_TAP_INTERVAL_MS;
    if (!isDoubleTap) {
      firstTapMsRef.current = timeMs;
    }
    return isDoubleTap;
  };
}
