import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import { useDoubleTapCheck } from "@/components/hooks/use-double-tap-check";
import TapTempoPad from "@/components/library/track/TapTempoPad";
import TempoReadout from "@/components/library/track/TempoReadout";
import TypeTempoSheet from "@/components/library/track/TypeTempoSheet";
import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import { dancesAtom } from "@/lib/dances/dance-store";
import { isValidBpm } from "@/lib/dances/tempo";
import { needsTempoReview, type Track } from "@/lib/library/track";
import { confirmTempo, setTempo } from "@/lib/library/track-edits";
import { SPACING } from "@/lib/theme";

const SOURCE_LABELS: Record<Exclude<Track["bpmSource"], "none">, string> = {
  tag: "From the file",
  detected: "Detected",
  tapped: "Tapped",
  manual: "Set by you",
};

const TEMPO_FACTORS = [
  { label: "Half", factor: 0.5 },
  { label: "Double", factor: 2 },
];

export default function TempoCard({ track }: { track: Track }): ReactNode {
  const dances = useAtomValue(dancesAtom);
  const dance = track.danceId && dances[track.danceId];
  const needsReview = needsTempoReview(track, dances);
  const [isTyping, setIsTyping] = useState(false);
  const isDoubleTap = useDoubleTapCheck();
  const confirm = useAction((context) => confirmTempo(context, track.id));
  const save = useAction((context, bpm: number) =>
    setTempo(context, track.id, bpm, "manual"),
  );

  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="sectionLabel">
          Tempo
        </AppText>
        {track.bpmSource !== "none" && (
          <Badge
            label={SOURCE_LABELS[track.bpmSource]}
            tone={needsReview ? "warning" : "info"}
          />
        )}
      </View>
      <TempoReadout track={track} dance={dance} />
      {needsReview && (
        <Banner
          icon="help-circle-outline"
          text="Is this right? Auto tempo leaves it alone until you confirm."
          action={{ label: "Confirm tempo", onPress: confirm.run }}
        />
      )}
      <TapTempoPad trackId={track.id} />
      <View style={styles.buttons}>
        {TEMPO_FACTORS.map(({ label, factor }) => {
          const scaledBpm = (track.bpm ?? 0) * factor;
          return (
            <Button
              key={label}
              label={label}
              accessibilityLabel={`${label} tempo`}
              variant="outlined"
              isDisabled={!isValidBpm(scaledBpm)}
              onPress={() => {
                if (!isDoubleTap(factor)) {
                  save.run(scaledBpm);
                }
              }}
              style={styles.button}
            />
          );
        })}
        <Button
          label="Type"
          accessibilityLabel="Type tempo"
          icon="pencil-outline"
          variant="outlined"
          onPress={() => setIsTyping(true)}
          style={styles.button}
        />
      </View>
      {isTyping && (
        <TypeTempoSheet
          track={track}
          dance={dance}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
