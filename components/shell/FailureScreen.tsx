import type { ReactNode } from "react";

import Button from "@/components/ui/Button";
import Screen from "@/components/ui/Screen";
import StateView from "@/components/ui/StateView";
import { describeError } from "@/lib/errors";

type FailureScreenProps = { title: string; error: unknown; onRetry(): void };

export default function FailureScreen({
  title,
  error,
  onRetry,
}: FailureScreenProps): ReactNode {
  return (
    <Screen>
      <StateView
        artwork="alert-circle-outline"
        tone="error"
        title={title}
        message={`${describeError(error)}\n\nYour music and rounds have not been changed.`}
      >
        <Button label="Try again" onPress={onRetry} />
      </StateView>
    </Screen>
  );
}
