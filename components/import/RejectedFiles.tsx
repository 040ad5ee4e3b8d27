import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";

import RejectionRow from "@/components/import/RejectionRow";
import Divider from "@/components/ui/Divider";
import PressableRow from "@/components/ui/PressableRow";
import RowGroup from "@/components/ui/RowGroup";
import Sheet from "@/components/ui/Sheet";
import { formatCount } from "@/lib/format";
import type { Rejection } from "@/lib/library/import/rejection";

const MAX_INLINE_ROW_COUNT = 3;

/** Lists a few rejected files inline, and more in a sheet of their own. */
export default function RejectedFiles({
  rejections,
}: {
  rejections: readonly Rejection[];
}): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  if (rejections.length <= MAX_INLINE_ROW_COUNT) {
    return (
      <RowGroup>
        {rejections.map((rejection, index) => (
          <RejectionRow key={index} rejection={rejection} />
        ))}
      </RowGroup>
    );
  }
  const title = `${formatCount(rejections.length, "file")} not imported`;
  return (
    <>
      <RowGroup>
        <PressableRow
          icon="file-alert-outline"
          title={title}
          subtitle="See which, and why"
          onPress={() => setIsListOpen(true)}
        />
      </RowGroup>
      {isListOpen && (
        <Sheet title={title} layout="list" onClose={() => setIsListOpen(false)}>
          <FlashList
            tabIndex={0}
            data={rejections}
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => <RejectionRow rejection={item} />}
          />
        </Sheet>
      )}
    </>
  );
}
