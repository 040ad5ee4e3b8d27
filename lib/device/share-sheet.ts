import { shareAsync } from "expo-sharing";

import { getDocumentFile } from "@/lib/device/document-files";
import { createExclusivePresenter } from "@/lib/device/exclusive-dialog";
import type { ShareSheet } from "@/lib/services";

export function createDeviceShareSheet(): ShareSheet {
  const presentDialog = createExclusivePresenter();
  return {
    shareFile: (path, mimeType) =>
      presentDialog(() => shareAsync(getDocumentFile(path).uri, { mimeType })),
  };
}
