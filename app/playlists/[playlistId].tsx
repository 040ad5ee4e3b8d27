import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import PlaylistScreen from "@/components/library/playlists/PlaylistScreen";

export default function PlaylistRoute(): ReactNode {
  const { playlistId } = useLocalSearchParams<{ playlistId: string }>();
  return <PlaylistScreen playlistId={playlistId} />;
}
