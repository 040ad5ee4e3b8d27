export { default } from "@/components/rounds/editor/EditorScreen";
