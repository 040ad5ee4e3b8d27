import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useStageMetrics } from "@/components/playback/stage/use-stage-metrics";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable, { type TouchableProps } from "@/components/ui/Touchable";
import { PLAYBACK_COLORS, RADIUS } from "@/lib/theme";

type StageIconButtonProps = Omit<TouchableProps, "children"> & {
  label: string;
  icon: IconName;
};

export default function StageIconButton({
  label,
  icon,
  style,
  ...touchableProps
}: StageIconButtonProps): ReactNode {
  const { scale, controlSize } = useStageMetrics();
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { width: controlSize, height: controlSize },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={20 * scale} fixedColor={PLAYBACK_COLORS.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
});
