export { default } from "@/components/playback/PlaybackScreen";
