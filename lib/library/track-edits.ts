import type { AppContext } from "@/lib/app-context";
import type { DanceId } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { isValidBpm } from "@/lib/dances/tempo";
import { UserFacingError } from "@/lib/errors";
import { changeDance } from "@/lib/library/change-dance";
import {
  trackSchema,
  type EditableField,
  type Track,
} from "@/lib/library/track";
import { updateTracks } from "@/lib/library/track-store";
import { TEMPO_RANGE_MESSAGE } from "@/lib/library/typed-tempo";
import { requireUnlock } from "@/lib/lock/lock-guard";
import { roundToDecimals } from "@/lib/math";

export function rateTracks(
  context: AppContext,
  trackIds: readonly string[],
  rating: number,
): Promise<void> {
  return setField(context, trackIds, "rating", rating);
}

export function setGainCorrection(
  context: AppContext,
  trackId: string,
  gainCorrectionDb: number,
): Promise<void> {
  return setField(context, [trackId], "gainCorrectionDb", gainCorrectionDb);
}

export function setSkipStart(
  context: AppContext,
  trackId: string,
  skipStartSec: number,
): Promise<void> {
  return setField(context, [trackId], "skipStartSec", skipStartSec);
}

/** `null` removes the mark, so that the highlight is estimated again. */
export function setSecondHighlight(
  context: AppContext,
  trackId: string,
  positionSec: number | null,
): Promise<void> {
  return setField(context, [trackId], "secondHighlightSec", positionSec);
}

export async function setTempo(
  context: AppContext,
  trackId: string,
  bpm: number,
  bpmSource: "tapped" | "manual",
): Promise<void> {
  if (!isValidBpm(bpm)) {
    throw new UserFacingError(TEMPO_RANGE_MESSAGE);
  }
  await editTracks(context, [trackId], "bpm", (track) => ({
    ...track,
    bpm: roundToDecimals(bpm, 1),
    bpmSource,
  }));
}

/** Accepts a detected tempo that is listed for review. */
export function confirmTempo(
  context: AppContext,
  trackId: string,
): Promise<void> {
  return editTracks(context, [trackId], "bpm", (track) => track);
}

/** Assigning the dance that a track already has confirms it. */
export function assignDance(
  context: AppContext,
  trackIds: readonly string[],
  danceId: DanceId | null,
): Promise<void> {
  const dance = danceId && context.store.get(dancesAtom)[danceId];
  return editTracks(context, trackIds, "danceId", (track) => ({
    ...(track.danceId === danceId ? track : changeDance(track, dance)),
    needsDanceReview: false,
  }));
}

async function setField<Field extends EditableField>(
  context: AppContext,
  trackIds: readonly string[],
  field: Field,
  value: Track[Field],
): Promise<void> {
  trackSchema.shape[field].parse(value);
  await editTracks(context, trackIds, field, (track) => ({
    ...track,
    [field]: value,
  }));
}

/** Applies `edit` behind the lock, and records that the user set `field`. */
async function editTracks(
  context: AppContext,
  trackIds: readonly string[],
  field: EditableField,
  edit: (track: Track) => Track,
): Promise<void> {
  await requireUnlock(context, "libraryEditing");
  await updateTracks(context, trackIds, (track) => ({
    ...edit(track),
    editedFields: track.editedFields.includes(field)
      ? track.editedFields
      : [...track.editedFields, field],
  }));
}
