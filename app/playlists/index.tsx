export { default } from "@/components/library/playlists/PlaylistsScreen";
