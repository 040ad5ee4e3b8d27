import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { DISPLAY_FONT_METRICS, FONTS, PLAYBACK_COLORS } from "@/lib/theme";

type DisplayTextProps = Pick<TextProps, "role" | "testID"> & {
  text: string;
  fontSize: number;
  color?: keyof typeof PLAYBACK_COLORS;
};

/** One line of capitals or digits, whose box is exactly as tall as they are. */
export default function DisplayText({
  text,
  fontSize,
  color = "text",
  ...textProps
}: DisplayTextProps): ReactNode {
  const { lineHeight, capHeight, spaceAboveCaps } = DISPLAY_FONT_METRICS;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.text,
        {
          color: PLAYBACK_COLORS[color],
          fontSize,
          lineHeight: fontSize * lineHeight,
          height: fontSize * lineHeight,
          marginTop: -fontSize * spaceAboveCaps,
          marginBottom: -fontSize * (lineHeight - capHeight - spaceAboveCaps),
        },
      ]}
      {...textProps}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily: FONTS.display,
    fontVariant: ["tabular-nums"],
    includeFontPadding: false,
    textTransform: "uppercase",
  },
});
