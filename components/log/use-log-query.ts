import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAppContext } from "@/components/hooks/use-app-context";
import type { AppContext } from "@/lib/app-context";

export type PendingQuery =
  { status: "loading" } | { status: "failed"; error: unknown; retry(): void };

export type Query<Data> = PendingQuery | { status: "ready"; data: Data };

/**
 * Runs `readData` when it or `revision` changes, and when the user returns to
 * the screen or the app. The previous data stays until the new data is read.
 * A covered screen reads nothing, so it costs a running round no time.
 */
export function useLogQuery<Data>(
  readData: (context: AppContext) => Promise<Data>,
  revision = 0,
): Query<Data> {
  const context = useAppContext();
  const isFocused = useIsFocused();
  const [query, setQuery] = useState<Query<Data>>({ status: "loading" });

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    let isCurrent = true;

    async function runQuery(): Promise<void> {
      const result = await readData(context).then<Query<Data>, Query<Data>>(
        (data) => ({ status: "ready", data }),
        (error: unknown) => ({ status: "failed", error, retry: runQuery }),
      );
      if (isCurrent) {
        setQuery(result);
      }
    }

    void runQuery();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        void runQuery();
      }
    });
    return () => {
      isCurrent = false;
      subscription.remove();
    };
  }, [context, isFocused, readData, revision]);

  return query;
}
