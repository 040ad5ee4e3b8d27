import { z } from "zod";

import { DANCE_IDS, DANCE_STYLES, PASO_DOBLE_ID } from "@/lib/dances/catalog";
import { MAX_RATING } from "@/lib/library/track";

export type Range = { min: number; max: number };

export const TEMPLATE_LIMITS = {
  nameLength: { min: 1, max: 60 },
  danceCount: { min: 1, max: 10 },
  danceLengthSec: { min: 30, max: 240 },
  breakLengthSec: { min: 0, max: 120 },
  roundCount: { min: 1, max: 10 },
  heatCount: { min: 1, max: 6 },
  roundRestSec: { min: 0, max: 600 },
  leadInSec: { min: 0, max: 30 },
  tempoTolerancePct: { min: 1, max: 20 },
} as const satisfies Record<string, Range>;

function createIntegerSchema({ min, max }: Range, unit = ""): z.ZodInt {
  const message = `Choose from ${min} to ${max}${unit}.`;
  return z.int(message).min(min, message).max(max, message);
}

const danceLengthSecSchema = createIntegerSchema(
  TEMPLATE_LIMITS.danceLengthSec,
  " seconds",
);

/** `null` is the template's `danceLengthSec`. The modes are for Paso Doble. */
const danceLengthSchema = z
  .union([danceLengthSecSchema, z.enum(["secondHighlight", "wholeSong"])])
  .nullable();

export type DanceLength = z.infer<typeof danceLengthSchema>;

const templateFieldsSchema = z.object({
  id: z.string().min(1),
  name: z
    .string()
    .trim()
    .min(TEMPLATE_LIMITS.nameLength.min, "Give the round a name.")
    .max(
      TEMPLATE_LIMITS.nameLength.max,
      `Use at most ${TEMPLATE_LIMITS.nameLength.max} characters.`,
    ),
  style: z.enum(DANCE_STYLES),
  danceIds: z
    .array(z.enum(DANCE_IDS))
    .min(TEMPLATE_LIMITS.danceCount.min, "Add at least one dance.")
    .max(
      TEMPLATE_LIMITS.danceCount.max,
      `A round has at most ${TEMPLATE_LIMITS.danceCount.max} dances.`,
    ),
  /** One length for each entry of `danceIds`. */
  danceLengths: z.array(danceLengthSchema),
  danceLengthSec: danceLengthSecSchema,
  breakLengthSec: createIntegerSchema(
    TEMPLATE_LIMITS.breakLengthSec,
    " seconds",
  ),
  competitionMode: z.boolean(),
  roundCount: createIntegerSchema(TEMPLATE_LIMITS.roundCount),
  heatCount: createIntegerSchema(TEMPLATE_LIMITS.heatCount),
  sameTrackForHeats: z.boolean(),
  /** `null` is `breakLengthSec`. */
  roundRestSec: createIntegerSchema(
    TEMPLATE_LIMITS.roundRestSec,
    " seconds",
  ).nullable(),
  leadInSec: createIntegerSchema(TEMPLATE_LIMITS.leadInSec, " seconds"),
  /** Playlist ids, album names and genre names. All empty is the whole library. */
  sources: z.object({
    playlists: z.array(z.string()),
    albums: z.array(z.string()),
    genres: z.array(z.string()),
  }),
  /** Adds the tracks of the same-named dance in the other style, except Rumba. */
  includeOtherStyle: z.boolean(),
  tempoTolerancePct: createIntegerSchema(
    TEMPLATE_LIMITS.tempoTolerancePct,
    "%",
  ).nullable(),
  minRating: z.int().min(0).max(MAX_RATING),
  breakTrackIds: z.array(z.string()),
  signals: z.object({
    danceWarnSec: z.int().min(1).nullable(),
    breakWarnSec: z.int().min(1).nullable(),
  }),
  announceDances: z.boolean(),
  skipStart: z.boolean(),
  autoTempo: z.boolean(),
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime().nullable(),
});

export type RoundTemplate = z.infer<typeof templateFieldsSchema>;

function hasValidDanceLengths({
  danceIds,
  danceLengths,
}: RoundTemplate): boolean {
  return (
    danceLengths.length === danceIds.length &&
    danceLengths.every(
      (length, index) =>
        typeof length !== "string" || danceIds[index] === PASO_DOBLE_ID,
    )
  );
}

function hasValidDanceSignal(template: RoundTemplate): boolean {
  const { danceWarnSec } = template.signals;
  return (
    danceWarnSec === null ||
    template.danceLengths.every(
      (length) =>
        danceWarnSec <
        (typeof length === "number" ? length : template.danceLengthSec),
    )
  );
}

function hasValidBreakSignal(template: RoundTemplate): boolean {
  const { breakWarnSec } = template.signals;
  return (
    breakWarnSec === null ||
    template.competitionMode ||
    breakWarnSec < template.breakLengthSec
  );
}

/** The one schema for the editor, stored templates and backups. */
export const roundTemplateSchema = templateFieldsSchema
  .refine(hasValidDanceLengths, {
    path: ["danceLengths"],
    error: "Each dance needs a length that suits it.",
  })
  .refine(hasValidDanceSignal, {
    path: ["signals", "danceWarnSec"],
    error: "The signal must be shorter than the shortest dance.",
  })
  .refine(hasValidBreakSignal, {
    path: ["signals", "breakWarnSec"],
    error: "The signal must be shorter than the break.",
  });
