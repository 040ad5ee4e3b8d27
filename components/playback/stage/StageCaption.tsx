import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import StageText from "@/components/playback/stage/StageText";

export type Caption = { title: string; subtitle: string; isWarning?: boolean };

/** The track, or a notice about it. */
export default function StageCaption({
  title,
  subtitle,
  isWarning,
}: Caption): ReactNode {
  return (
    <View testID="stage-caption" aria-live="polite">
      <StageText
        variant="rowTitle"
        color={isWarning ? "accent" : "text"}
        numberOfLines={1}
        style={styles.text}
      >
        {title}
      </StageText>
      <StageText
        variant="secondary"
        color="textMuted"
        numberOfLines={isWarning ? 2 : 1}
        style={styles.text}
      >
        {/* A no-break space keeps the height of an empty line. */}
        {subtitle || "\u00a0"}
      </StageText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: "center" },
});
