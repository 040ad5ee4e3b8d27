export { default as ErrorBoundary } from "@/components/shell/AppErrorBoundary";
export { default } from "@/components/shell/RootLayout";

// A deep link opens on top of the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: "(tabs)" };
