/** A double of expo-sharing 57. */
import { File } from "@/test/doubles/expo-file-system";
import { createNativeDialog } from "@/test/doubles/native-dialog";

export const shareAsync = createNativeDialog(
  (uri: string, _options: { mimeType: string }) => {
    if (!uri.startsWith("file://") || !new File(uri).exists) {
      throw new Error(`Not a readable local file: ${uri}`);
    }
  },
);
