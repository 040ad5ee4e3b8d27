import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/components/hooks/use-colors";
import {
  LOGO_RING_WIDTH,
  LOGO_SEGMENTS,
  LOGO_SIZE,
  LOGO_TRIANGLE_PATH,
  LOGO_TRIANGLE_STROKE_WIDTH,
} from "@/components/ui/logo-geometry";

export default function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        {LOGO_SEGMENTS.map(({ path, isAccent }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={isAccent ? colors.logoAccent : colors.primary}
            strokeWidth={LOGO_RING_WIDTH}
            strokeLinecap="round"
          />
        ))}
        <Path
          d={LOGO_TRIANGLE_PATH}
          fill={colors.text}
          stroke={colors.text}
          strokeWidth={LOGO_TRIANGLE_STROKE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
