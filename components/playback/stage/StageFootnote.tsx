import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";

import StageText from "@/components/playback/stage/StageText";
import { FONTS, PLAYBACK_COLORS } from "@/lib/theme";

type StageFootnoteProps = { label: string; value?: string };

/** A line such as "Next Paso Doble", with the value emphasized. */
export default function StageFootnote({
  label,
  value,
}: StageFootnoteProps): ReactNode {
  return (
    <StageText
      variant="screenTitle"
      color="textMuted"
      maxFontSizeMultiplier={1.5}
      style={styles.label}
    >
      {label}
      {value !== undefined && <Text style={styles.value}>{` ${value}`}</Text>}
    </StageText>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: FONTS.semiBold, textAlign: "center" },
  value: { fontFamily: FONTS.extraBold, color: PLAYBACK_COLORS.text },
});
