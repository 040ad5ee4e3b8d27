import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import StateView from "@/components/ui/StateView";

/** Most loads end sooner, and the card would only flash. */
const DELAYED_FADE_IN = FadeIn.delay(300);

export default function LoadingView({ title }: { title: string }): ReactNode {
  return (
    <Animated.View entering={DELAYED_FADE_IN} style={styles.fill}>
      <StateView artwork="spinner" title={title} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
