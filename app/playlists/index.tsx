export { default } from "@/components/library/PlaylistsScreen";
