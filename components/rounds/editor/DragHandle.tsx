import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import Icon from "@/components/ui/Icon";
import { TOUCH_TARGET_SIZE } from "@/lib/theme";

type DragHandleProps = {
  testID: string;
  onDragStart(): void;
  /** The finger lifted before the list took over the touch. */
  onDragCancel(): void;
};

/** Hidden from screen readers, which use the row's move actions instead. */
export default function DragHandle({
  testID,
  onDragStart,
  onDragCancel,
}: DragHandleProps): ReactNode {
  // It never activates, since that would cancel the list's own gesture.
  const gesture = Gesture.Pan()
    .manualActivation(true)
    .runOnJS(true)
    .onBegin(() => onDragStart())
    .onTouchesUp(() => onDragCancel());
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

const styles = StyleSheet.create({
  handle: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
  },
});
