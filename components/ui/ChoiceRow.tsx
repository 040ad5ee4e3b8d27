import type { ReactNode } from "react";

import Icon, { type IconName } from "@/components/ui/Icon";
import Row, { type RowProps } from "@/components/ui/Row";
import Touchable from "@/components/ui/Touchable";

type ChoiceRole = "radio" | "checkbox";

const CHOICE_ICONS: Record<ChoiceRole, { on: IconName; off: IconName }> = {
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
};

type ChoiceRowProps = RowProps & {
  role: ChoiceRole;
  isChecked: boolean;
  onPress(): void;
};

export default function ChoiceRow({
  role,
  isChecked,
  onPress,
  trailing,
  ...rowProps
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <Row
        {...rowProps}
        trailing={
          <>
            {trailing}
            <Icon
              name={CHOICE_ICONS[role][isChecked ? "on" : "off"]}
              size={24}
              color={isChecked ? "primary" : "controlBorder"}
            />
          </>
        }
      />
    </Touchable>
  );
}
