/** Plays one library track at rate 1, for Track Detail and dance assignment. */
import { atom } from "jotai/vanilla";

import type { AppContext } from "@/lib/app-context";
import { getExistingTrack } from "@/lib/library/track-store";
import { TrackPreview } from "@/lib/playback/track-preview";

export {
  previewPositionSecAtom,
  previewStateAtom,
  type PreviewState,
} from "@/lib/playback/track-preview";

const previewAtom = atom<TrackPreview | null>(null);

/**
 * Plays the track from `startSec`. Without `startSec`, it resumes where it was
 * paused, or starts at 0. A file that cannot be played shows a message.
 */
export async function playPreview(
  context: AppContext,
  trackId: string,
  startSec?: number,
): Promise<void> {
  const preview = openPreview(context, trackId);
  if (startSec !== undefined) {
    preview.seekTo(startSec);
  }
  await preview.play();
}

export function pausePreview({ store }: AppContext): void {
  store.get(previewAtom)?.pause();
}

/** Opens the track paused when it is not the one being previewed. */
export function seekPreview(
  context: AppContext,
  trackId: string,
  positionSec: number,
): void {
  openPreview(context, trackId).seekTo(positionSec);
}

/** Releases the player. Call it when the previewing screen closes. */
export function stopPreview({ store }: AppContext): void {
  store.get(previewAtom)?.stop();
}

/**
 * Makes an unsaved gain correction audible, until the track's saved correction
 * changes or the preview stops. `null` returns to the saved correction.
 */
export function setPreviewGainCorrection(
  { store }: AppContext,
  gainCorrectionDb: number | null,
): void {
  store.get(previewAtom)?.setDraftGainCorrection(gainCorrectionDb);
}

function openPreview(context: AppContext, trackId: string): TrackPreview {
  const { store } = context;
  const currentPreview = store.get(previewAtom);
  if (currentPreview?.trackId === trackId) {
    return currentPreview;
  }
  const track = getExistingTrack(store, trackId);
  const preview = new TrackPreview(context, track, () =>
    store.set(previewAtom, null),
  );
  store.set(previewAtom, preview);
  return preview;
}
