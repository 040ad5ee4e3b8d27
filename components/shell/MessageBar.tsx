import { useAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import { messageAtom } from "@/lib/messages";
import {
  HEADER_HEIGHT,
  CENTERED_COLUMN,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  TRANSITION_DURATION_MS,
} from "@/lib/theme";

const VISIBLE_DURATIONS_MS = { info: 4000, error: 10_000 };

/** Shows `messageAtom` below the header, clear of the keyboard and of footers. */
export default function MessageBar(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useAtom(messageAtom);

  useEffect(() => {
    if (message === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(
      () => setMessage(null),
      VISIBLE_DURATIONS_MS[message.tone],
    );
    return () => clearTimeout(timeoutId);
  }, [message, setMessage]);

  if (message === null) {
    return null;
  }
  const isError = message.tone === "error";
  return (
    <View
      style={[
        styles.container,
        { top: insets.top + HEADER_HEIGHT + SPACING.sm },
      ]}
    >
      <Animated.View entering={FadeIn.duration(TRANSITION_DURATION_MS)}>
        <Touchable
          accessibilityHint="Dismisses this message"
          onPress={() => setMessage(null)}
          style={[
            styles.bar,
            { backgroundColor: isError ? colors.error : colors.text },
          ]}
        >
          <Icon
            name={isError ? "alert-circle-outline" : "information-outline"}
            color="surface"
          />
          <AppText color="surface" style={styles.text}>
            {message.text}
          </AppText>
        </Touchable>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.md,
  },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  text: { flex: 1 },
});
