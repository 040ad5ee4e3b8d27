import { deleteDatabaseAsync } from "expo-sqlite";

import type { ResetMode } from "@/dev/reset-mode";
import { openBlobStore } from "@/dev/services/blob-store";
import { createPreviewServices } from "@/dev/services/create-preview-services";
import { DATABASE_NAME } from "@/lib/device/sql-driver";
import type { AppServices } from "@/lib/services";

/** Written last, so that an interrupted first launch starts again. */
const INITIALIZED_KEY = "preview.isInitialized";

/** The first launch in a browser profile is the same as `?samples`. */
export async function preparePreview(
  resetMode: ResetMode | null,
): Promise<AppServices> {
  const blobStore = await openBlobStore();
  const services = createPreviewServices(blobStore);
  if (resetMode === null && localStorage.getItem(INITIALIZED_KEY) !== null) {
    return services;
  }
  // First, because it fails while another tab has the database open.
  await deleteDatabaseAsync(DATABASE_NAME);
  localStorage.clear();
  await blobStore.deleteByPrefix("");
  localStorage.setItem(INITIALIZED_KEY, "true");
  return services;
}
