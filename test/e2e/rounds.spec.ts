import { expect, type Locator, type Page } from "@playwright/test";

import { clickButton, openPreview, test } from "./preview";

const MOVE_STEP_COUNT = 20;

test.use({ hasTouch: true });

/** Puts a finger on the center of `locator`. Returns a function that drags and lifts it. */
async function startTouch(page: Page, locator: Locator) {
  await locator.hover();
  const box = await locator.boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await sendTouch("touchStart", [{ x, y }]);

  return async (deltaX: number, deltaY: number) => {
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      await sendTouch("touchMove", [
        { x: x + deltaX * fraction, y: y + deltaY * fraction },
      ]);
      await page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await sendTouch("touchEnd", []);
  };
}

async function openNewRound(page: Page) {
  await openPreview(page, "fresh");
  await clickButton(page, "Create round");
}

test("dragging a dance's handle reorders the round", async ({ page }) => {
  await openNewRound(page);
  const handle = page.getByTestId("drag-handle-0");
  const dragTouch = await startTouch(page, handle);
  // Rows stop taking touches once one of them is lifted.
  await expect(handle).toHaveCSS("pointer-events", "none");
  await dragTouch(0, 140);
  await expect(page.getByRole("button", { name: /tracks yet/ })).toContainText([
    /^T/,
    /^VW/,
    /^W/,
    /^F/,
    /^Q/,
  ]);
});

test("a tap on a handle leaves the list usable", async ({ page }) => {
  await openNewRound(page);
  await page.getByTestId("drag-handle-0").tap();
  await clickButton(page, "Remove Tango");
  await expect(page.getByText("No music for 4 dances")).toBeVisible();
});

test("dragging elsewhere scrolls the editor", async ({ page }) => {
  await openNewRound(page);
  const dragTouch = await startTouch(
    page,
    page.getByRole("button", { name: /^Quickstep,/ }),
  );
  await dragTouch(0, -400);
  await expect(
    page.getByRole("button", { name: "Increase rounds" }),
  ).toBeInViewport();
});

test("an expanded group scrolls into view", async ({ page }) => {
  await openNewRound(page);
  await clickButton(page, /Breaks and signals/);
  await expect(page.getByText("Signal in breaks")).toBeInViewport();
});

test("swiping a card asks to delete its round", async ({ page }) => {
  await openNewRound(page);
  await clickButton(page, "Save");
  await clickButton(page, "Save anyway");
  const dragTouch = await startTouch(
    page,
    page.getByRole("button", { name: /Standard final/ }),
  );
  await dragTouch(-140, 0);
  await clickButton(page, "Delete round");
  await expect(page.getByText("No final rounds yet")).toBeVisible();
});

test("a tapped card stays under the finger while the one above it collapses", async ({
  page,
}) => {
  // Without transitions, a box is never measured on its way.
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openPreview(page, "samples");
  await clickButton(page, /Saturday Latin final/);
  const card = page.getByRole("button", { name: /Stamina/ });
  const startButton = page.getByRole("button", { name: "Start" });
  await expect(startButton).toBeInViewport({ ratio: 1 });
  const initialBox = await card.boundingBox();

  await card.tap();
  await expect(card).toHaveAttribute("aria-expanded", "true");
  await expect(startButton).toBeInViewport({ ratio: 1 });

  const cardBox = await card.boundingBox();
  const startBox = await startButton.boundingBox();
  const tapY = initialBox.y + initialBox.height / 2;
  expect(tapY).toBeGreaterThan(cardBox.y);
  expect(tapY).toBeLessThan(startBox.y);
});

test("leaving with a changed dance length asks first", async ({ page }) => {
  await openNewRound(page);
  await clickButton(page, /^Tango,/);
  await page.getByRole("radio", { name: "Its own length" }).click();
  await clickButton(page, "Done");
  await clickButton(page, "Back");
  await clickButton(page, "Discard");
  await expect(page.getByText("No final rounds yet")).toBeVisible();
});
