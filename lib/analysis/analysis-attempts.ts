/**
 * Protects against a file that crashes the app while it is decoded. A crash
 * cannot be told from the user closing the app, so a track gets one retry.
 */
import { eq } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "@/lib/database/database";
import { readProperty, writeProperty } from "@/lib/database/properties";
import { tracksTable } from "@/lib/database/schema";
import type { Track } from "@/lib/library/track";

const RETRIED_TRACK_IDS_KEY = "retriedAnalysisTrackIds";

const trackIdsSchema = z.array(z.string()).default([]);

/**
 * Stores that the analysis of `track` starts. Resolves `false` instead when it
 * was already interrupted twice.
 *
 * The status "running" is written for the next launch only. Publishing it would
 * make every view of the library recompute one more time per track.
 */
export function registerAttempt(
  database: Database,
  track: Track,
): Promise<boolean> {
  return database.runTransaction(async ({ orm }) => {
    if (track.analysisStatus === "running") {
      const retriedIds = trackIdsSchema.parse(
        await readProperty(orm, RETRIED_TRACK_IDS_KEY),
      );
      if (retriedIds.includes(track.id)) {
        return false;
      }
      await writeProperty(orm, RETRIED_TRACK_IDS_KEY, [
        ...retriedIds,
        track.id,
      ]);
    }
    await orm
      .update(tracksTable)
      .set({ analysisStatus: "running" })
      .where(eq(tracksTable.id, track.id));
    return true;
  });
}
