export { default } from "@/components/rounds/home/HomeScreen";
