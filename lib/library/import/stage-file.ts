/** Copies one file to the temporary directory and decides what becomes of it. */
import { and, eq } from "drizzle-orm";

import type { AppContext } from "@/lib/app-context";
import { tracksTable } from "@/lib/database/schema";
import {
  isStorageFullError,
  STORAGE_FULL_MESSAGE,
  UserFacingError,
} from "@/lib/errors";
import { createTrack } from "@/lib/library/import/create-track";
import {
  MAX_FILE_SIZE_MB,
  type Rejection,
} from "@/lib/library/import/rejection";
import type { ScannedFile } from "@/lib/library/import/scan-sources";
import { createContentKey, type Track } from "@/lib/library/track";
import type { AudioFormat, FileDigest } from "@/lib/services";
import { MUSIC_DIRECTORY, TEMPORARY_DIRECTORY } from "@/lib/storage-paths";

const BYTES_PER_MB = 1_000_000;
/** Stays free, so that the database can still save the files already copied. */
export const STORAGE_RESERVE_BYTES = 20 * BYTES_PER_MB;

/** A copy in the temporary directory that waits for its batch to be saved. */
export type StagedFile = {
  status: "imported" | "relinked";
  sourcePath: string;
  temporaryPath: string;
  targetPath: string;
  /** The values that this file gives. A relinked track has its stored id. */
  track: Track;
};

export type StagingResult =
  | StagedFile
  | { status: "duplicate"; sourcePath: string; trackId: string }
  | Rejection;

/** The files of the unsaved batch, by `createContentKey`. */
export type StagedFiles = ReadonlyMap<string, StagedFile>;

function isTooLarge(sizeBytes: number): boolean {
  return sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB;
}

/** Decoders choose by the extension, so it follows the content. */
function createMusicPath(
  { services }: AppContext,
  format: AudioFormat,
): string {
  const extension = format === "alac" ? "m4a" : format;
  return `${MUSIC_DIRECTORY}/${services.crypto.createUuid()}.${extension}`;
}

async function findStoredTrack(
  { database }: AppContext,
  { md5, sizeBytes }: FileDigest,
): Promise<Track | undefined> {
  const [track] = await database.runQuery((orm) =>
    orm
      .select()
      .from(tracksTable)
      .where(
        and(eq(tracksTable.md5, md5), eq(tracksTable.sizeBytes, sizeBytes)),
      ),
  );
  return track;
}

async function inspectCopy(
  context: AppContext,
  sourcePath: string,
  temporaryPath: string,
  stagedFiles: StagedFiles,
): Promise<StagingResult> {
  const { fileStore, tagReader, playableFormats } = context.services;
  // The picker's size may be absent or stale.
  const sizeBytes = await fileStore.getFileSize(temporaryPath);
  if (sizeBytes === 0 || isTooLarge(sizeBytes)) {
    const cause = sizeBytes === 0 ? "empty" : "tooLarge";
    return { status: "rejected", sourcePath, cause };
  }

  const digest = await fileStore.computeDigest(temporaryPath);
  const stagedTrack = stagedFiles.get(createContentKey(digest))?.track;
  if (stagedTrack) {
    return { status: "duplicate", sourcePath, trackId: stagedTrack.id };
  }
  const storedTrack = await findStoredTrack(context, digest);
  const storedPath =
    storedTrack?.fileUri && (await fileStore.hasFile(storedTrack.fileUri))
      ? storedTrack.fileUri
      : null;
  if (storedTrack && storedPath && !storedTrack.isMissing) {
    return { status: "duplicate", sourcePath, trackId: storedTrack.id };
  }

  const result = await tagReader.readTags(temporaryPath);
  if (!result.isReadable || !playableFormats.includes(result.tags.format)) {
    const cause = result.isReadable ? "unsupportedFormat" : result.cause;
    return { status: "rejected", sourcePath, cause };
  }
  const track = createTrack(context, sourcePath, digest, result.tags);
  return {
    status: storedTrack ? "relinked" : "imported",
    sourcePath,
    temporaryPath,
    targetPath: storedPath ?? createMusicPath(context, result.tags.format),
    track: { ...track, id: storedTrack?.id ?? track.id },
  };
}

/** Throws only for a full disk. Any other fault rejects just this file. */
export async function stageFile(
  context: AppContext,
  { file, sourcePath }: ScannedFile,
  stagedFiles: StagedFiles,
): Promise<StagingResult> {
  const { fileStore, crypto } = context.services;
  const sizeBytes = file.sizeBytes ?? 0;
  if (isTooLarge(sizeBytes)) {
    return { status: "rejected", sourcePath, cause: "tooLarge" };
  }
  if (
    (await fileStore.getAvailableBytes()) <
    sizeBytes + STORAGE_RESERVE_BYTES
  ) {
    throw new UserFacingError(STORAGE_FULL_MESSAGE);
  }

  const temporaryPath = `${TEMPORARY_DIRECTORY}/${crypto.createUuid()}`;
  let result: StagingResult | undefined;
  try {
    await file.copyTo(temporaryPath);
    result = await inspectCopy(context, sourcePath, temporaryPath, stagedFiles);
    return result;
  } catch (error) {
    if (isStorageFullError(error)) {
      throw error;
    }
    return { status: "rejected", sourcePath, cause: "unreadable" };
  } finally {
    if (!(result && "temporaryPath" in result)) {
      await fileStore.deleteFile(temporaryPath);
    }
  }
}
