import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";

import LinkRow from "@/components/settings/LinkRow";
import Divider from "@/components/ui/Divider";
import Sheet from "@/components/ui/Sheet";
import { getLicenseUrl, PACKAGE_NOTICES } from "@/lib/settings/notices";

export default function PackageNoticesSheet({
  onClose,
}: {
  onClose(): void;
}): ReactNode {
  return (
    <Sheet title="Libraries" layout="list" onClose={onClose}>
      <FlashList
        data={PACKAGE_NOTICES}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { name, license, copyright } }) => (
          <LinkRow
            title={name}
            subtitle={`${license}\n${copyright}`.trim()}
            url={getLicenseUrl(license)}
          />
        )}
      />
    </Sheet>
  );
}
