import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import FailureScreen from "@/components/shell/FailureScreen";

export default function AppErrorBoundary({
  error,
  retry,
}: ErrorBoundaryProps): ReactNode {
  return (
    <FailureScreen title="Something went wrong" error={error} onRetry={retry} />
  );
}
