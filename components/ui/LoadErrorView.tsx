import type { ReactNode } from "react";

import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { describeError } from "@/lib/errors";

type LoadErrorViewProps = { title: string; error: unknown; onRetry(): void };

export default function LoadErrorView({
  title,
  error,
  onRetry,
}: LoadErrorViewProps): ReactNode {
  return (
    <StateView
      artwork="alert-circle-outline"
      tone="error"
      title={title}
      message={describeError(error)}
    >
      <Button label="Try again" onPress={onRetry} />
    </StateView>
  );
}
