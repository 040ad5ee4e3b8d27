import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import {
  deleteIfExists,
  prepareDocumentFile,
} from "@/lib/device/document-files";
import { createExclusivePresenter } from "@/lib/device/exclusive-dialog";
import { createSourceDirectory } from "@/lib/device/source-directory";
import type { FilePicker, SourceDirectory, SourceFile } from "@/lib/services";

/** Where expo-document-picker puts its copies, inside the cache directory. */
const PICKER_CACHE_DIRECTORY = "DocumentPicker";

/** The error codes of a cancelled directory picker on Android and on iOS. */
const CANCELLATION_CODES: unknown[] = [
  "ERR_PICKER_CANCELLED",
  "ERR_FILE_PICKING_CANCELLED",
];

/**
 * On iOS the picker's own files are short-lived, so it copies them to the
 * cache. On Android that copy would block the UI thread, so the URI is the
 * user's original, which a move would delete.
 */
const PICKS_CACHE_COPIES = Platform.OS === "ios";

function createSourceFile(asset: DocumentPickerAsset): SourceFile {
  return {
    kind: "file",
    name: asset.name,
    // iOS reports an unknown size as 0.
    sizeBytes: asset.size || null,
    async copyTo(path) {
      const source = new File(asset.uri);
      const target = prepareDocumentFile(path);
      await (PICKS_CACHE_COPIES ? source.move(target) : source.copy(target));
    },
  };
}

/** Offers every file, since a MIME type filter hides those that are mistyped. */
async function pickFiles(options: {
  multiple: boolean;
}): Promise<SourceFile[]> {
  const { assets } = await getDocumentAsync({
    ...options,
    type: "*/*",
    copyToCacheDirectory: PICKS_CACHE_COPIES,
  });
  return (assets ?? []).map(createSourceFile);
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    "code" in error &&
    CANCELLATION_CODES.includes(error.code)
  );
}

async function pickDirectory(): Promise<SourceDirectory | null> {
  try {
    return createSourceDirectory(await Directory.pickDirectoryAsync());
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

/** Deletes the copies that a cancelled or rejected import left. For launch. */
export function deletePickerCache(): void {
  deleteIfExists(new Directory(Paths.cache, PICKER_CACHE_DIRECTORY));
}

export function createDeviceFilePicker(): FilePicker {
  const presentDialog = createExclusivePresenter();
  return {
    pickAudioFiles: () => presentDialog(() => pickFiles({ multiple: true })),
    pickDirectory: () => presentDialog(pickDirectory),
    async pickBackupFile() {
      const [file] = await presentDialog(() => pickFiles({ multiple: false }));
      return file ?? null;
    },
  };
}
