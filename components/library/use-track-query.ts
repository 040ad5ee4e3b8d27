import { useAtomValue } from "jotai";
import { useMemo } from "react";

import type { Track } from "@/lib/library/track";
import {
  createTrackQueryAtom,
  type TrackQuery,
} from "@/lib/library/track-query";

/** Returns the matching tracks. A new `query` object runs the query again. */
export function useTrackQuery(query: TrackQuery): readonly Track[] {
  return useAtomValue(useMemo(() => createTrackQueryAtom(query), [query]));
}
