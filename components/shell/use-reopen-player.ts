import { router } from "expo-router";
import { useEffect } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";
import { endlessViewAtom } from "@/lib/playback/endless-atoms";
import { roundViewAtom } from "@/lib/playback/round-atoms";

/** Returns to the playing music when Android has recreated the activity. */
export function useReopenPlayer(): void {
  const { store } = useAppContext();
  useEffect(() => {
    if (store.get(roundViewAtom) !== null) {
      router.navigate("/playback");
    } else if (store.get(endlessViewAtom) !== null) {
      router.navigate("/endless-playback");
    }
  }, [store]);
}
