import { screen } from "@testing-library/react-native";

import { pressControl, toggleSwitch } from "@/test/support/render-app";
import {
  changeFieldText,
  renderEditor,
  saveRound,
} from "@/test/support/round-editor";

async function typeDanceLength(text) {
  await pressControl(/^Type dance length/);
  await changeFieldText("Time", text);
  await pressControl("Set");
}

it("steps lengths by 5 seconds", async () => {
  const services = await renderEditor();
  await pressControl("Increase dance length");
  await pressControl("Decrease break");
  expect(await saveRound(services)).toMatchObject({
    danceLengthSec: 105,
    breakLengthSec: 15,
  });
});

it("takes a length typed with a comma", async () => {
  const services = await renderEditor();
  await typeDanceLength(" 1,32");
  expect(await saveRound(services)).toMatchObject({ danceLengthSec: 92 });
});

it("names the limits when a typed length exceeds them", async () => {
  await renderEditor();
  await typeDanceLength("5:00");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Choose from 0:30 to 4:00.",
  );
});

it("updates the total time with the rounds", async () => {
  await renderEditor();
  await pressControl("Increase rounds");
  expect(screen.getByText("20 min in all")).toBeOnTheScreen();
});

it("has no break length in competition mode", async () => {
  await renderEditor();
  await toggleSwitch("Competition mode");
  expect(screen.queryByRole("button", { name: "Increase break" })).toBeNull();
  expect(screen.getByText("8 min of dancing")).toBeOnTheScreen();
});
