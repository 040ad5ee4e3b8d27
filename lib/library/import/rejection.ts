import type { TagReadFailure } from "@/lib/services";

export const MAX_FILE_SIZE_MB = 300;
export const MAX_DIRECTORY_DEPTH = 16;

export type RejectionCause =
  TagReadFailure | "empty" | "tooLarge" | "unreadable" | "tooDeep";

export const REJECTION_MESSAGES: Record<RejectionCause, string> = {
  notAudio: "Not an audio file.",
  corrupt: "The file is damaged or incomplete.",
  protected: "Copy-protected, so only the app it came from can play it.",
  unsupportedFormat:
    "This device can't play this format. Convert it to MP3 or M4A.",
  empty: "The file is empty.",
  tooLarge: `Too large: over ${MAX_FILE_SIZE_MB} MB.`,
  unreadable:
    "Couldn't be read. If it's in cloud storage, download it to this device first.",
  tooDeep: `This folder is more than ${MAX_DIRECTORY_DEPTH} levels deep. Import it on its own.`,
};

export type Rejection = {
  status: "rejected";
  sourcePath: string;
  cause: RejectionCause;
};
