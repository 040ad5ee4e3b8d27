import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Replaces Android's Back action while mounted. The latest mount wins. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== "android") {
      return;
    }
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, []);
}
