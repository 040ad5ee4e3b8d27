import type { ReactNode } from "react";

import type { PendingQuery } from "@/components/log/use-log-query";
import LoadErrorView from "@/components/ui/LoadErrorView";
import LoadingView from "@/components/ui/LoadingView";

export default function PendingQueryView({
  query,
}: {
  query: PendingQuery;
}): ReactNode {
  return query.status === "loading" ? (
    <LoadingView title="Loading your log" />
  ) : (
    <LoadErrorView
      title="Your log didn't load"
      error={query.error}
      onRetry={query.retry}
    />
  );
}
