import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import GestureSurface from "@/components/playback/stage/GestureSurface";
import HoldToStopButton from "@/components/playback/stage/HoldToStopButton";
import LandscapeLayout from "@/components/playback/stage/LandscapeLayout";
import PortraitLayout from "@/components/playback/stage/PortraitLayout";
import {
  formatGestureHint,
  PAUSE_MESSAGES,
  type SwipeText,
} from "@/components/playback/stage/stage-messages";
import type { StageSlots } from "@/components/playback/stage/stage-slots";
import StageBackground from "@/components/playback/stage/StageBackground";
import StageCaption, {
  type Caption,
} from "@/components/playback/stage/StageCaption";
import StageEyebrow from "@/components/playback/stage/StageEyebrow";
import StageIconButton from "@/components/playback/stage/StageIconButton";
import { touchStyles } from "@/components/playback/stage/touch-styles";
import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import { useViewRotation } from "@/components/playback/stage/use-view-rotation";
import type { PauseReason } from "@/lib/playback/playback-status";
import {
  PLAYBACK_GRADIENTS,
  SPACING,
  type PlaybackGradient,
} from "@/lib/theme";

type StageProps = Omit<
  StageSlots,
  "eyebrow" | "caption" | "hint" | "stopControl" | "rotateControl"
> & {
  /** The gradient and the eyebrow apply while not paused. */
  gradient: PlaybackGradient;
  eyebrow: string | null;
  pauseReason: PauseReason | null;
  caption: Caption | null;
  /** `null` when a swipe does nothing. */
  swipeText: SwipeText | null;
  onTap(): void;
  onSwipeLeft(): void;
  onStop(): void;
};

/** The full-screen player that rounds and the Endless Player share. */
export default function Stage({
  pauseReason,
  caption,
  swipeText,
  onTap,
  onSwipeLeft,
  onStop,
  ...props
}: StageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isLandscape, sidePadding, verticalPadding } = useStageMetrics();
  const toggleRotation = useViewRotation();
  const Layout = isLandscape ? LandscapeLayout : PortraitLayout;
  const isPaused = pauseReason !== null;
  const gradient = isPaused ? "paused" : props.gradient;
  const eyebrow = isPaused ? PAUSE_MESSAGES[pauseReason] : props.eyebrow;
  const padding = {
    paddingHorizontal: sidePadding,
    paddingTop: insets.top + verticalPadding,
    paddingBottom: Math.max(insets.bottom, verticalPadding),
  };
  return (
    <View
      style={[
        styles.stage,
        { backgroundColor: PLAYBACK_GRADIENTS[gradient][0] },
      ]}
    >
      <StatusBar style="light" />
      <StageBackground gradient={gradient} />
      <GestureSurface
        isPaused={gradient === "paused"}
        swipeLabel={swipeText?.actionLabel ?? null}
        onTap={onTap}
        onSwipeLeft={onSwipeLeft}
      />
      <View style={[styles.content, touchStyles.container, padding]}>
        <Layout
          {...props}
          eyebrow={
            eyebrow && (
              <StageEyebrow
                text={eyebrow}
                color={isPaused ? "accent" : "textMuted"}
              />
            )
          }
          caption={caption && <StageCaption {...caption} />}
          hint={eyebrow === null ? formatGestureHint(swipeText) : null}
          pauseControls={isPaused ? props.pauseControls : null}
          stopControl={<HoldToStopButton onStop={onStop} />}
          rotateControl={
            toggleRotation && (
              <StageIconButton
                label="Turn upside down"
                icon="screen-rotation"
                onPress={toggleRotation}
                style={styles.rotateButton}
              />
            )
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  content: { flex: 1 },
  // Aligns the icon, not its touch target, with the edge of the content.
  rotateButton: { marginRight: -SPACING.md },
});
