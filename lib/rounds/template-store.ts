import { eq } from "drizzle-orm";
import { atom } from "jotai/vanilla";

import type { AppContext, AppStore } from "@/lib/app-context";
import { upsertById } from "@/lib/arrays";
import type { Transaction } from "@/lib/database/database";
import { breakTracksTable, templatesTable } from "@/lib/database/schema";
import { replaceTrackIds, selectTrackIds } from "@/lib/database/track-lists";
import { UserFacingError } from "@/lib/errors";
import { roundTemplateSchema, type RoundTemplate } from "@/lib/rounds/template";

export const templatesAtom = atom<readonly RoundTemplate[]>([]);

export function findTemplate(
  store: AppStore,
  templateId: string,
): RoundTemplate | undefined {
  return store.get(templatesAtom).find(({ id }) => id === templateId);
}

export function getExistingTemplate(
  store: AppStore,
  templateId: string,
): RoundTemplate {
  const template = findTemplate(store, templateId);
  if (!template) {
    throw new UserFacingError("This round has been deleted.");
  }
  return template;
}

export async function loadTemplates({
  database,
  store,
}: AppContext): Promise<void> {
  const rows = await database.runQuery((orm) =>
    orm
      .select({
        id: templatesTable.id,
        options: templatesTable.options,
        breakTrackIds: selectTrackIds(breakTracksTable, templatesTable),
      })
      .from(templatesTable),
  );
  store.set(
    templatesAtom,
    rows.map(({ id, options, breakTrackIds }) =>
      roundTemplateSchema.parse({ ...options, id, breakTrackIds }),
    ),
  );
}

/**
 * Inserts or replaces `templates`. Validates them first, since a stored
 * template that is invalid would fail every later launch.
 */
export async function writeTemplates(
  store: AppStore,
  { orm, onCommit }: Transaction,
  templates: readonly RoundTemplate[],
): Promise<void> {
  const validTemplates = roundTemplateSchema.array().parse(templates);
  for (const { id, breakTrackIds, ...options } of validTemplates) {
    await orm
      .insert(templatesTable)
      .values({ id, options })
      .onConflictDoUpdate({ target: templatesTable.id, set: { options } });
    await replaceTrackIds(orm, breakTracksTable, id, breakTrackIds);
  }
  onCommit(() =>
    store.set(templatesAtom, (stored) => upsertById(stored, validTemplates)),
  );
}

export async function removeTemplate(
  store: AppStore,
  { orm, onCommit }: Transaction,
  templateId: string,
): Promise<void> {
  await orm.delete(templatesTable).where(eq(templatesTable.id, templateId));
  onCommit(() =>
    store.set(templatesAtom, (templates) =>
      templates.filter(({ id }) => id !== templateId),
    ),
  );
}
