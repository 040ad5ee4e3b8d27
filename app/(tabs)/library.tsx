export { default } from "@/components/library/list/LibraryScreen";
