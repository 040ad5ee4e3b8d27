import type { ColorName } from "@/lib/theme";

export const TONES = {
  info: { content: "primary", background: "primaryContainer" },
  neutral: { content: "textMuted", background: "background" },
  success: { content: "success", background: "background" },
  warning: { content: "warning", background: "warningContainer" },
  error: { content: "error", background: "errorContainer" },
} as const satisfies Record<
  string,
  { content: ColorName; background: ColorName }
>;

export type Tone = keyof typeof TONES;
