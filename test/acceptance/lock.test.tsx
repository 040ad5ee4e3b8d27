import { screen } from "@testing-library/react-native";

import { queryKeypad, typeCode } from "@/test/support/keypad";
import {
  pressControl,
  renderApp,
  toggleSwitch,
} from "@/test/support/render-app";

const queryEditor = () => screen.queryByRole("button", { name: "Save" });

describe("check 10: with round editing locked by the code 4711", () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl("Settings", "tab");
    await pressControl(/Settings Lock/);
    await pressControl("Set a code");
    await typeCode("4711", "Continue");
    await typeCode("4711", "Save code");
    await pressControl("I wrote it down");
    await toggleSwitch("Library editing");
    await toggleSwitch("Settings");
    await pressControl("Back");
    await pressControl("Rounds", "tab");
    await pressControl("Create round");
  });

  it("opening the editor asks for the code", async () => {
    expect(queryKeypad()).toBeOnTheScreen();
    await pressControl("Close");
    expect(queryEditor()).toBeNull();
  });

  it("a wrong code is refused", async () => {
    await typeCode("4712");

    expect(screen.getByText("Wrong code. 4 tries left.")).toBeOnTheScreen();
    await pressControl("Close");
    expect(queryEditor()).toBeNull();
  });

  it("the correct code opens the editor", async () => {
    await typeCode("4711");

    expect(queryEditor()).toBeOnTheScreen();
  });
});
