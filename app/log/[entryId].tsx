import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import LogEntryScreen from "@/components/log/LogEntryScreen";

export default function LogEntryRoute(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <LogEntryScreen entryId={entryId} />;
}
