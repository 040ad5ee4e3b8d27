export { default } from "@/components/endless/EndlessScreen";
