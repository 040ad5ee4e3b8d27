export { default } from "@/components/library/AssignScreen";
