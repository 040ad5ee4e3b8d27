import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import Row, { type RowProps } from "@/components/ui/Row";
import Touchable from "@/components/ui/Touchable";
import { DISABLED_OPACITY } from "@/lib/theme";

type PressableRowProps = RowProps & {
  onPress(): void;
  icon?: IconName;
  /** The current value, shown before the chevron. */
  value?: string;
  hasChevron?: boolean;
  isDisabled?: boolean;
};

export default function PressableRow({
  onPress,
  icon,
  value,
  hasChevron = true,
  isDisabled = false,
  leading,
  trailing,
  ...rowProps
}: PressableRowProps): ReactNode {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={isDisabled && styles.disabled}
    >
      <Row
        {...rowProps}
        leading={
          icon ? (
            <Icon
              name={icon}
              size={24}
              color={rowProps.titleColor ?? "primary"}
            />
          ) : (
            leading
          )
        }
        trailing={
          <>
            {value !== undefined && (
              <AppText color="textMuted" style={styles.value}>
                {value}
              </AppText>
            )}
            {trailing}
            {hasChevron && <Icon name="chevron-right" />}
          </>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
  value: { maxWidth: "50%", textAlign: "right" },
});
