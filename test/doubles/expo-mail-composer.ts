/** A double of expo-mail-composer 57. */
import { File } from "@/test/doubles/expo-file-system";
import { createNativeDialog } from "@/test/doubles/native-dialog";

export const isAvailableAsync = jest.fn(async () => true);

export const composeAsync = createNativeDialog(
  ({ attachments }: { attachments: string[] }) => {
    if (!attachments.every((uri) => new File(uri).exists)) {
      throw new Error("An attachment is not readable.");
    }
    return { status: "sent" };
  },
);
