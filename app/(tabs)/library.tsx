export { default } from "@/components/library/LibraryScreen";
