import type { DanceStyle } from "@/lib/dances/catalog";
import { getDefaultName } from "@/lib/rounds/default-template";
import { TEMPLATE_LIMITS, type RoundTemplate } from "@/lib/rounds/template";
import { createNameKey } from "@/lib/text";

const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;

/** Returns `baseName` and `suffix`, numbered from 2 while that name is taken. */
export function createUniqueName(
  baseName: string,
  templates: readonly RoundTemplate[],
  suffix = "",
): string {
  const usedKeys = new Set(templates.map(({ name }) => createNameKey(name)));
  let name = appendSuffix(baseName, suffix);
  for (let number = 2; usedKeys.has(createNameKey(name)); number++) {
    name = appendSuffix(baseName, `${suffix} ${number}`);
  }
  return name;
}

export function createCopyName(
  name: string,
  templates: readonly RoundTemplate[],
): string {
  return createUniqueName(
    name.replace(COPY_SUFFIX_PATTERN, ""),
    templates,
    " copy",
  );
}

/** False for an empty name and for the style's default, numbered or not. */
export function isCustomName(name: string, style: DanceStyle): boolean {
  const baseName = name.trim().replace(/ \d{1,2}$/, "");
  return baseName !== "" && baseName !== getDefaultName(style);
}

/** Shortens `baseName` to fit the limit, without splitting a surrogate pair. */
function appendSuffix(baseName: string, suffix: string): string {
  const prefix = baseName
    .slice(0, TEMPLATE_LIMITS.nameLength.max - suffix.length)
    .replace(/[\uD800-\uDBFF]$/, "")
    .trimEnd();
  return prefix + suffix;
}
