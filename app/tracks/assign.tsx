export { default } from "@/components/library/assign/AssignScreen";
