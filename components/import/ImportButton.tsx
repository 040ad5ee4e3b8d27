import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useImport } from "@/components/import/use-import";
import Button, { type ButtonProps } from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import {
  getProgressFraction,
  importJobAtom,
} from "@/lib/library/import/import-job";

const importPercentAtom = atom((get) => {
  const job = get(importJobAtom);
  return job.state === "running"
    ? Math.floor(getProgressFraction(job.progress) * 100)
    : null;
});

type ImportButtonProps = Partial<
  Pick<ButtonProps, "label" | "variant" | "icon" | "style">
> & { isIconOnly?: boolean };

/** Starts an import. While one runs, it shows and reopens its progress. */
export default function ImportButton({
  label = "Import",
  icon = "plus",
  isIconOnly = false,
  ...buttonProps
}: ImportButtonProps): ReactNode {
  const openImport = useImport();
  const percent = useAtomValue(importPercentAtom);
  const isImporting = percent !== null;
  const currentIcon = isImporting ? "progress-download" : icon;
  const accessibilityLabel = isImporting ? `Importing, ${percent}%` : label;
  return isIconOnly ? (
    <IconButton
      variant="primary"
      {...buttonProps}
      icon={currentIcon}
      label={accessibilityLabel}
      onPress={openImport.run}
    />
  ) : (
    <Button
      {...buttonProps}
      icon={currentIcon}
      label={isImporting ? `${percent}%` : label}
      accessibilityLabel={accessibilityLabel}
      onPress={openImport.run}
    />
  );
}
