import type { ReactNode } from "react";

import OptionGroupCard from "@/components/rounds/editor/OptionGroupCard";
import TempoRangeList from "@/components/rounds/editor/TempoRangeList";
import { useTemplateField } from "@/components/rounds/editor/use-template-field";
import RatingRow from "@/components/ui/RatingRow";
import StepperRow from "@/components/ui/StepperRow";
import SwitchRow from "@/components/ui/SwitchRow";
import { TEMPLATE_LIMITS } from "@/lib/rounds/template";

const INITIAL_TOLERANCE_PCT = 5;

export default function FilterOptions(): ReactNode {
  const tempoTolerancePct = useTemplateField("tempoTolerancePct");
  const minRating = useTemplateField("minRating");
  const tolerancePct = tempoTolerancePct.value;
  return (
    <OptionGroupCard name="filters">
      <SwitchRow
        title="Tempo filter"
        subtitle="Only tracks known to be near the dance’s tempo"
        value={tolerancePct !== null}
        onChange={(isOn) =>
          tempoTolerancePct.onChange(isOn ? INITIAL_TOLERANCE_PCT : null)
        }
      />
      {tolerancePct !== null && (
        <>
          <StepperRow
            title="Tolerance"
            subtitle={`${100 - tolerancePct}% to ${100 + tolerancePct}% of the target`}
            formatValue={(value) => `±${value}%`}
            {...TEMPLATE_LIMITS.tempoTolerancePct}
            {...tempoTolerancePct}
            value={tolerancePct}
          />
          <TempoRangeList tolerancePct={tolerancePct} />
        </>
      )}
      <RatingRow
        title="Minimum rating"
        subtitle={
          minRating.value === 0
            ? "Any rating"
            : "Tap the last star again for any rating"
        }
        minTextWidth={200}
        rating={minRating.value}
        onChange={minRating.onChange}
      />
    </OptionGroupCard>
  );
}
