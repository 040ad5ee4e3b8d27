import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import { useEdit } from "@/components/hooks/use-edit";
import Banner from "@/components/ui/Banner";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import PressableRow from "@/components/ui/PressableRow";
import ScreenContent from "@/components/ui/ScreenContent";
import Section from "@/components/ui/Section";
import SwitchRow from "@/components/ui/SwitchRow";
import { removeLock, setAreaProtection } from "@/lib/lock/lock-actions";
import { LOCK_AREAS, type LockArea } from "@/lib/lock/lock-record";
import { lockStateAtom } from "@/lib/lock/lock-store";
import { showMessage } from "@/lib/messages";

const AREA_TEXTS: Record<LockArea, { title: string; subtitle: string }> = {
  roundEditing: {
    title: "Round editing",
    subtitle: "Creating, changing and deleting rounds",
  },
  libraryEditing: {
    title: "Library editing",
    subtitle: "Import, playlists, ratings, tempo and deleting tracks",
  },
  settings: {
    title: "Settings",
    subtitle: "Every setting, and deleting log entries",
  },
};

/** The options of a lock that is set. */
export default function LockOptions({
  onChangeCode,
}: {
  onChangeCode(): void;
}): ReactNode {
  const { protectedAreas } = useAtomValue(lockStateAtom);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const protect = useEdit(setAreaProtection);
  const remove = useAction(async (context) => {
    await removeLock(context);
    showMessage(context.store, "Lock removed.");
  });
  return (
    <ScreenContent>
      {protectedAreas.length > 0 ? (
        <Banner
          icon="lock-outline"
          tone="info"
          text="Starting a round never needs the code."
        />
      ) : (
        <Banner
          icon="lock-open-variant-outline"
          text="Nothing is protected. Turn on an area below."
        />
      )}
      <Section
        title="Ask for the code"
        footnote="An area locks again when you leave it, start a round or leave the app."
      >
        {LOCK_AREAS.map((area) => (
          <SwitchRow
            key={area}
            {...AREA_TEXTS[area]}
            value={protectedAreas.includes(area)}
            onChange={(isProtected) => protect(area, isProtected)}
          />
        ))}
      </Section>
      <Section title="Code">
        <PressableRow
          icon="dialpad"
          title="Change code"
          subtitle="You also get a new recovery code"
          onPress={onChangeCode}
        />
        <PressableRow
          icon="lock-open-variant-outline"
          title="Remove lock"
          titleColor="error"
          hasChevron={false}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      </Section>
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove the lock?"
          message="Anyone with this device will be able to change your rounds, music and settings."
          confirmLabel="Remove"
          isDestructive
          onConfirm={remove.run}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </ScreenContent>
  );
}
