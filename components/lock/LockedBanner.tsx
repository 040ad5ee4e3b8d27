import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import Banner from "@/components/ui/Banner";
import { lockedAreasAtom, requireUnlock } from "@/lib/lock/lock-guard";
import type { LockArea } from "@/lib/lock/lock-record";

/** Offers the keypad on a screen that stays readable while `area` is locked. */
export default function LockedBanner({ area }: { area: LockArea }): ReactNode {
  const isLocked = useAtomValue(lockedAreasAtom).includes(area);
  const unlock = useAction((context) => requireUnlock(context, area));
  return (
    isLocked && (
      <Banner
        icon="lock-outline"
        tone="info"
        text="Changes need the code."
        action={{ label: "Unlock", onPress: unlock.run }}
      />
    )
  );
}
