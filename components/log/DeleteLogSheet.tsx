import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import type { AppContext } from "@/lib/app-context";

type DeleteLogSheetProps = {
  title: string;
  message: string;
  onDelete(context: AppContext): Promise<void>;
  onClose(): void;
};

/** Asks before it calls `onDelete`, and stays open if that fails. */
export default function DeleteLogSheet({
  title,
  message,
  onDelete,
  onClose,
}: DeleteLogSheetProps): ReactNode {
  const deletion = useAction(async (context) => {
    await onDelete(context);
    onClose();
  });
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmLabel="Delete"
      isDestructive
      isLoading={deletion.isRunning}
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  );
}
