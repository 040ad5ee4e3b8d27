import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import Banner from "@/components/ui/Banner";
import { formatCount } from "@/lib/format";
import { undecidedTracksAtom } from "@/lib/library/track-status";

/** Leads to the tracks whose dance is still to be chosen or confirmed. */
export default function AssignBanner({
  onNavigate,
}: {
  onNavigate?(): void;
}): ReactNode {
  const tracks = useAtomValue(undecidedTracksAtom);
  if (tracks.length === 0) {
    return null;
  }
  const count = tracks.filter(({ danceId }) => danceId === null).length;
  return (
    <Banner
      icon="help-circle-outline"
      text={
        count > 0
          ? `${formatCount(count, "track has", "tracks have")} no dance yet`
          : `Is the dance right for ${formatCount(tracks.length, "track")}?`
      }
      action={{
        label: count > 0 ? "Assign" : "Review",
        onPress: () => {
          onNavigate?.();
          router.navigate("/tracks/assign");
        },
      }}
    />
  );
}
