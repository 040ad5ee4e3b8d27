/** A double of expo-document-picker 57. */
import { Platform } from "react-native";

import { fakeDisk, Paths } from "@/test/doubles/expo-file-system";
import { createNativeDialog } from "@/test/doubles/native-dialog";

type PickedFile = { name: string; content: string | Buffer; hasSize?: boolean };

/** `files` is the user's next selection. An empty one cancels the picker. */
export const fakeSelection = { files: [] as PickedFile[] };

export const PICKER_CACHE_URI = `${Paths.cache.uri}DocumentPicker`;

export function getOriginalUri(index: number) {
  return Platform.OS === "android"
    ? `content://com.android.providers.media.documents/document/audio%3A${index}`
    : `file:///app/tmp/Inbox/${index}`;
}

export const getDocumentAsync = createNativeDialog(
  ({ multiple = false, copyToCacheDirectory = true }) => {
    const files = fakeSelection.files.slice(0, multiple ? undefined : 1);
    const assets = files.map(({ name, content, hasSize = true }, index) => {
      let uri = getOriginalUri(index);
      fakeDisk.addEntry(uri, content);
      if (copyToCacheDirectory) {
        uri = `${PICKER_CACHE_URI}/${index}`;
        fakeDisk.addEntry(PICKER_CACHE_URI, null);
        fakeDisk.addEntry(uri, content);
      }
      const unknownSize = Platform.OS === "ios" ? 0 : undefined;
      return { uri, name, size: hasSize ? content.length : unknownSize };
    });
    return assets.length > 0
      ? { canceled: false, assets }
      : { canceled: true, assets: null };
  },
);
