import { formatISO } from "date-fns/formatISO";

import type { AppContext } from "@/lib/app-context";
import { TEMPORARY_DIRECTORY } from "@/lib/storage-paths";

/**
 * Writes `text` under a dated file name and returns its path. The file stays
 * until the next launch, because Android's mail apps read attachments late.
 */
export async function writeExportFile(
  { services }: AppContext,
  { name, extension }: { name: string; extension: string },
  text: string,
): Promise<string> {
  const date = formatISO(services.clock.getEpochMs(), {
    representation: "date",
  });
  const path = `${TEMPORARY_DIRECTORY}/exports/final-six-${name}-${date}.${extension}`;
  await services.fileStore.writeText(path, text);
  return path;
}
