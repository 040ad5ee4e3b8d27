import type { TextStyle } from "react-native";

import type { DanceCode } from "@/lib/dances/catalog";

export const LIGHT_COLORS = {
  primary: "#2457b3",
  onPrimary: "#ffffff",
  primaryContainer: "#e7effc",
  text: "#182334",
  textMuted: "#5b6778",
  background: "#f4f6f8",
  surface: "#ffffff",
  border: "#dde4ed",
  divider: "#edf1f6",
  controlBorder: "#7f8795",
  warning: "#8a5a00",
  warningContainer: "#fff4dc",
  error: "#b42318",
  errorContainer: "#fff3f0",
  success: "#17704a",
  rating: "#b87a00",
  logoAccent: "#e0a526",
  ripple: "#18233421",
  scrim: "#0d142099",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  primary: "#8fb2f5",
  onPrimary: "#0b1730",
  primaryContainer: "#1c2c4b",
  text: "#eef2f8",
  textMuted: "#a3afc1",
  background: "#0d1420",
  surface: "#172131",
  border: "#2a374b",
  divider: "#222e41",
  controlBorder: "#7d8ba1",
  warning: "#f5c451",
  warningContainer: "#352b12",
  error: "#ffb4ab",
  errorContainer: "#3b1512",
  success: "#63d3a0",
  rating: "#f5c451",
  logoAccent: "#e0a526",
  ripple: "#eef2f826",
  scrim: "#000000b3",
};

/** The same in both themes, so that the state reads from across a hall. */
export const PLAYBACK_GRADIENTS = {
  dance: ["#2457b3", "#0f2350"],
  break: ["#0f6f63", "#08302e"],
  paused: ["#353d4b", "#12161d"],
} as const;

export const PLAYBACK_COLORS = {
  text: "#ffffff",
  textMuted: "#ffffffd6",
  textDimmed: "#ffffffa3",
  accent: "#f5c451",
  onAccent: "#182334",
  control: "#ffffff21",
  progressTrack: "#ffffff3d",
};

export type PlaybackGradient = keyof typeof PLAYBACK_GRADIENTS;

export const DANCE_TILE_COLORS: Record<DanceCode | "none", string> = {
  W: "#2457b3",
  T: "#9c2140",
  VW: "#5b4bb7",
  F: "#0f6f7a",
  Q: "#2c7332",
  S: "#b04a0a",
  CC: "#b0246f",
  R: "#7b3aa8",
  PD: "#b3261e",
  J: "#86610a",
  ECS: "#1d6a96",
  B: "#8a3f5e",
  M: "#a1431f",
  none: "#5b6778",
};

export const DANCE_TILE_TEXT_COLOR = "#ffffff";

export const CARD_SHADOW = "0 4px 12px #15243f0d";

/** Each weight is its own family. Do not set `fontWeight`. */
export const FONTS = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  extraBold: "Inter_800ExtraBold",
  display: "BarlowCondensed_700Bold",
} as const;

/** Measures of `FONTS.display` in em, for text that is sized to fit. */
export const DISPLAY_FONT_METRICS = {
  lineHeight: 1.2,
  capHeight: 0.7,
  spaceAboveCaps: 0.3,
  digitWidth: 0.5,
  colonWidth: 0.28,
  averageCapitalWidth: 0.45,
} as const;

export const TEXT_VARIANTS = {
  screenTitle: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 15.5, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  largeNumber: {
    fontFamily: FONTS.display,
    fontSize: 44,
    lineHeight: 52,
    fontVariant: ["tabular-nums"],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  sheet: 24,
  card: 16,
  button: 12,
  tile: 10,
  pill: 999,
} as const;

export const TOUCH_TARGET_SIZE = 48;
export const HEADER_HEIGHT = 64;
export const MAX_CONTENT_WIDTH = 640;
export const MAX_FONT_SCALE = 2;
/** For bars that do not scroll, which would otherwise crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.4;
export const WIDE_LAYOUT_MIN_WIDTH = 768;
export const SHORT_LAYOUT_MAX_HEIGHT = 500;
export const DISABLED_OPACITY = 0.4;
export const TRANSITION_DURATION_MS = 200;

export const CENTERED_COLUMN = {
  alignSelf: "center",
  width: "100%",
  maxWidth: MAX_CONTENT_WIDTH,
} as const;
