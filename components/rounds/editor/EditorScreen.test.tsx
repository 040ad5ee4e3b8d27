import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { STORAGE_FULL_MESSAGE } from "@/lib/errors";
import {
  flushPendingWork,
  pressControl,
  renderApp,
  resizeWindow,
  TABLET_WINDOW,
} from "@/test/support/render-app";
import {
  buildStyleTracks,
  changeFieldText,
  pressTwice,
  readStoredTemplates,
  renderEditor,
  saveRound,
} from "@/test/support/round-editor";

describe("a new round", () => {
  it("takes a style and Save, and is then ready to start", async () => {
    await renderApp({ tracks: buildStyleTracks("latin") });
    await pressControl("New round");
    await pressControl("Latin", "radio");
    await pressControl("Save");
    expect(screen.getByRole("button", { name: /Latin final/ })).toBeExpanded();
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  it("uses International tracks in an American style", async () => {
    await renderApp({
      tracks: buildStyleTracks("standard"),
      initialUrl: "/rounds/new",
    });
    await pressControl("Smooth", "radio");
    expect(screen.getByText("Music for every dance")).toBeOnTheScreen();
  });

  it("keeps a typed name when the style changes", async () => {
    await renderApp({ initialUrl: "/rounds/new" });
    await changeFieldText("Name", "Monday");
    await pressControl("Rhythm", "radio");
    expect(screen.getByDisplayValue("Monday")).toBeOnTheScreen();
  });

  it("is saved once on a double tap", async () => {
    const services = await renderApp({ tracks: buildStyleTracks("standard") });
    await pressControl("New round");
    await pressTwice("Save");
    expect(await readStoredTemplates(services)).toHaveLength(1);
    expect(screen).toHavePathname("/");
  });
});

describe("saving", () => {
  it("trims the name", async () => {
    const services = await renderEditor();
    await changeFieldText("Name", "  Monday ");
    expect(await saveRound(services)).toMatchObject({ name: "Monday" });
  });

  it("refuses an empty name", async () => {
    const services = await renderEditor();
    await changeFieldText("Name", " ");
    expect(await saveRound(services)).toMatchObject({ name: "Latin final" });
    expect(screen.getByRole("alert")).toHaveTextContent(
      "Give the round a name.",
    );
  });

  it("saves a round without music on request, and Home repeats the warning", async () => {
    await renderEditor({}, { tracks: buildStyleTracks("latin").slice(1) });
    await pressControl("Save");
    await pressControl("Save anyway");
    expect(
      screen.getByRole("button", { name: /Latin final/ }),
    ).toHaveTextContent(/No music for Samba/);
  });

  it("shows the cause of a failure and keeps the edits", async () => {
    const services = await renderEditor();
    services.sqliteConnection.exec(
      "create trigger fail_write before update on templates begin select raise(abort, 'database or disk is full'); end",
    );
    await changeFieldText("Name", "Monday");
    await pressControl("Save");
    expect(screen.getByText(STORAGE_FULL_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Monday")).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  it("does not ask when a change was undone", async () => {
    await renderEditor();
    await pressControl("Increase rounds");
    await pressControl("Decrease rounds");
    await pressControl("Back");
    expect(screen).toHavePathname("/");
  });

  it("asks when the system goes back with unsaved changes", async () => {
    await renderEditor();
    await pressControl("Remove Jive");
    act(() => router.back());
    await flushPendingWork();
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("keeps the edits on Keep editing", async () => {
    await renderEditor();
    await changeFieldText("Name", "Monday");
    await pressControl("Back");
    await pressControl("Keep editing");
    expect(screen.getByDisplayValue("Monday")).toBeOnTheScreen();
  });

  it("stores nothing on Discard", async () => {
    const services = await renderEditor();
    await changeFieldText("Name", "Monday");
    await pressControl("Back");
    await pressControl("Discard");
    expect(screen).toHavePathname("/");
    expect(await readStoredTemplates(services)).toMatchObject([
      { name: "Latin final" },
    ]);
  });
});

it("keeps unsaved edits when the window changes size", async () => {
  await renderEditor();
  await changeFieldText("Name", "Monday");
  await resizeWindow(TABLET_WINDOW);
  expect(screen.getByDisplayValue("Monday")).toBeOnTheScreen();
});

it("explains an unknown template id", async () => {
  await renderApp({ initialUrl: "/rounds/unknown" });
  expect(screen.getByText("Round not found")).toBeOnTheScreen();
});
