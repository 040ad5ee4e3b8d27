import { useState, type ReactNode } from "react";

import { useEditedTemplate } from "@/components/rounds/editor/use-edited-template";
import OptionGroupSummary from "@/components/rounds/OptionGroupSummary";
import Icon from "@/components/ui/Icon";
import RowGroup from "@/components/ui/RowGroup";
import Touchable from "@/components/ui/Touchable";
import type { OptionGroupName } from "@/lib/rounds/option-summaries";

type OptionGroupCardProps = {
  name: OptionGroupName;
  /** Expands the card, so that the error shows beside its field. */
  hasError?: boolean;
  children: ReactNode;
};

/** A collapsed card of rows with a one-line summary of their values. */
export default function OptionGroupCard({
  name,
  hasError = false,
  children,
}: OptionGroupCardProps): ReactNode {
  const template = useEditedTemplate();
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <RowGroup>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <OptionGroupSummary
          name={name}
          template={template}
          titleColor={isExpanded ? "primary" : undefined}
          trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
        />
      </Touchable>
      {isExpanded && children}
    </RowGroup>
  );
}
