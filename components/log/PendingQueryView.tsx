import type { ReactNode } from "react";

import type { PendingQuery } from "@/components/log/use-log-query";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { describeError } from "@/lib/errors";

export default function PendingQueryView({
  query,
}: {
  query: PendingQuery;
}): ReactNode {
  if (query.status === "loading") {
    return <StateView artwork="spinner" title="Opening the log" />;
  }
  return (
    <StateView
      artwork="alert-circle-outline"
      tone="error"
      title="The log couldn't be opened"
      message={describeError(query.error)}
    >
      <Button label="Try again" onPress={query.retry} />
    </StateView>
  );
}
