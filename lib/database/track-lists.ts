import { eq, sql, type SQL } from "drizzle-orm";

import { insertRows } from "@/lib/database/bulk";
import type { Orm } from "@/lib/database/database";
import type {
  TrackListOwnerTable,
  TrackListTable,
} from "@/lib/database/schema";

/** Returns a subquery for the ordered track ids of each row of `ownerTable`. */
export function selectTrackIds(
  listTable: TrackListTable,
  ownerTable: TrackListOwnerTable,
): SQL<string[]> {
  return sql`(
    select json_group_array(trackId order by position)
    from ${listTable} where ownerId = ${ownerTable}.id
  )`.mapWith((json: string): string[] => JSON.parse(json));
}

/** `trackIds` must be unique ids of stored tracks. */
export async function replaceTrackIds(
  orm: Orm,
  listTable: TrackListTable,
  ownerId: string,
  trackIds: readonly string[],
): Promise<void> {
  await orm.delete(listTable).where(eq(listTable.ownerId, ownerId));
  await insertRows(
    orm,
    listTable,
    trackIds.map((trackId, position) => ({ ownerId, trackId, position })),
  );
}
