import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import DisplayText from "@/components/playback/stage/DisplayText";
import { touchStyles } from "@/components/playback/stage/touch-styles";
import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import { formatDuration } from "@/lib/format";
import { DISPLAY_FONT_METRICS, type PLAYBACK_COLORS } from "@/lib/theme";

const MAX_WINDOW_HEIGHT_FRACTION = 0.5;

type CountdownDigitsProps = {
  seconds: number;
  color: keyof typeof PLAYBACK_COLORS;
};

/** Fills the width, and shrinks when large text leaves it less height. */
export default function CountdownDigits({
  seconds,
  color,
}: CountdownDigitsProps): ReactNode {
  const { contentWidth, windowHeight } = useStageMetrics();
  const [measuredHeight, setMeasuredHeight] = useState(Infinity);
  const { capHeight, digitWidth, colonWidth } = DISPLAY_FONT_METRICS;
  const text = formatDuration(seconds);
  const widthEm = (text.length - 1) * digitWidth + colonWidth;
  const preferredHeight = Math.min(
    (contentWidth / widthEm) * capHeight,
    windowHeight * MAX_WINDOW_HEIGHT_FRACTION,
  );
  return (
    <View
      onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}
      style={[styles.box, touchStyles.passive, { height: preferredHeight }]}
    >
      <DisplayText
        role="timer"
        text={text}
        color={color}
        fontSize={Math.min(preferredHeight, measuredHeight) / capHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: "stretch",
    alignItems: "center",
    flexShrink: 1,
    minHeight: 0,
  },
});
