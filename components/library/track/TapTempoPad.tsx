import { useRef, useState, type ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import { useAppContext } from "@/components/hooks/use-app-context";
import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import Icon from "@/components/ui/Icon";
import { formatTempo } from "@/lib/dances/tempo";
import { formatCount } from "@/lib/format";
import {
  appendTap,
  computeTappedBpm,
  MIN_TAP_COUNT,
} from "@/lib/library/tap-tempo";
import { setTempo } from "@/lib/library/track-edits";
import { RADIUS, SPACING } from "@/lib/theme";

export default function TapTempoPad({
  trackId,
}: {
  trackId: string;
}): ReactNode {
  const colors = useColors();
  const { clock, haptics } = useAppContext().services;
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);
  const touchDownMsRef = useRef<number | null>(null);
  const bpm = computeTappedBpm(tapTimesMs);
  const bpmText = bpm === null ? null : formatTempo(bpm, null, "beats");
  const save = useAction(async (context, tappedBpm: number) => {
    await setTempo(context, trackId, tappedBpm, "tapped");
    setTapTimesMs([]);
  });

  /** A screen reader presses without a touch-down. A scroll never presses. */
  function recordTap(): void {
    const timeMs = touchDownMsRef.current ?? clock.getMonotonicMs();
    touchDownMsRef.current = null;
    haptics.playEffect("tap");
    setTapTimesMs((timesMs) => appendTap(timesMs, timeMs));
  }

  return (
    <>
      {/* A ripple would fade too slowly to follow 200 taps a minute. */}
      <Pressable
        role="button"
        aria-label="Tap tempo"
        accessibilityHint="Tap on every beat"
        accessibilityValue={{ text: bpmText ?? undefined }}
        onPressIn={() => {
          touchDownMsRef.current = clock.getMonotonicMs();
        }}
        onPress={recordTap}
        style={({ pressed }) => [
          styles.pad,
          {
            backgroundColor: colors.primaryContainer,
            borderColor: pressed ? colors.primary : colors.primaryContainer,
          },
        ]}
      >
        {bpmText === null ? (
          <>
            <Icon name="gesture-tap" size={28} color="primary" />
            <AppText variant="cardTitle" color="primary">
              Tap tempo
            </AppText>
          </>
        ) : (
          <AppText variant="largeNumber" color="primary">
            {bpmText}
          </AppText>
        )}
        <AppText variant="secondary" color="primary">
          {formatHint(tapTimesMs.length, bpm)}
        </AppText>
      </Pressable>
      {bpm !== null && (
        <ButtonRow>
          <Button
            label="Discard"
            variant="tonal"
            onPress={() => setTapTimesMs([])}
          />
          <Button
            label="Save"
            isLoading={save.isRunning}
            onPress={() => save.run(bpm)}
          />
        </ButtonRow>
      )}
    </>
  );
}

function formatHint(tapCount: number, bpm: number | null): string {
  if (tapCount === 0) {
    return "Tap on every beat";
  }
  if (tapCount < MIN_TAP_COUNT) {
    return formatCount(MIN_TAP_COUNT - tapCount, "more tap");
  }
  return bpm === null
    ? "Too fast. Tap once a beat."
    : `${tapCount} taps · keep going or save`;
}

const styles = StyleSheet.create({
  pad: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: 112,
    padding: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    userSelect: "none",
  },
});
