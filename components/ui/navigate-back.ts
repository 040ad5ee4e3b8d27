import { router } from "expo-router";

/** Goes back, or to Home when a deep link left no screen to go back to. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
