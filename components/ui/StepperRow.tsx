import type { ReactNode } from "react";

import ControlRow from "@/components/ui/ControlRow";
import Stepper, { type StepperProps } from "@/components/ui/Stepper";

type StepperRowProps = Omit<StepperProps, "label"> & {
  title: string;
  subtitle?: string;
  /** Replaces `subtitle`. */
  error?: string;
};

export default function StepperRow({
  title,
  subtitle,
  error,
  ...stepperProps
}: StepperRowProps): ReactNode {
  return (
    <ControlRow
      title={title}
      subtitle={error ?? subtitle}
      subtitleColor={error === undefined ? undefined : "error"}
    >
      <Stepper label={title.toLowerCase()} {...stepperProps} />
    </ControlRow>
  );
}
