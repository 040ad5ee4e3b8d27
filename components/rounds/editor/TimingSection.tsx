import type { ReactNode } from "react";

import LengthRow from "@/components/rounds/editor/LengthRow";
import { useTemplateField } from "@/components/rounds/editor/use-template-field";
import AppText from "@/components/ui/AppText";
import Row from "@/components/ui/Row";
import Section from "@/components/ui/Section";
import StepperRow from "@/components/ui/StepperRow";
import SwitchRow from "@/components/ui/SwitchRow";
import { TEMPLATE_LIMITS } from "@/lib/rounds/template";

export default function TimingSection(): ReactNode {
  const danceLengthSec = useTemplateField("danceLengthSec");
  const breakLengthSec = useTemplateField("breakLengthSec");
  const competitionMode = useTemplateField("competitionMode");
  const roundCount = useTemplateField("roundCount");
  return (
    <Section title="Timing">
      <LengthRow
        title="Dance length"
        range={TEMPLATE_LIMITS.danceLengthSec}
        {...danceLengthSec}
      />
      {competitionMode.value ? (
        <Row
          title="Break"
          trailing={<AppText color="textMuted">Until you go on</AppText>}
        />
      ) : (
        <LengthRow
          title="Break"
          range={TEMPLATE_LIMITS.breakLengthSec}
          {...breakLengthSec}
        />
      )}
      <SwitchRow
        title="Competition mode"
        subtitle="You start each dance yourself"
        {...competitionMode}
      />
      <StepperRow
        title="Rounds"
        {...TEMPLATE_LIMITS.roundCount}
        {...roundCount}
      />
    </Section>
  );
}
