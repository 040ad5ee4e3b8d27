import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import TrackScreen from "@/components/library/track/TrackScreen";

export default function TrackRoute(): ReactNode {
  const { trackId } = useLocalSearchParams<{ trackId: string }>();
  return <TrackScreen trackId={trackId} />;
}
