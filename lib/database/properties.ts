import { eq } from "drizzle-orm";

import type { Orm } from "@/lib/database/database";
import { propertiesTable } from "@/lib/database/schema";

/** Returns the JSON value stored under `key`, or `undefined`. */
export async function readProperty(orm: Orm, key: string): Promise<unknown> {
  const [row] = await orm
    .select()
    .from(propertiesTable)
    .where(eq(propertiesTable.key, key));
  return row?.value;
}

export async function writeProperty(
  orm: Orm,
  key: string,
  value: unknown,
): Promise<void> {
  await orm
    .insert(propertiesTable)
    .values({ key, value })
    .onConflictDoUpdate({ target: propertiesTable.key, set: { value } });
}

export async function deleteProperty(orm: Orm, key: string): Promise<void> {
  await orm.delete(propertiesTable).where(eq(propertiesTable.key, key));
}
