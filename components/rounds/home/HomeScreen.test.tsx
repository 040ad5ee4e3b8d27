import { act, screen } from "@testing-library/react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { createFakeServices } from "@/test/fakes/fake-services";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import { enableLock } from "@/test/support/lock";
import {
  flushPendingWork,
  pressControl,
  renderApp,
  TABLET_WINDOW,
} from "@/test/support/render-app";
import {
  buildStyleTracks,
  performAccessibilityAction,
  pressTwice,
  readStoredTemplates,
} from "@/test/support/round-editor";
import { createTestContext } from "@/test/support/test-context";

const LATIN = buildTemplate({
  name: "Saturday",
  style: "latin",
  createdAt: "2026-02-01T10:00:00.000Z",
});
const STANDARD = buildTemplate({
  name: "Stamina",
  createdAt: "2026-01-01T10:00:00.000Z",
});
const DATA = {
  tracks: buildStyleTracks("latin"),
  templates: [LATIN, STANDARD],
};

describe("without rounds", () => {
  it("does not offer to set up music that is there", async () => {
    await renderApp({ tracks: [buildTrack()] });
    expect(
      screen.getByRole("button", { name: "Create round" }),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Set up music")).toBeNull();
  });
});

describe("a card", () => {
  it("shows name, style, dance count and last use", async () => {
    await renderApp(DATA);
    expect(screen.getByRole("button", { name: /Saturday/ })).toHaveTextContent(
      /International Latin.*Not used yet.*Saturday.*5 dances/,
    );
  });

  it("reveals Start only when tapped", async () => {
    await renderApp(DATA);
    expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
    await pressControl(/Saturday/);
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  it("warns of dances without music", async () => {
    await renderApp({ ...DATA, tracks: DATA.tracks.slice(1) });
    expect(screen.getByRole("button", { name: /Saturday/ })).toHaveTextContent(
      /No music for Samba/,
    );
  });

  it("shows before the library has loaded, and its warning follows", async () => {
    const services = createFakeServices();
    let resumeLoad;
    await createTestContext(
      {
        templates: [LATIN],
        tracks: Array.from({ length: 500 }, () => buildTrack()),
      },
      services,
    );
    const pausedLoad = new Promise((resolve) => (resumeLoad = resolve));
    services.clock.yieldToEventLoop = () => pausedLoad;

    await renderApp({ services });
    expect(
      screen.getByRole("button", { name: /Saturday/ }),
    ).not.toHaveTextContent(/No music/);

    resumeLoad();
    await flushPendingWork();
    expect(screen.getByText("No music for 5 dances")).toBeOnTheScreen();
  });

  it("starts one round on a double tap", async () => {
    const services = await renderApp(DATA);
    await pressControl(/Saturday/);
    await pressTwice("Start");
    expect(screen).toHavePathname("/playback");
    expect(
      services.sqliteConnection.prepare("select id from log_entries").all(),
    ).toHaveLength(1);
  });

  it("opens its round in the editor", async () => {
    await renderApp(DATA);
    await pressControl(/Stamina/);
    await pressControl("Edit");
    expect(screen.getByDisplayValue("Stamina")).toBeOnTheScreen();
  });

  it("selects its duplicate", async () => {
    await renderApp(DATA);
    await pressControl(/Stamina/);
    await pressControl("More");
    await pressControl("Duplicate");
    expect(screen.getByRole("button", { name: /Stamina copy/ })).toBeExpanded();
  });
});

it("offers to set up music below rounds that have none", async () => {
  await renderApp({ templates: [LATIN] });
  await pressControl("Set up music");
  expect(screen.getByText("Choose a music folder")).toBeOnTheScreen();
});

describe("deleting", () => {
  it("deletes from the menu after confirmation", async () => {
    const services = await renderApp(DATA);
    await pressControl(/Stamina/);
    await pressControl("More");
    await pressControl("Delete");
    await pressControl("Delete round");
    expect(await readStoredTemplates(services)).toEqual([LATIN]);
  });

  it("asks after a swipe", async () => {
    await renderApp({ templates: [STANDARD] });
    await act(async () =>
      screen.UNSAFE_getByType(Swipeable).props.onSwipeableWillOpen("left"),
    );
    expect(
      screen.getByText(/“Stamina” and its settings will be deleted/),
    ).toBeOnTheScreen();
  });

  it("keeps the round on Cancel", async () => {
    const services = await renderApp(DATA);
    await performAccessibilityAction(/Stamina/, "delete");
    await pressControl("Cancel");
    expect(await readStoredTemplates(services)).toHaveLength(2);
  });

  it("asks for the code first while round editing is locked", async () => {
    const context = await createTestContext(DATA);
    await enableLock(context, ["roundEditing"]);
    await renderApp({ services: context.services });
    await performAccessibilityAction(/Stamina/, "delete");
    expect(screen.getByRole("button", { name: "4" })).toBeOnTheScreen();
    expect(
      screen.queryByText("Delete this round?", { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe("on a tablet", () => {
  it("shows the first round beside the list, ready to start", async () => {
    await renderApp({ ...DATA, window: TABLET_WINDOW });
    expect(screen.getByRole("heading", { name: "Saturday" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });

  it("shows why a dance of the tapped round has no music", async () => {
    await renderApp({ ...DATA, window: TABLET_WINDOW });
    await pressControl(/Stamina/);
    expect(screen.getByText("No Tango tracks yet")).toBeOnTheScreen();
  });
});
