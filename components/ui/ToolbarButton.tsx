import type { ReactNode } from "react";

import { useIsLargeText } from "@/components/hooks/use-is-large-text";
import Button, { type ButtonProps } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import IconButton from "@/components/ui/IconButton";

type ToolbarButtonProps = Omit<ButtonProps, "isLoading"> & {
  /** Replaces the label when text is large. */
  compactIcon: IconName;
};

/** A button that shares one line with a title, also when text is large. */
export default function ToolbarButton({
  compactIcon,
  ...buttonProps
}: ToolbarButtonProps): ReactNode {
  const {
    label,
    accessibilityLabel = label,
    variant = "primary",
    isDisabled,
    onPress,
  } = buttonProps;
  return useIsLargeText() ? (
    <IconButton
      icon={compactIcon}
      label={accessibilityLabel}
      variant={variant}
      isDisabled={isDisabled}
      onPress={onPress}
    />
  ) : (
    <Button {...buttonProps} />
  );
}
