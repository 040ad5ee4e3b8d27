export { default } from "@/components/endless/EndlessPlaybackScreen";
