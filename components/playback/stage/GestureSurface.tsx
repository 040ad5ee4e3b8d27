import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { isViewRotatedAtom } from "@/components/shell/RotatableView";

const MAX_TAP_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 60;

type GestureSurfaceProps = {
  isPaused: boolean;
  /** What a swipe does now, as a screen reader action. `null` when nothing. */
  swipeLabel: string | null;
  onTap(): void;
  onSwipeLeft(): void;
};

/** The layer behind the controls, so that a button press is never also a tap. */
export default function GestureSurface({
  isPaused,
  swipeLabel,
  onTap,
  onSwipeLeft,
}: GestureSurfaceProps): ReactNode {
  const isViewRotated = useAtomValue(isViewRotatedAtom);
  const tapLabel = isPaused ? "Resume" : "Pause";
  const tap = Gesture.Tap()
    .withTestId("playback-tap")
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd((_event, isSuccess) => {
      if (isSuccess) {
        onTap();
      }
    });
  const swipe = Gesture.Pan()
    .withTestId("playback-swipe")
    .runOnJS(true)
    .activeOffsetX([-MAX_TAP_DISTANCE, MAX_TAP_DISTANCE])
    .onEnd(({ translationX, translationY }, isSuccess) => {
      // iOS reports the translation in the window, which is not rotated.
      const leftwardDistance = isViewRotated ? translationX : -translationX;
      if (
        isSuccess &&
        leftwardDistance >= Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY))
      ) {
        onSwipeLeft();
      }
    });

  function runAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "swipe") {
      onSwipeLeft();
    } else {
      onTap();
    }
  }

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)}>
      <View
        accessible
        role="button"
        aria-label={tapLabel}
        accessibilityActions={[
          { name: "activate", label: tapLabel },
          ...(swipeLabel === null
            ? []
            : [{ name: "swipe", label: swipeLabel }]),
        ]}
        onAccessibilityAction={runAccessibilityAction}
        // VoiceOver's double tap does not run the "activate" action.
        onAccessibilityTap={onTap}
        onMagicTap={onTap}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
