import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { useAppContext } from "@/components/hooks/use-app-context";
import StageButton from "@/components/playback/stage/StageButton";
import { PLAYBACK_COLORS, TRANSITION_DURATION_MS } from "@/lib/theme";

const HOLD_DURATION_MS = 700;

export default function HoldToStopButton({
  onStop,
}: {
  onStop(): void;
}): ReactNode {
  const { haptics } = useAppContext().services;
  const [isHeld, setIsHeld] = useState(false);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(isHeld ? "100%" : "0%", {
      duration: isHeld ? HOLD_DURATION_MS : TRANSITION_DURATION_MS,
      easing: Easing.linear,
      // The fill shows how long to go on holding, so it must not jump to its end.
      reduceMotion: ReduceMotion.Never,
    }),
  }));

  function completeHold(): void {
    setIsHeld(false);
    haptics.playEffect("stop");
    onStop();
  }

  return (
    <StageButton
      label="Hold to stop"
      icon="stop"
      delayLongPress={HOLD_DURATION_MS}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      onLongPress={completeHold}
      accessibilityActions={[{ name: "activate", label: "Stop" }]}
      onAccessibilityAction={completeHold}
      // VoiceOver's double tap would otherwise be a press that is too short.
      onAccessibilityTap={completeHold}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </StageButton>
  );
}

const styles = StyleSheet.create({
  fill: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: PLAYBACK_COLORS.progressTrack,
  },
});
