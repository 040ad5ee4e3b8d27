import { z } from "zod";

import { DANCE_IDS } from "@/lib/dances/catalog";

/** One track of one dance. A swipe or a chained track adds another item. */
const logItemSchema = z.object({
  /** The indexes are zero-based; `danceIndex` is within the round. */
  roundIndex: z.int().nonnegative(),
  danceIndex: z.int().nonnegative(),
  heatIndex: z.int().nonnegative(),
  danceId: z.enum(DANCE_IDS),
  danceName: z.string(),
  /** `trackId` is `null` and `trackTitle` is empty for "noMusic". */
  trackId: z.string().nullable(),
  trackTitle: z.string(),
  playedSec: z.number().nonnegative(),
  outcome: z.enum(["played", "skipped", "noMusic"]),
});

export const logEntrySchema = z.object({
  id: z.string().min(1),
  templateName: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  /**
   * An entry is stored as "aborted" until its round completes, so the entry of
   * a killed app needs no repair.
   */
  status: z.enum(["completed", "aborted"]),
  items: z.array(logItemSchema),
});

export type LogItem = z.infer<typeof logItemSchema>;
export type LogEntry = z.infer<typeof logEntrySchema>;
