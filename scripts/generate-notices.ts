// Lists every production package with the license field and the copyright line
// that it ships. The About screen shows the result.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import type { PackageNotice } from "@/lib/settings/notices";

const OUTPUT_PATH = "lib/settings/notices.json";

const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
// Requires a year or a (c), which the prose of a license does not have.
const COPYRIGHT_PATTERN = /^\W*(Copyright:? (?:\(c\)|©|\d{4}).*)$/gim;

const lockfileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({
      license: z.string().optional(),
      dev: z.boolean().optional(),
      optional: z.boolean().optional(),
      devOptional: z.boolean().optional(),
      link: z.boolean().optional(),
    }),
  ),
});

function readCopyrightLines(packageDirectory: string): string[] {
  const lines = readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(({ name }) => readFileSync(path.join(packageDirectory, name), "utf8"))
    .flatMap((text) => [...text.matchAll(COPYRIGHT_PATTERN)])
    .map(([, line = ""]) => line.trim());
  return [...new Set(lines)];
}

const { packages } = lockfileSchema.parse(
  JSON.parse(readFileSync("package-lock.json", "utf8")),
);
const noticesByName = new Map<string, PackageNotice>();

for (const [directory, entry] of Object.entries(packages)) {
  const name = directory.split("node_modules/").slice(1).at(-1);
  const isProduction = !(entry.dev || entry.optional || entry.devOptional);
  if (name === undefined || entry.link || !isProduction) {
    continue;
  }
  if (entry.license === undefined) {
    throw new Error(`${directory} has no license field in package-lock.json.`);
  }
  noticesByName.set(name, {
    name,
    license: entry.license,
    copyright: readCopyrightLines(directory).join("\n"),
  });
}

const rows = [...noticesByName.keys()]
  .sort()
  .map((name) => JSON.stringify(noticesByName.get(name)));

writeFileSync(OUTPUT_PATH, `[\n${rows.join(",\n")}\n]\n`);
