import { expect, type Page } from "@playwright/test";
import axeCore from "axe-core";

/** `axeCore` in the page, once its source has been evaluated there. */
declare const axe: typeof axeCore;

const OUTPUT_DIRECTORY = "screenshots";
const STABLE_FRAME_COUNT = 8;
const WCAG_AA_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const ALL_SIZES = "320x568,390x844,844x390,820x1180,1180x820";

/** `SCREENSHOT_SIZES=390x844` limits a run to some sizes. */
const sizes = (process.env.SCREENSHOT_SIZES ?? ALL_SIZES).split(",");

/**
 * Saves the current state at every size, in light and dark, and checks each
 * for horizontal overflow and accessibility violations.
 */
export async function captureScreen(page: Page, name: string) {
  const initialViewport = page.viewportSize();
  await page.mouse.move(0, 0);
  await page.evaluate(axeCore.source);
  // A resize would cut off a scroll that is still in progress.
  await waitForStablePage(page);
  for (const size of sizes) {
    const [width, height] = size.split("x").map(Number);
    await page.setViewportSize({ width, height });
    for (const colorScheme of ["light", "dark"] as const) {
      const variant = `${size}-${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await waitForStablePage(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}/${variant}.png`,
        animations: "disabled",
      });
      expect
        .soft(await findOverflowingText(page), `overflow in ${name} ${variant}`)
        .toEqual([]);
      expect
        .soft(await findViolations(page), `axe-core in ${name} ${variant}`)
        .toEqual([]);
    }
  }
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(initialViewport);
  await waitForStablePage(page);
}

/**
 * Waits until the position and color of all text, and every opacity, are equal
 * in `STABLE_FRAME_COUNT` consecutive frames. Frames slow down under load, so
 * the wait grows with it. A resize takes several: layout, measurement, render.
 * SVG elements are left out, because a spinner never stops.
 */
async function waitForStablePage(page: Page) {
  await page.evaluate(async (stableFrameCount) => {
    const serializeAppearance = () =>
      [...document.querySelectorAll("[dir=auto], div[style*=opacity]")]
        .map((element) => {
          const { x, y, height } = element.getBoundingClientRect();
          const { color, opacity } = getComputedStyle(element);
          return [x, y, height, color, opacity];
        })
        .join();
    await document.fonts.ready;
    let previousAppearance = "";
    for (let frameCount = 0; frameCount < stableFrameCount;) {
      await new Promise(requestAnimationFrame);
      const appearance = serializeAppearance();
      frameCount = appearance === previousAppearance ? frameCount + 1 : 0;
      previousAppearance = appearance;
    }
  }, STABLE_FRAME_COUNT);
}

function findViolations(page: Page) {
  return page.evaluate(async (runOnly) => {
    const { violations } = await axe.run({
      runOnly,
      resultTypes: ["violations"],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`,
      ),
    );
  }, WCAG_AA_TAGS);
}

/** Lists text and controls that cross a window edge outside a horizontal list. */
function findOverflowingText(page: Page) {
  return page.evaluate(() => {
    const isInHorizontalList = (element: Element | null) =>
      element !== null &&
      (["auto", "scroll"].includes(getComputedStyle(element).overflowX) ||
        isInHorizontalList(element.parentElement));
    return [...document.querySelectorAll("[dir=auto], [role=button], input")]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .filter(
        (element) =>
          !element.closest("[aria-hidden=true]") &&
          !isInHorizontalList(element),
      )
      .map((element) => element.textContent);
  });
}
