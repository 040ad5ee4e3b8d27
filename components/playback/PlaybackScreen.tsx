import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import RoundStage from "@/components/playback/RoundStage";
import ExitToTab from "@/components/playback/stage/ExitToTab";
import SummaryScreen from "@/components/playback/SummaryScreen";
import { roundSummaryAtom, roundViewAtom } from "@/lib/playback/round-atoms";

export default function PlaybackScreen(): ReactNode {
  const view = useAtomValue(roundViewAtom);
  const summary = useAtomValue(roundSummaryAtom);
  if (view !== null) {
    return <RoundStage view={view} />;
  }
  return summary === null ? (
    <ExitToTab href="/" />
  ) : (
    <SummaryScreen summary={summary} />
  );
}
