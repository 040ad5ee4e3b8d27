import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { stageControlStyles } from "@/components/playback/stage/StageButton";
import StageIconButton from "@/components/playback/stage/StageIconButton";
import StageText from "@/components/playback/stage/StageText";
import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { formatTempo } from "@/lib/dances/tempo";
import { formatSigned } from "@/lib/format";
import type { Track } from "@/lib/library/track";
import { settingsAtom } from "@/lib/settings/settings-store";

type TempoControlProps = {
  track: Track;
  rate: number;
  onStep(direction: 1 | -1): void;
};

/** Shows the tempo that is heard, and the change from the recording's own. */
export default function TempoControl({
  track,
  rate,
  onStep,
}: TempoControlProps): ReactNode {
  const { tempoUnit } = useAtomValue(settingsAtom);
  const separator = useStageMetrics().isCompact ? "\n" : " · ";
  const dance = track.danceId && DEFAULT_DANCES[track.danceId];
  const tempo =
    track.bpm === null
      ? "Tempo"
      : formatTempo(track.bpm * rate, dance, tempoUnit);
  return (
    <View
      style={[stageControlStyles.control, { justifyContent: "space-between" }]}
    >
      <StageIconButton label="Slower" icon="minus" onPress={() => onStep(-1)} />
      <StageText
        variant="label"
        aria-live="polite"
        style={stageControlStyles.label}
      >
        {`${tempo}${separator}${formatSigned((rate - 1) * 100)}%`}
      </StageText>
      <StageIconButton label="Faster" icon="plus" onPress={() => onStep(1)} />
    </View>
  );
}
