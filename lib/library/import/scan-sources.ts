import { UserFacingError } from "@/lib/errors";
import { getExtension, getFileStem } from "@/lib/file-name";
import { formatInteger } from "@/lib/format";
import {
  MAX_DIRECTORY_DEPTH,
  type Rejection,
} from "@/lib/library/import/rejection";
import { compareKeys } from "@/lib/library/search-text";
import type { SourceDirectory, SourceEntry, SourceFile } from "@/lib/services";

export const MAX_IMPORT_FILE_COUNT = 20_000;

const IMAGE_EXTENSIONS = "jpg jpeg png gif bmp webp heic tif tiff";
const PLAYLIST_EXTENSIONS = "m3u m3u8 pls wpl xspf asx zpl cue";
const SKIPPED_EXTENSIONS = new Set(
  `${IMAGE_EXTENSIONS} ${PLAYLIST_EXTENSIONS}`.split(" "),
);
/** Unix's hidden files, and those that Windows hides by an attribute. */
const HIDDEN_NAME_PATTERN = /^\.(?!\.\.)|^(thumbs\.db|desktop\.ini)$/i;

export type ScannedFile = { file: SourceFile; sourcePath: string };

export type ScanResult = { files: ScannedFile[]; rejections: Rejection[] };

/** Awaited after each entry. Resolves `false` to end the scan. */
export type ScanListener = (fileCount: number) => Promise<boolean>;

function isSkipped({ kind, name }: SourceEntry): boolean {
  return (
    HIDDEN_NAME_PATTERN.test(name) ||
    (kind === "file" && SKIPPED_EXTENSIONS.has(getExtension(name)))
  );
}

/** Sorts by stem, so that "Sway" is imported and "Sway (1)" is its duplicate. */
async function listImportableEntries(
  directory: SourceDirectory,
): Promise<SourceEntry[]> {
  const entries = await directory.listEntries();
  return entries
    .filter((entry) => !isSkipped(entry))
    .map((entry) => ({ entry, stem: getFileStem(entry.name) }))
    .sort((first, second) => compareKeys(first.stem, second.stem))
    .map(({ entry }) => entry);
}

/** Lists the files of `sources` and of their subdirectories, without reading any. */
export async function scanSources(
  sources: readonly SourceEntry[],
  onEntryScanned: ScanListener,
): Promise<ScanResult> {
  const files: ScannedFile[] = [];
  const rejections: Rejection[] = [];

  async function scanEntries(
    entries: readonly SourceEntry[],
    parentPath: string,
    depth: number,
  ): Promise<void> {
    for (const entry of entries) {
      // A slash in a name would read as a directory.
      const sourcePath = parentPath + entry.name.replaceAll("/", " ");
      if (!(await onEntryScanned(files.length))) {
        return;
      }
      if (entry.kind === "directory") {
        await scanDirectory(entry, sourcePath, depth);
      } else if (files.length < MAX_IMPORT_FILE_COUNT) {
        files.push({ file: entry, sourcePath });
      } else {
        throw new UserFacingError(
          `That's more than ${formatInteger(MAX_IMPORT_FILE_COUNT)} files. Import one part of your music at a time.`,
        );
      }
    }
  }

  async function scanDirectory(
    directory: SourceDirectory,
    sourcePath: string,
    depth: number,
  ): Promise<void> {
    if (depth > MAX_DIRECTORY_DEPTH) {
      rejections.push({ status: "rejected", sourcePath, cause: "tooDeep" });
      return;
    }
    const [listing] = await Promise.allSettled([
      listImportableEntries(directory),
    ]);
    if (listing.status === "rejected") {
      rejections.push({ status: "rejected", sourcePath, cause: "unreadable" });
      return;
    }
    await scanEntries(listing.value, `${sourcePath}/`, depth + 1);
  }

  await scanEntries(sources, "", 0);
  return { files, rejections };
}
