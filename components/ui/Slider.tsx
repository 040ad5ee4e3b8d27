import NativeSlider from "@react-native-community/slider";
import { useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import { TOUCH_TARGET_SIZE } from "@/lib/theme";

type SliderProps = {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  isDisabled?: boolean;
  /** Called for each value on the way. */
  onDrag(value: number): void;
  onCommit(value: number): void;
};

export default function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  isDisabled = false,
  onDrag,
  onCommit,
}: SliderProps): ReactNode {
  const colors = useColors();
  // A screen reader changes the value without starting or completing a drag.
  const isDraggingRef = useRef(false);
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      tapToSeek
      disabled={isDisabled}
      // The library reads a value of 0 as absent, so its range starts at 0.
      value={value - min}
      maximumValue={max - min}
      step={step}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.controlBorder}
      thumbTintColor={isDisabled ? colors.controlBorder : colors.primary}
      onSlidingStart={() => {
        isDraggingRef.current = true;
      }}
      onValueChange={(offset) =>
        isDraggingRef.current ? onDrag(min + offset) : onCommit(min + offset)
      }
      onSlidingComplete={(offset) => {
        isDraggingRef.current = false;
        onCommit(min + offset);
      }}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET_SIZE },
});
