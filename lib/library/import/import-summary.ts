import { DANCE_IDS, type DanceId } from "@/lib/dances/catalog";
import type { ImportReport } from "@/lib/library/import/import-audio-files";
import type { Rejection } from "@/lib/library/import/rejection";
import type { Track } from "@/lib/library/track";

export type DanceCount = { danceId: DanceId; trackCount: number };

export type ImportSummary = {
  importedCount: number;
  relinkedCount: number;
  duplicateCount: number;
  rejections: Rejection[];
  /** The imported and relinked tracks by dance, in the catalog's order. */
  danceCounts: DanceCount[];
};

export function summarizeImport(
  { results }: ImportReport,
  tracksById: ReadonlyMap<string, Track>,
): ImportSummary {
  const statusCounts = { imported: 0, relinked: 0, duplicate: 0, rejected: 0 };
  const countsByDanceId = new Map<DanceId, number>();
  for (const result of results) {
    statusCounts[result.status]++;
    const isAdded =
      result.status === "imported" || result.status === "relinked";
    const danceId = isAdded && tracksById.get(result.trackId)?.danceId;
    if (danceId) {
      countsByDanceId.set(danceId, (countsByDanceId.get(danceId) ?? 0) + 1);
    }
  }
  return {
    importedCount: statusCounts.imported,
    relinkedCount: statusCounts.relinked,
    duplicateCount: statusCounts.duplicate,
    rejections: results.filter((result) => result.status === "rejected"),
    danceCounts: DANCE_IDS.map((danceId) => ({
      danceId,
      trackCount: countsByDanceId.get(danceId) ?? 0,
    })).filter(({ trackCount }) => trackCount > 0),
  };
}
