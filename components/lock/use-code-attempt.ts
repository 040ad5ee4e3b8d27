import { useState } from "react";

import { useAction } from "@/components/hooks/use-action";
import { useRemainingBlockSec } from "@/components/lock/use-remaining-block-sec";
import type { AppContext } from "@/lib/app-context";
import { describeError } from "@/lib/errors";
import { formatCount } from "@/lib/format";
import type { AttemptResult } from "@/lib/lock/attempt-limit";

type CodeAttempt = {
  submit(text: string): void;
  /** Why the last attempt failed, or why none can be made now. */
  error: string | undefined;
  remainingBlockSec: number;
};

/** Submits the code or the recovery code, and describes a refusal. */
export function useCodeAttempt(
  verify: (context: AppContext, text: string) => Promise<AttemptResult>,
): CodeAttempt {
  const [error, setError] = useState<string>();
  const remainingBlockSec = useRemainingBlockSec();
  const attempt = useAction(async (context, text: string) => {
    setError(undefined);
    try {
      const result = await verify(context, text);
      if (result.status === "wrong") {
        const tries = formatCount(result.remainingAttemptCount, "try", "tries");
        setError(`Wrong code. ${tries} left.`);
      }
      if (result.status !== "correct") {
        context.services.haptics.playEffect("error");
      }
    } catch (cause) {
      setError(describeError(cause));
    }
  });
  return {
    submit: attempt.run,
    error: remainingBlockSec > 0 ? "Too many tries. Please wait." : error,
    remainingBlockSec,
  };
}
