import { deleteDatabaseAsync } from "expo-sqlite";

import { seedGeneratedLibrary } from "@/dev/generated-library/seed-generated-library";
import type { ResetMode } from "@/dev/reset-mode";
import { seedSamples } from "@/dev/sample-library/seed-samples";
import { openBlobStore, type BlobStore } from "@/dev/services/blob-store";
import { createPreviewServices } from "@/dev/services/create-preview-services";
import { rethrowOpenError } from "@/dev/services/sql-driver";
import { createAppContext } from "@/lib/create-app-context";
import { DATABASE_NAME } from "@/lib/device/sql-driver";
import type { AppServices } from "@/lib/services";

/** Written last, so that an interrupted first launch starts again. */
const INITIALIZED_KEY = "preview.isInitialized";

async function seedStorage(
  services: AppServices,
  blobStore: BlobStore,
  resetMode: ResetMode,
): Promise<void> {
  const context = await createAppContext(services);
  try {
    if (resetMode.kind === "tracks") {
      await seedGeneratedLibrary(context, resetMode.trackCount);
    } else if (resetMode.kind === "samples") {
      await seedSamples(context, (path, bytes) =>
        blobStore.writeBlob(path, new Blob([bytes])),
      );
    }
  } finally {
    await context.database.close();
  }
}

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
  await deleteDatabaseAsync(DATABASE_NAME).catch(rethrowOpenError);
  localStorage.clear();
  await blobStore.deleteByPrefix("");
  await seedStorage(services, blobStore, resetMode ?? { kind: "samples" });
  localStorage.setItem(INITIALIZED_KEY, "true");
  return services;
}
