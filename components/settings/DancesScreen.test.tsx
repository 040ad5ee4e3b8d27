import { fireEvent, screen } from "@testing-library/react-native";

import { pressControl, renderApp } from "@/test/support/render-app";

const getQuickstepRow = () => screen.getByRole("button", { name: /Quickstep/ });

async function saveSlowerQuickstep() {
  await pressControl("Decrease bars a minute");
  await pressControl("Save");
}

beforeEach(async () => {
  await renderApp({ initialUrl: "/settings/dances" });
  await pressControl(/Quickstep/);
});

it("shows a saved tempo in beats and bars", async () => {
  await saveSlowerQuickstep();

  expect(getQuickstepRow()).toHaveTextContent(/198 BPM49.5 bars/);
});

it("converts a tempo typed in bars", async () => {
  await pressControl(/Type beats a minute/);
  fireEvent.changeText(screen.getByLabelText("Beats or bars a minute"), "50,5");
  await pressControl("Done");
  await pressControl("Save");

  expect(getQuickstepRow()).toHaveTextContent(/202 BPM/);
});

it("resets one dance", async () => {
  await saveSlowerQuickstep();

  await pressControl(/Quickstep/);
  await pressControl("Reset to 200");

  expect(getQuickstepRow()).toHaveTextContent(/200 BPM50 bars/);
});

it("resets all dances after a confirmation", async () => {
  await saveSlowerQuickstep();

  await pressControl("Reset all");
  await pressControl("Reset");

  expect(getQuickstepRow()).toHaveTextContent(/200 BPM50 bars/);
});
