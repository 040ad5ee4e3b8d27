import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { PLAYBACK_GRADIENTS, type PlaybackGradient } from "@/lib/theme";

/** Fills its parent with the gradient of a playback state. */
export default function GradientFill({
  gradient,
}: {
  gradient: PlaybackGradient;
}): ReactNode {
  const gradientId = useId();
  const [startColor, endColor] = PLAYBACK_GRADIENTS[gradient];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={0.9}>
            <Stop offset={0} stopColor={startColor} />
            <Stop offset={1} stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
