import type { ReactNode } from "react";

import Banner from "@/components/ui/Banner";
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
        message="Your music and rounds have not been changed."
      >
        <Banner
          tone="neutral"
          icon="information-outline"
          text={describeError(error)}
        />
        <Button label="Try again" onPress={onRetry} />
      </StateView>
    </Screen>
  );
}
