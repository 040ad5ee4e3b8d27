import { screen } from "@testing-library/react-native";

import { buildTemplate, buildTrack } from "@/test/support/builders";
import { queryKeypad, renderLockedApp, typeCode } from "@/test/support/keypad";
import { LOCK_CODE } from "@/test/support/lock";
import { pressControl } from "@/test/support/render-app";

const data = {
  tracks: [buildTrack({ id: "a", danceId: null })],
  templates: [buildTemplate({ id: "t" })],
};

describe.each([
  ["/rounds/new", ["roundEditing"], "New round"],
  ["/rounds/t", ["roundEditing"], "Edit round"],
  ["/tracks/assign", ["libraryEditing"], "Which dance?"],
  ["/settings/dances", ["settings"], "Dances"],
  ["/settings/lock", [], "Settings Lock"],
])("a deep link to %s", (initialUrl, areas, title) => {
  const queryTitle = () => screen.queryByRole("heading", { name: title });

  beforeEach(() => renderLockedApp({ ...data, initialUrl, areas }));

  it("is refused without the code", async () => {
    await pressControl("Close");

    expect(queryTitle()).toBeNull();
  });

  it("opens with the code", async () => {
    await typeCode(LOCK_CODE);

    expect(queryTitle()).toBeOnTheScreen();
  });
});

it("opens an unprotected area without the code", async () => {
  await renderLockedApp({ initialUrl: "/rounds/new", areas: ["settings"] });

  expect(screen.getByRole("heading", { name: "New round" })).toBeOnTheScreen();
});

it("asks again after the editor is closed", async () => {
  await renderLockedApp();
  await pressControl("Create round");
  await typeCode(LOCK_CODE);
  await pressControl("Save");
  await pressControl("Save anyway");

  await pressControl("New round");

  expect(queryKeypad()).toBeOnTheScreen();
});

it("asks before a change to a track opened by deep link", async () => {
  await renderLockedApp({ ...data, initialUrl: "/tracks/a" });

  await pressControl("4 stars", "radio");
  await pressControl("Close");

  expect(screen.getByRole("radio", { name: "4 stars" })).not.toBeChecked();
});
