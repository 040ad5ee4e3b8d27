import type { ReactNode } from "react";

import Statistics from "@/components/ui/Statistics";
import { formatInteger } from "@/lib/format";
import type { ImportSummary } from "@/lib/library/import/import-summary";
import { type ColorName } from "@/lib/theme";

type Total = { count: number; label: string; color: ColorName };

export default function ImportTotals({
  summary,
}: {
  summary: ImportSummary;
}): ReactNode {
  const totals: Total[] = [
    { count: summary.importedCount, label: "imported", color: "success" },
    { count: summary.relinkedCount, label: "found again", color: "success" },
    {
      count: summary.duplicateCount,
      label: "already in the library",
      color: "text",
    },
    { count: summary.rejections.length, label: "not imported", color: "error" },
  ];
  return (
    <Statistics
      isCentered
      items={totals
        .filter(({ count }) => count > 0)
        .map(({ count, ...total }) => ({
          ...total,
          value: formatInteger(count),
        }))}
    />
  );
}
