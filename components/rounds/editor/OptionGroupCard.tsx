import { use, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { RevealViewContext } from "@/components/rounds/editor/use-list-scroll";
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
  const revealView = use(RevealViewContext);
  const cardRef = useRef<View>(null);
  const isRevealPendingRef = useRef(false);
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  function toggleCard(): void {
    isRevealPendingRef.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  function revealExpandedCard(): void {
    if (isRevealPendingRef.current && cardRef.current) {
      isRevealPendingRef.current = false;
      revealView?.(cardRef.current);
    }
  }

  return (
    <View ref={cardRef} onLayout={revealExpandedCard}>
      <RowGroup>
        <Touchable aria-expanded={isExpanded} onPress={toggleCard}>
          <OptionGroupSummary
            name={name}
            template={template}
            titleColor={isExpanded ? "primary" : undefined}
            trailing={
              <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
            }
          />
        </Touchable>
        {isExpanded && children}
      </RowGroup>
    </View>
  );
}
