import { useRef, useState } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";
import type { AppContext } from "@/lib/app-context";
import { showError } from "@/lib/messages";

export type Action<Arguments extends unknown[]> = {
  run(...args: Arguments): void;
  isRunning: boolean;
};

/**
 * Wraps an asynchronous user action. A failure appears in the message bar, and a
 * call while the action runs is ignored, so a double tap acts once.
 */
export function useAction<Arguments extends unknown[] = []>(
  action: (context: AppContext, ...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const context = useAppContext();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap before the next render.
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(context, ...args);
    } catch (error) {
      showError(context.store, error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
