import type { ReactNode } from "react";

import LengthRow from "@/components/rounds/editor/LengthRow";
import type { TemplateField } from "@/components/rounds/editor/use-template-field";
import SwitchRow from "@/components/ui/SwitchRow";
import type { Range } from "@/lib/rounds/template";

type SignalRowsProps = TemplateField<number | null> & {
  title: string;
  stepperTitle: string;
  initialSec: number;
  /** The possible lengths of the phase in which the signal sounds. */
  phaseRange: Range;
};

export default function SignalRows({
  title,
  stepperTitle,
  initialSec,
  phaseRange,
  value,
  error,
  onChange,
}: SignalRowsProps): ReactNode {
  return (
    <>
      <SwitchRow
        title={title}
        value={value !== null}
        onChange={(isOn) => onChange(isOn ? initialSec : null)}
      />
      {value !== null && (
        <LengthRow
          title={stepperTitle}
          subtitle="Before the end"
          range={{ min: 1, max: phaseRange.max - 1 }}
          step={1}
          value={value}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
