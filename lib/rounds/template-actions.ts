import type { AppContext } from "@/lib/app-context";
import type { DanceStyle } from "@/lib/dances/catalog";
import { ensureLibraryLoaded, tracksByIdAtom } from "@/lib/library/track-store";
import { requireUnlock } from "@/lib/lock/lock-guard";
import { createDefaultTemplate } from "@/lib/rounds/default-template";
import type { RoundTemplate } from "@/lib/rounds/template";
import { selectedTemplateIdAtom } from "@/lib/rounds/template-list";
import { createCopyName, createUniqueName } from "@/lib/rounds/template-names";
import {
  findTemplate,
  getExistingTemplate,
  removeTemplate,
  templatesAtom,
  writeTemplates,
} from "@/lib/rounds/template-store";

/** Returns an unsaved default template whose name no saved template has. */
export function createTemplateDraft(
  context: AppContext,
  style: DanceStyle,
): RoundTemplate {
  const template = createDefaultTemplate(style, createIdentity(context));
  const name = createUniqueName(
    template.name,
    context.store.get(templatesAtom),
  );
  return { ...template, name };
}

/**
 * Stores and selects `template`. Break tracks deleted, and a use recorded,
 * since the editor read the template take precedence over its values.
 */
export async function saveTemplate(
  context: AppContext,
  template: RoundTemplate,
): Promise<void> {
  const { database, store } = context;
  await requireUnlock(context, "roundEditing");
  if (template.breakTrackIds.length > 0) {
    await ensureLibraryLoaded(context);
  }
  await database.runTransaction((transaction) => {
    const tracksById = store.get(tracksByIdAtom);
    return writeTemplates(store, transaction, [
      {
        ...template,
        breakTrackIds: [...new Set(template.breakTrackIds)].filter((trackId) =>
          tracksById.has(trackId),
        ),
        lastUsedAt: findTemplate(store, template.id)?.lastUsedAt ?? null,
      },
    ]);
  });
  store.set(selectedTemplateIdAtom, template.id);
}

/** Stores and selects an unused copy of the template. */
export async function duplicateTemplate(
  context: AppContext,
  templateId: string,
): Promise<void> {
  const original = getExistingTemplate(context.store, templateId);
  await saveTemplate(context, {
    ...original,
    ...createIdentity(context),
    name: createCopyName(original.name, context.store.get(templatesAtom)),
  });
}

export async function deleteTemplate(
  context: AppContext,
  templateId: string,
): Promise<void> {
  await requireUnlock(context, "roundEditing");
  await context.database.runTransaction((transaction) =>
    removeTemplate(context.store, transaction, templateId),
  );
}

/** Sets `lastUsedAt` to now. Does nothing if the template has been deleted. */
export function markTemplateUsed(
  context: AppContext,
  templateId: string,
): Promise<void> {
  const { database, store } = context;
  return database.runTransaction(async (transaction) => {
    const template = findTemplate(store, templateId);
    if (template) {
      const lastUsedAt = getCurrentTimestamp(context);
      await writeTemplates(store, transaction, [{ ...template, lastUsedAt }]);
    }
  });
}

function createIdentity(
  context: AppContext,
): Pick<RoundTemplate, "id" | "createdAt"> {
  return {
    id: context.services.crypto.createUuid(),
    createdAt: getCurrentTimestamp(context),
  };
}

function getCurrentTimestamp({ services }: AppContext): string {
  return new Date(services.clock.getEpochMs()).toISOString();
}
