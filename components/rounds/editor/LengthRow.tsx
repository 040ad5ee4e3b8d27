import { useState, type ReactNode } from "react";

import type { TemplateField } from "@/components/rounds/editor/use-template-field";
import PromptSheet from "@/components/ui/PromptSheet";
import StepperRow from "@/components/ui/StepperRow";
import { formatDuration } from "@/lib/format";
import { createLengthSchema } from "@/lib/rounds/parse-length";
import type { Range } from "@/lib/rounds/template";

const DEFAULT_STEP_SEC = 5;

type LengthRowProps = TemplateField<number> & {
  title: string;
  subtitle?: string;
  range: Range;
  step?: number;
};

/** A length in seconds. Step through it, or tap the value to type it. */
export default function LengthRow({
  range,
  step = DEFAULT_STEP_SEC,
  ...rowProps
}: LengthRowProps): ReactNode {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <>
      <StepperRow
        {...rowProps}
        {...range}
        step={step}
        formatValue={formatDuration}
        onValuePress={() => setIsTyping(true)}
      />
      {isTyping && (
        <PromptSheet
          title={rowProps.title}
          label="Time"
          hint={`From ${formatDuration(range.min)} to ${formatDuration(range.max)}. Type seconds, or minutes and seconds with a point or colon.`}
          keyboardType="decimal-pad"
          initialText={formatDuration(rowProps.value)}
          schema={createLengthSchema(range)}
          submitLabel="Set"
          onSubmit={(lengthSec) => {
            setIsTyping(false);
            rowProps.onChange(lengthSec);
          }}
          onCancel={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
