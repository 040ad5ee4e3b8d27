import type { AppContext } from "@/lib/app-context";
import { templatesAtom, writeTemplate } from "@/lib/rounds/template-store";

/** Sets `lastUsedAt` to now. Does nothing if the template has been deleted. */
export function markTemplateUsed(
  { database, services, store }: AppContext,
  templateId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const template = store
      .get(templatesAtom)
      .find(({ id }) => id === templateId);
    if (template) {
      const lastUsedAt = new Date(services.clock.getEpochMs()).toISOString();
      await writeTemplate(store, transaction, { ...template, lastUsedAt });
    }
  });
}
