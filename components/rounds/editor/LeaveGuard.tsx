import { useNavigation } from "expo-router";
import {
  usePreventRemove,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";

import ConfirmSheet from "@/components/ui/ConfirmSheet";

/** Intercepts the header's button, the back gesture and Android Back alike. */
export default function LeaveGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );
  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="This round has changes that are not saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
