import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import { useIsShortLayout } from "@/components/hooks/use-is-short-layout";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Icon, { type IconName } from "@/components/ui/Icon";
import Logo from "@/components/ui/Logo";
import Spinner from "@/components/ui/Spinner";
import { TONES, type Tone } from "@/components/ui/tones";
import { RADIUS, SPACING } from "@/lib/theme";

const ARTWORK_SIZE = 80;

export type StateCardProps = {
  artwork: IconName | "logo" | "spinner";
  tone?: Tone;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
};

/** The one card for empty, loading, error, locked and no-results states. */
export default function StateCard({
  artwork,
  tone = "info",
  title,
  message,
  children,
}: StateCardProps): ReactNode {
  const isShortLayout = useIsShortLayout();
  const textStyle = !isShortLayout && styles.centeredText;
  return (
    <Card style={[styles.card, isShortLayout && styles.shortCard]}>
      <View style={styles.artwork}>
        <Artwork artwork={artwork} tone={tone} />
      </View>
      <View style={[styles.content, isShortLayout && styles.shortContent]}>
        <AppText role="heading" variant="screenTitle" style={textStyle}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" style={textStyle}>
            {message}
          </AppText>
        )}
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </Card>
  );
}

function Artwork({
  artwork,
  tone,
}: {
  artwork: StateCardProps["artwork"];
  tone: Tone;
}): ReactNode {
  const colors = useColors();
  if (artwork === "logo") {
    return <Logo size={ARTWORK_SIZE} />;
  }
  if (artwork === "spinner") {
    return <Spinner />;
  }
  return (
    <View
      style={[
        styles.iconCircle,
        { backgroundColor: colors[TONES[tone].background] },
      ]}
    >
      <Icon
        name={artwork}
        size={ARTWORK_SIZE / 2}
        color={TONES[tone].content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 440,
    padding: SPACING.xl,
    gap: SPACING.sm,
  },
  // With the artwork beside the text, the first button shows without scrolling.
  shortCard: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: 520,
    padding: SPACING.lg,
    gap: SPACING.lg,
  },
  content: { gap: SPACING.sm },
  shortContent: { flex: 1, gap: SPACING.xs },
  artwork: { alignItems: "center", paddingVertical: SPACING.sm },
  iconCircle: {
    alignItems: "center",
    justifyContent: "center",
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    borderRadius: RADIUS.pill,
  },
  centeredText: { textAlign: "center" },
  actions: { gap: SPACING.sm, paddingTop: SPACING.md },
});
