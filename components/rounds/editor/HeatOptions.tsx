import type { ReactNode } from "react";

import LengthRow from "@/components/rounds/editor/LengthRow";
import OptionGroupCard from "@/components/rounds/editor/OptionGroupCard";
import { useEditedTemplate } from "@/components/rounds/editor/use-edited-template";
import { useTemplateField } from "@/components/rounds/editor/use-template-field";
import Row from "@/components/ui/Row";
import StepperRow from "@/components/ui/StepperRow";
import SwitchRow from "@/components/ui/SwitchRow";
import { hasRoundRest } from "@/lib/rounds/option-summaries";
import { TEMPLATE_LIMITS } from "@/lib/rounds/template";

const INITIAL_REST_SEC = 120;
const REST_STEP_SEC = 15;

export default function HeatOptions(): ReactNode {
  const template = useEditedTemplate();
  const heatCount = useTemplateField("heatCount");
  const sameTrackForHeats = useTemplateField("sameTrackForHeats");
  const roundRestSec = useTemplateField("roundRestSec");
  const leadInSec = useTemplateField("leadInSec");
  const isRestUsed = hasRoundRest(template);
  return (
    <OptionGroupCard name="heats">
      <StepperRow
        title="Heats"
        subtitle="For each dance"
        {...TEMPLATE_LIMITS.heatCount}
        {...heatCount}
      />
      {heatCount.value > 1 && (
        <SwitchRow
          title="Same track for all heats"
          subtitle="As in a competition"
          {...sameTrackForHeats}
        />
      )}
      {isRestUsed ? (
        <SwitchRow
          title="Own rest between rounds"
          subtitle="Otherwise as long as a break"
          value={roundRestSec.value !== null}
          onChange={(isOn) =>
            roundRestSec.onChange(isOn ? INITIAL_REST_SEC : null)
          }
        />
      ) : (
        <Row
          title="Rest between rounds"
          titleColor="textMuted"
          subtitle="Needs several rounds with timed breaks"
        />
      )}
      {isRestUsed && roundRestSec.value !== null && (
        <LengthRow
          title="Rest"
          range={TEMPLATE_LIMITS.roundRestSec}
          step={REST_STEP_SEC}
          {...roundRestSec}
          value={roundRestSec.value}
        />
      )}
      <LengthRow
        title="Lead-in"
        subtitle="Before the first dance"
        range={TEMPLATE_LIMITS.leadInSec}
        {...leadInSec}
      />
    </OptionGroupCard>
  );
}
