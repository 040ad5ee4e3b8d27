import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Gesture,
  GestureDetector,
  type TapGesture,
} from "react-native-gesture-handler";

import Icon from "@/components/ui/Icon";
import { TOUCH_TARGET_SIZE } from "@/lib/theme";

type DragHandleProps = { testID: string; onDragStart(): void };

/** Hidden from screen readers, which use the row's move actions instead. */
export default function DragHandle({
  testID,
  onDragStart,
}: DragHandleProps): ReactNode {
  const gesture = useMemo(() => createTouchGesture(onDragStart), [onDragStart]);
  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        collapsable={false}
        testID={testID}
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" size={24} />
      </View>
    </GestureDetector>
  );
}

/**
 * Starts the drag one frame after touch-down. The list misses the end of a
 * shorter touch and would stay in its drag state.
 */
function createTouchGesture(onDragStart: () => void): TapGesture {
  let frameId = 0;
  return Gesture.Tap()
    .runOnJS(true)
    .onBegin(() => {
      frameId = requestAnimationFrame(() => onDragStart());
    })
    .onTouchesUp(() => cancelAnimationFrame(frameId));
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
  },
});
