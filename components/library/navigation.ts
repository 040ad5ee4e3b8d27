import { router } from "expo-router";

import type { Track } from "@/lib/library/track";

export function openTrack({ id }: Track): void {
  router.navigate({ pathname: "/tracks/[trackId]", params: { trackId: id } });
}

export function openPlaylist(playlistId: string): void {
  router.navigate({
    pathname: "/playlists/[playlistId]",
    params: { playlistId },
  });
}

/** Returns to the Library, also from a deep link. */
export function returnToLibrary(): void {
  router.dismissTo("/library");
}
