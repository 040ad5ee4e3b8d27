import type { ReactNode } from "react";

import type { IconName } from "@/components/ui/Icon";
import PressableRow from "@/components/ui/PressableRow";
import Sheet from "@/components/ui/Sheet";

type MenuItem = {
  label: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
};

type MenuSheetProps = {
  title: string;
  items: readonly MenuItem[];
  onClose(): void;
};

/** Choosing an item calls `onClose`, then the item's `onPress`. */
export default function MenuSheet({
  title,
  items,
  onClose,
}: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {items.map(({ label, subtitle, icon, isDestructive, onPress }) => (
        <PressableRow
          key={label}
          title={label}
          subtitle={subtitle}
          titleColor={isDestructive ? "error" : undefined}
          icon={icon}
          hasChevron={false}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
