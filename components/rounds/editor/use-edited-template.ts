import { useWatch, type Control } from "react-hook-form";

import type { RoundTemplate } from "@/lib/rounds/template";

/** Returns the form's current values, which may be invalid. */
export function useEditedTemplate(
  control?: Control<RoundTemplate>,
): RoundTemplate {
  return useWatch({ control, compute: (values: RoundTemplate) => values });
}
