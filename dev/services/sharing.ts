import type { BlobStore } from "@/dev/services/blob-store";
import type { MailComposer, ShareSheet } from "@/lib/services";

/** A device with no mail account: a mailto: link cannot carry an attachment. */
export const browserMailComposer: MailComposer = {
  isAvailable: async () => false,
  async composeMessage() {
    throw new Error("The browser preview has no mail account.");
  },
};

/** Shares a file as a download. */
export function createBrowserShareSheet(blobStore: BlobStore): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      const blob = new Blob([await blobStore.readBlob(path)], {
        type: mimeType,
      });
      const link = document.createElement("a");
      link.href = URL.createObjectURL(blob);
      link.download = path.slice(path.lastIndexOf("/") + 1);
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
