import { act, screen, within } from "@testing-library/react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import { DANCE_IDS } from "@/lib/dances/catalog";
import { flushPendingWork, pressControl } from "@/test/support/render-app";
import {
  performAccessibilityAction,
  renderEditor,
  saveRound,
} from "@/test/support/round-editor";

const SAMBA_AND_JIVE = {
  danceIds: ["latin-samba", "latin-jive"],
  danceLengths: [null, 90],
};
const JIVE_AND_SAMBA = {
  danceIds: ["latin-jive", "latin-samba"],
  danceLengths: [90, null],
};

async function dropRow(from, to) {
  act(() =>
    screen.UNSAFE_getByType(DraggableFlatList).props.onDragEnd({ from, to }),
  );
  await flushPendingWork();
}

it("shows each dance's track count and own length", async () => {
  await renderEditor(SAMBA_AND_JIVE);
  expect(
    screen.getByRole("button", { name: "Jive, 1 track · 1:30" }),
  ).toBeOnTheScreen();
});

it("adds a dance a second time", async () => {
  const services = await renderEditor(SAMBA_AND_JIVE);
  await pressControl("Add dance");
  await pressControl(/Jive/);
  expect(await saveRound(services)).toMatchObject({
    danceIds: ["latin-samba", "latin-jive", "latin-jive"],
    danceLengths: [null, 90, null],
  });
});

it("adds no eleventh dance", async () => {
  await renderEditor({ danceIds: DANCE_IDS.slice(0, 10) });
  expect(screen.getByRole("button", { name: "Add dance" })).toBeDisabled();
});

it("removes a dance with its length", async () => {
  const services = await renderEditor(SAMBA_AND_JIVE);
  await pressControl("Remove Samba");
  expect(await saveRound(services)).toMatchObject({
    danceIds: ["latin-jive"],
    danceLengths: [90],
  });
});

it("refuses a round without dances", async () => {
  const services = await renderEditor({ danceIds: ["latin-jive"] });
  await pressControl("Remove Jive");
  expect(await saveRound(services)).toMatchObject({ danceIds: ["latin-jive"] });
  expect(screen.getByText("Add at least one dance.")).toBeOnTheScreen();
});

describe("reordering", () => {
  it("moves a dropped dance with its length", async () => {
    const services = await renderEditor(SAMBA_AND_JIVE);
    await dropRow(1, 0);
    expect(await saveRound(services)).toMatchObject(JIVE_AND_SAMBA);
  });

  it("confirms a drop with haptics", async () => {
    const services = await renderEditor(SAMBA_AND_JIVE);
    await dropRow(1, 0);
    expect(services.haptics.playEffect).toHaveBeenCalledWith("drop");
  });

  it("works by accessibility action", async () => {
    const services = await renderEditor(SAMBA_AND_JIVE);
    await performAccessibilityAction(/^Samba,/, "moveDown");
    expect(await saveRound(services)).toMatchObject(JIVE_AND_SAMBA);
  });

  it("works from the dance's sheet", async () => {
    const services = await renderEditor(SAMBA_AND_JIVE);
    await pressControl(/^Jive,/);
    await pressControl("Move up");
    await pressControl("Done");
    expect(await saveRound(services)).toMatchObject(JIVE_AND_SAMBA);
  });
});

describe("a dance's length", () => {
  it("can differ from the round's", async () => {
    const services = await renderEditor(SAMBA_AND_JIVE);
    await pressControl(/^Samba,/);
    await pressControl(/Its own length/, "radio");
    await pressControl("Increase length");
    await pressControl("Done");
    expect(await saveRound(services)).toMatchObject({
      danceLengths: [105, 90],
    });
  });

  it.each([
    ["To the 2nd highlight", "secondHighlight"],
    ["Whole song", "wholeSong"],
  ])("can be %j for Paso Doble", async (title, expectedLength) => {
    const services = await renderEditor({ danceIds: ["latin-paso-doble"] });
    await pressControl(/^Paso Doble,/);
    await pressControl(new RegExp(title), "radio");
    await pressControl("Done");
    expect(await saveRound(services)).toMatchObject({
      danceLengths: [expectedLength],
    });
  });

  it("has no highlight in other dances", async () => {
    await renderEditor();
    await pressControl(/^Samba,/);
    expect(
      within(screen.getByLabelText("Length")).getAllByRole("radio"),
    ).toHaveLength(2);
  });
});
