import { usePathname } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect, type ReactNode } from "react";
import { AppState } from "react-native";

import { useAppContext } from "@/components/hooks/use-app-context";
import UnlockSheet from "@/components/lock/UnlockSheet";
import { unlockRequestAtom } from "@/lib/lock/lock-guard";
import { reloadUnreadableLock } from "@/lib/lock/lock-store";
import {
  handleAppBackground,
  handleRouteChange,
} from "@/lib/lock/unlock-expiry";

/** Shows the keypad for the pending request, and ends unlocks. */
export default function LockHost(): ReactNode {
  const context = useAppContext();
  const pathname = usePathname();
  const request = useAtomValue(unlockRequestAtom);

  useEffect(() => {
    handleRouteChange(context.store, pathname);
  }, [context, pathname]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") {
        handleAppBackground(context.store);
      } else if (appState === "active") {
        void reloadUnreadableLock(context);
      }
    });
    return () => subscription.remove();
  }, [context]);

  return request && <UnlockSheet scope={request.scope} />;
}
