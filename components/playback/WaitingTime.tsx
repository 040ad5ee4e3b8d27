import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import StageText from "@/components/playback/stage/StageText";
import { formatDuration } from "@/lib/format";
import { roundCountdownAtom } from "@/lib/playback/round-atoms";
import { FONTS } from "@/lib/theme";

export default function WaitingTime(): ReactNode {
  const { displayedSec } = useAtomValue(roundCountdownAtom);
  return (
    <StageText
      role="timer"
      variant="screenTitle"
      color="textMuted"
      style={styles.text}
    >
      {`Waiting ${formatDuration(displayedSec)}`}
    </StageText>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONTS.semiBold, fontVariant: ["tabular-nums"] },
});
