import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import CountdownDigits from "@/components/playback/stage/CountdownDigits";
import { roundCountdownAtom } from "@/lib/playback/round-atoms";

const FINAL_SECONDS_COUNT = 10;

export default function RoundCountdown({
  isPaused,
}: {
  isPaused: boolean;
}): ReactNode {
  const { displayedSec } = useAtomValue(roundCountdownAtom);
  const runningColor = displayedSec <= FINAL_SECONDS_COUNT ? "accent" : "text";
  return (
    <CountdownDigits
      seconds={displayedSec}
      color={isPaused ? "textDimmed" : runningColor}
    />
  );
}
