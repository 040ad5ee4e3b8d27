import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import FailureScreen from "@/components/shell/FailureScreen";
import ThemeProviders from "@/components/shell/ThemeProviders";

export default function AppErrorBoundary({
  error,
  retry,
}: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProviders>
      <FailureScreen
        title="Something went wrong"
        error={error}
        onRetry={retry}
      />
    </ThemeProviders>
  );
}
