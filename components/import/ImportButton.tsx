import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { useImport } from "@/components/import/use-import";
import Button, { type ButtonProps } from "@/components/ui/Button";
import ToolbarButton from "@/components/ui/ToolbarButton";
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

type ImportButtonProps = { label?: string; isInToolbar?: boolean };

/** Starts an import. While one runs, it shows and reopens its progress. */
export default function ImportButton({
  label = "Import",
  isInToolbar = false,
}: ImportButtonProps): ReactNode {
  const openImport = useImport();
  const percent = useAtomValue(importPercentAtom);
  const isImporting = percent !== null;
  const icon = isImporting ? "progress-download" : "plus";
  const buttonProps: ButtonProps = {
    icon,
    label: isImporting ? `${percent}%` : label,
    accessibilityLabel: isImporting ? `Importing, ${percent}%` : label,
    onPress: openImport.run,
  };
  return isInToolbar ? (
    <ToolbarButton {...buttonProps} compactIcon={icon} />
  ) : (
    <Button {...buttonProps} />
  );
}
