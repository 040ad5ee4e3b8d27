import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import GradientFill from "@/components/playback/stage/GradientFill";
import { TRANSITION_DURATION_MS, type PlaybackGradient } from "@/lib/theme";

/** Fades between the gradients of the playback states. */
export default function StageBackground({
  gradient,
}: {
  gradient: PlaybackGradient;
}): ReactNode {
  return (
    <>
      <GradientFill gradient="dance" />
      <FadingGradient gradient="break" isVisible={gradient === "break"} />
      <FadingGradient gradient="paused" isVisible={gradient === "paused"} />
    </>
  );
}

function FadingGradient({
  gradient,
  isVisible,
}: {
  gradient: PlaybackGradient;
  isVisible: boolean;
}): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, {
      duration: TRANSITION_DURATION_MS,
    }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <GradientFill gradient={gradient} />
    </Animated.View>
  );
}
