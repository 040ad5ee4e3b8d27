import { atom } from "jotai/vanilla";

import type { RoundTemplate } from "@/lib/rounds/template";
import { templatesAtom } from "@/lib/rounds/template-store";

/** Newest first. Starting or editing a round never moves its card. */
export const sortedTemplatesAtom = atom<readonly RoundTemplate[]>((get) =>
  [...get(templatesAtom)].sort(
    (first, second) =>
      Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
      (first.id < second.id ? -1 : 1),
  ),
);

/** The template whose actions Home shows. It may have been deleted since. */
export const selectedTemplateIdAtom = atom<string | null>(null);

/** The template beside the list in a wide layout. `null` if there is none. */
export const detailTemplateAtom = atom<RoundTemplate | null>((get) => {
  const templates = get(sortedTemplatesAtom);
  const selectedId = get(selectedTemplateIdAtom);
  return templates.find(({ id }) => id === selectedId) ?? templates[0] ?? null;
});
