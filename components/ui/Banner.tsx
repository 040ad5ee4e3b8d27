import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import { TONES, type Tone } from "@/components/ui/tones";
import Touchable from "@/components/ui/Touchable";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/lib/theme";

/** The action moves below text that would get less, at a font scale of 1. */
const MIN_TEXT_WIDTH = 120;

type BannerProps = {
  text: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress(): void };
};

export default function Banner({
  text,
  icon,
  tone = "warning",
  action,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { content, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={content} />
      <View style={styles.content}>
        <AppText
          variant="label"
          color={content}
          style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
        >
          {text}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={content} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
  text: { flexGrow: 1, flexShrink: 1, padding: SPACING.sm },
  action: {
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.tile,
  },
  actionLabel: { textDecorationLine: "underline" },
});
