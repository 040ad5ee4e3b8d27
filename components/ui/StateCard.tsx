import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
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
  return (
    <Card style={styles.card}>
      <View style={styles.artwork}>
        <Artwork artwork={artwork} tone={tone} />
      </View>
      <AppText role="heading" variant="screenTitle" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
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
  artwork: { alignItems: "center", paddingVertical: SPACING.sm },
  iconCircle: {
    alignItems: "center",
    justifyContent: "center",
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    borderRadius: RADIUS.pill,
  },
  text: { textAlign: "center" },
  actions: { gap: SPACING.sm, paddingTop: SPACING.md },
});
