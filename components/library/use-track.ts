import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import type { Track } from "@/lib/library/track";
import { tracksByIdAtom } from "@/lib/library/track-store";

/** Renders again only when this one track changes. */
export function useTrack(trackId: string | undefined): Track | undefined {
  return useAtomValue(
    useMemo(
      () =>
        atom((get) =>
          trackId === undefined ? undefined : get(tracksByIdAtom).get(trackId),
        ),
      [trackId],
    ),
  );
}
