import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const OUTPUT_DIRECTORY = "screenshots";
const TRANSITION_TIMEOUT_MS = 400;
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
  for (const size of sizes) {
    const [width, height] = size.split("x").map(Number);
    await page.setViewportSize({ width, height });
    for (const colorScheme of ["light", "dark"] as const) {
      const variant = `${size}-${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await waitForStableSheets(page);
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
  await waitForStableSheets(page);
}

/** A sheet measures itself after a resize, and only then slides into position. */
async function waitForStableSheets(page: Page) {
  const readSheetPositions = () =>
    page
      .locator("[role=dialog] [role=heading]")
      .evaluateAll((headings) =>
        headings.map((heading) => heading.getBoundingClientRect().top),
      );
  await expect(async () => {
    const initialPositions = await readSheetPositions();
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    expect(await readSheetPositions()).toEqual(initialPositions);
  }).toPass({ intervals: [0] });
}

async function findViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: WCAG_AA_TAGS, resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      (node) =>
        `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 160)}`,
    ),
  );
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
