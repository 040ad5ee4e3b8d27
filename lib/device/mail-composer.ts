import { composeAsync, isAvailableAsync } from "expo-mail-composer";

import { getDocumentFile } from "@/lib/device/document-files";
import { createExclusivePresenter } from "@/lib/device/exclusive-dialog";
import type { MailComposer } from "@/lib/services";

export function createDeviceMailComposer(): MailComposer {
  const presentDialog = createExclusivePresenter();
  return {
    isAvailable: () => isAvailableAsync(),
    async composeMessage({ attachmentPath, ...message }) {
      const attachments = [getDocumentFile(attachmentPath).uri];
      // The status is dropped because Android always answers "sent".
      await presentDialog(() => composeAsync({ ...message, attachments }));
    },
  };
}
