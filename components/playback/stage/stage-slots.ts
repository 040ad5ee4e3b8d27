import type { ReactNode } from "react";

/** The content that the portrait and the landscape layout each arrange. */
export type StageSlots = {
  name: string;
  status: string;
  progress: ReactNode;
  rotateControl: ReactNode;
  /** The pause reason, or what the title is. */
  eyebrow: ReactNode;
  title: string;
  /** The countdown, or a control in its position. */
  center: ReactNode;
  footnote: ReactNode;
  caption: ReactNode;
  /** Describes the gestures. */
  hint: string | null;
  /** Controls that exist while paused. */
  pauseControls: ReactNode;
  stopControl: ReactNode;
  secondaryControl: ReactNode;
};
