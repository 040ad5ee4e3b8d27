import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import type { PendingQuery } from "@/components/log/use-log-query";
import Button from "@/components/ui/Button";
import StateView from "@/components/ui/StateView";
import { describeError } from "@/lib/errors";

/** Most reads end sooner, and the card would only flash. */
const DELAYED_FADE_IN = FadeIn.delay(300);

export default function PendingQueryView({
  query,
}: {
  query: PendingQuery;
}): ReactNode {
  if (query.status === "loading") {
    return (
      <Animated.View entering={DELAYED_FADE_IN} style={styles.fill}>
        <StateView artwork="spinner" title="Opening the log" />
      </Animated.View>
    );
  }
  return (
    <StateView
      artwork="alert-circle-outline"
      tone="error"
      title="The log couldn't be opened"
      message={describeError(query.error)}
    >
      <Button label="Try again" onPress={query.retry} />
    </StateView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
