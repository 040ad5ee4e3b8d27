import { atom } from "jotai/vanilla";
import type { ZodType } from "zod";

import { DANCE_IDS, DEFAULT_DANCES, type DanceId } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { createTypedTempoSchema } from "@/lib/library/typed-tempo";

/** The dances whose target tempo differs from the default. */
export const editedDanceIdsAtom = atom<readonly DanceId[]>((get) =>
  DANCE_IDS.filter(
    (id) => get(dancesAtom)[id].targetBpm !== DEFAULT_DANCES[id].targetBpm,
  ),
);

/** Parses to beats. A bare number is read in the unit nearer the default. */
export function createTargetTempoSchema(
  danceId: DanceId,
): ZodType<number, string> {
  return createTypedTempoSchema(DEFAULT_DANCES[danceId]).transform(
    ({ bpm, bpmIfBars }) => bpmIfBars ?? bpm,
  );
}
