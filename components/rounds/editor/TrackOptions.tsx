import type { ReactNode } from "react";

import OptionGroupCard from "@/components/rounds/editor/OptionGroupCard";
import { useTemplateField } from "@/components/rounds/editor/use-template-field";
import SwitchRow from "@/components/ui/SwitchRow";

export default function TrackOptions(): ReactNode {
  const autoTempo = useTemplateField("autoTempo");
  const skipStart = useTemplateField("skipStart");
  return (
    <OptionGroupCard name="tracks">
      <SwitchRow
        title="Auto tempo"
        subtitle="Plays up to 8% faster or slower to reach the dance’s tempo"
        {...autoTempo}
      />
      <SwitchRow
        title="Skip the start"
        subtitle="Leaves out each track’s intro"
        {...skipStart}
      />
    </OptionGroupCard>
  );
}
