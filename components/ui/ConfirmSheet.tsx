import type { ReactNode } from "react";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import Sheet from "@/components/ui/Sheet";

type ConfirmSheetProps = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Details between the message and the buttons. */
  children?: ReactNode;
};

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onCancel}>
      {message !== undefined && <AppText color="textMuted">{message}</AppText>}
      {children}
      <ButtonRow>
        <Button label={cancelLabel} variant="tonal" onPress={onCancel} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Sheet>
  );
}
