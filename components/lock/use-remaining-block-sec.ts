import { useAtomValue } from "jotai";
import { useCallback, useSyncExternalStore } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";
import {
  blockEndMonotonicMsAtom,
  getRemainingBlockMs,
} from "@/lib/lock/attempt-limit";

const REFRESH_INTERVAL_MS = 200;

/** Returns the seconds until the code can be entered again, rounded up. */
export function useRemainingBlockSec(): number {
  const context = useAppContext();
  const hasBlock = useAtomValue(blockEndMonotonicMsAtom) !== null;
  const subscribe = useCallback(
    (onChange: () => void) =>
      context.services.clock.startInterval(onChange, REFRESH_INTERVAL_MS),
    [context],
  );
  return useSyncExternalStore(subscribe, () =>
    hasBlock ? Math.ceil(getRemainingBlockMs(context) / 1000) : 0,
  );
}
