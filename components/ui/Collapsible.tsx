import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { TRANSITION_DURATION_MS } from "@/lib/theme";

/** Animates its height to that of `children`, which is 0 without any. */
export default function Collapsible({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [contentHeight, setContentHeight] = useState(0);
  const height = children ? contentHeight : 0;
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, { duration: TRANSITION_DURATION_MS }),
  }));
  return (
    <Animated.View style={[styles.container, heightStyle]}>
      {Boolean(children) && (
        <View
          onLayout={({ nativeEvent }) =>
            setContentHeight(nativeEvent.layout.height)
          }
          style={styles.content}
        >
          {children}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  content: { position: "absolute", top: 0, left: 0, right: 0 },
});
