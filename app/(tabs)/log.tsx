export { default } from "@/components/log/LogScreen";
