/** Renders the app icons, splash images and favicon from the logo. */
import path from "node:path";

import { chromium } from "@playwright/test";

import {
  LOGO_RING_WIDTH,
  LOGO_SEGMENTS,
  LOGO_SIZE,
  LOGO_TRIANGLE_PATH,
  LOGO_TRIANGLE_STROKE_WIDTH,
} from "@/components/ui/logo-geometry";
import {
  DARK_COLORS,
  LIGHT_COLORS,
  PLAYBACK_COLORS,
  PLAYBACK_GRADIENTS,
  type Colors,
} from "@/lib/theme";
import { getChromiumLaunchOptions } from "@/scripts/chromium";

type LogoColors = Pick<Colors, "primary" | "logoAccent" | "text">;

type Image = {
  sizePx: number;
  /** The declarations of the canvas. Without them it is transparent. */
  canvasCss?: string;
  /** `scale` is the logo's share of the width. */
  logo?: { colors: LogoColors; scale: number };
};

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../assets/images");

const GRADIENT_CSS = `background: linear-gradient(160deg, ${PLAYBACK_GRADIENTS.dance.join(" 15%, ")});`;

const ICON_COLORS: LogoColors = {
  primary: PLAYBACK_COLORS.text,
  logoAccent: PLAYBACK_COLORS.accent,
  text: PLAYBACK_COLORS.text,
};
const MONOCHROME_COLORS = { ...ICON_COLORS, logoAccent: PLAYBACK_COLORS.text };

const ICON_SCALE = 0.68;
/** Android launchers show the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_SCALE = (ICON_SCALE * 72) / 108;
/** Android clips the splash image to a circle. */
const SPLASH_SCALE = 0.9;

const IMAGES: Record<string, Image> = {
  "icon.png": {
    sizePx: 1024,
    canvasCss: GRADIENT_CSS,
    logo: { colors: ICON_COLORS, scale: ICON_SCALE },
  },
  "android-icon-background.png": { sizePx: 432, canvasCss: GRADIENT_CSS },
  "android-icon-foreground.png": {
    sizePx: 1024,
    logo: { colors: ICON_COLORS, scale: ADAPTIVE_ICON_SCALE },
  },
  "android-icon-monochrome.png": {
    sizePx: 1024,
    logo: { colors: MONOCHROME_COLORS, scale: ADAPTIVE_ICON_SCALE },
  },
  "splash-light.png": {
    sizePx: 1024,
    logo: { colors: LIGHT_COLORS, scale: SPLASH_SCALE },
  },
  "splash-dark.png": {
    sizePx: 1024,
    logo: { colors: DARK_COLORS, scale: SPLASH_SCALE },
  },
  "favicon.png": {
    sizePx: 96,
    canvasCss: `${GRADIENT_CSS} border-radius: 22%;`,
    logo: { colors: ICON_COLORS, scale: 0.8 },
  },
};

function createLogoSvg({ colors, scale }: NonNullable<Image["logo"]>): string {
  const segments = LOGO_SEGMENTS.map(
    (segment) => `
      <path d="${segment.path}" fill="none" stroke-linecap="round"
        stroke="${segment.isAccent ? colors.logoAccent : colors.primary}"
        stroke-width="${LOGO_RING_WIDTH}" />`,
  );
  return `
    <svg width="${scale * 100}%" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
      ${segments.join("")}
      <path d="${LOGO_TRIANGLE_PATH}" fill="${colors.text}" stroke="${colors.text}"
        stroke-width="${LOGO_TRIANGLE_STROKE_WIDTH}" stroke-linejoin="round" />
    </svg>`;
}

function createHtml({ canvasCss = "", logo }: Image): string {
  return `
    <div style="position: fixed; inset: 0; display: grid; place-items: center; ${canvasCss}">
      ${logo ? createLogoSvg(logo) : ""}
    </div>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const [fileName, image] of Object.entries(IMAGES)) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(createHtml(image));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
