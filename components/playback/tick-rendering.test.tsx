import { screen } from "@testing-library/react-native";

import RoundCountdown from "@/components/playback/RoundCountdown";
import RoundProgress from "@/components/playback/RoundProgress";
import { startRoundFromHome } from "@/test/support/playback-screen";
import { advanceTime } from "@/test/support/render-app";

function listElements() {
  return screen.UNSAFE_root.findAll(() => true);
}

/** A component that renders gives each of its children a new props object. */
async function findElementsRenderedDuring(durationMs: number) {
  const previousProps = new Set(listElements().map(({ props }) => props));
  await advanceTime(durationMs);
  return listElements().filter(({ props }) => !previousProps.has(props));
}

function findRenderingComponent({ parent }) {
  if (parent === null) {
    return "another component";
  }
  return [RoundCountdown, RoundProgress].includes(parent.type)
    ? parent.type.name
    : findRenderingComponent(parent);
}

it("renders only the countdown and its progress when a second passes", async () => {
  await startRoundFromHome();
  await advanceTime(10_500);

  const elements = await findElementsRenderedDuring(1000);

  expect(new Set(elements.map(findRenderingComponent))).toEqual(
    new Set(["RoundCountdown", "RoundProgress"]),
  );
});

it("renders nothing on the ticks within a second", async () => {
  await startRoundFromHome();
  await advanceTime(10_200);

  const elements = await findElementsRenderedDuring(600);

  expect(elements.length).toBe(0);
});
