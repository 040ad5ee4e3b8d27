/** Every control that saves to the database, for the tests of faults. */
import { screen } from "@testing-library/react-native";

import type { FakeServices } from "@/test/fakes/fake-services";
import { createBackupText, selectBackupFile } from "@/test/support/backup";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import { createAudioFiles } from "@/test/support/import-sources";
import { typeText } from "@/test/support/library-screens";
import { buildLogEntry } from "@/test/support/log-builders";
import {
  advanceTime,
  pressControl,
  renderApp,
} from "@/test/support/render-app";

type Step = (services: FakeServices) => Promise<unknown>;

type SaveControl = {
  title: string;
  url: string;
  /** They lead from `url` to the control. */
  steps?: Step[];
  name: string | RegExp;
  role?: string;
  /** Selects one value, which one press changes to `expected`. */
  query: string;
  expected: string | number;
};

const STORED_DATA = {
  tracks: [
    buildTrack({
      id: "Alba",
      danceId: "latin-paso-doble",
      needsDanceReview: true,
      bpm: 60,
      bpmSource: "detected",
    }),
    buildTrack({ id: "Brisa", bpm: 180 }),
    buildTrack({ id: "Cielo", danceId: null }),
  ],
  playlists: [{ id: "show", name: "Show", trackIds: ["Brisa", "Cielo"] }],
  templates: [
    buildTemplate({
      id: "round",
      name: "Practice",
      danceIds: ["standard-waltz"],
    }),
  ],
  logEntries: [buildLogEntry({ id: "entry" }), buildLogEntry()],
};

const pressStep =
  (name: string | RegExp, role?: string): Step =>
  () =>
    pressControl(name, role);
const typeStep =
  (label: string, text: string): Step =>
  () =>
    typeText(label, text);
const countRows = (source: string) => `select count(*) from ${source}`;
const selectTrackField = (field: string, id = "Alba") =>
  `select ${field} from tracks where id = '${id}'`;
const selectSetting = (key: string) =>
  `select value ->> '${key}' from properties where value ->> '${key}' not null`;

async function tapTempo() {
  for (let tapIndex = 0; tapIndex < 8; tapIndex++) {
    await pressControl("Tap tempo");
    await advanceTime(500);
  }
}

const SELECT_ALBA = [pressStep("Select"), pressStep(/^Alba/, "checkbox")];
const OPEN_ROUND_MENU = [pressStep(/Practice/), pressStep("More")];
const SAVE_SLOWER_QUICKSTEP = [
  pressStep(/Quickstep/),
  pressStep("Decrease bars a minute"),
  pressStep("Save"),
];
const QUICKSTEP_TARGET =
  "select targetBpm from dances where name = 'Quickstep'";

export const SAVE_CONTROLS: SaveControl[] = [
  {
    title: "Save of a round",
    url: "/rounds/round",
    steps: [pressStep("Increase rounds")],
    name: "Save",
    query: "select options ->> 'roundCount' from templates",
    expected: 2,
  },
  {
    title: "Save anyway",
    url: "/rounds/new",
    steps: [pressStep("Save")],
    name: "Save anyway",
    query: countRows("templates"),
    expected: 2,
  },
  {
    title: "Duplicate",
    url: "/",
    steps: OPEN_ROUND_MENU,
    name: "Duplicate",
    query: countRows("templates"),
    expected: 2,
  },
  {
    title: "Delete round",
    url: "/",
    steps: [...OPEN_ROUND_MENU, pressStep("Delete")],
    name: "Delete round",
    query: countRows("templates"),
    expected: 0,
  },
  {
    title: "the import of files",
    url: "/library",
    steps: [
      async (services) => {
        services.filePicker.audioFiles = createAudioFiles(services, 1);
      },
      pressStep("Import"),
    ],
    name: /^Choose files/,
    query: countRows("tracks"),
    expected: 4,
  },
  {
    title: "the import of a directory",
    url: "/library",
    steps: [
      async (services) => {
        const { filePicker } = services;
        filePicker.directory = filePicker.createDirectory(
          "Music",
          createAudioFiles(services, 1),
        );
      },
      pressStep("Import"),
    ],
    name: /^Choose a music folder/,
    query: countRows("tracks"),
    expected: 4,
  },
  {
    title: "Delete of a selection",
    url: "/library",
    steps: [...SELECT_ALBA, pressStep(/^Delete/)],
    name: "Delete",
    query: countRows("tracks"),
    expected: 2,
  },
  {
    title: "a dance for a selection",
    url: "/library",
    steps: [...SELECT_ALBA, pressStep("Assign dance")],
    name: "Jive",
    role: "radio",
    query: selectTrackField("danceId"),
    expected: "latin-jive",
  },
  {
    title: "a rating for a selection",
    url: "/library",
    steps: [...SELECT_ALBA, pressStep("Rate")],
    name: "2 stars",
    role: "radio",
    query: selectTrackField("rating"),
    expected: 2,
  },
  {
    title: "a playlist for a selection",
    url: "/library",
    steps: [...SELECT_ALBA, pressStep("Add to playlist")],
    name: /^Show/,
    query: countRows("playlist_tracks"),
    expected: 3,
  },
  {
    title: "a new playlist for a selection",
    url: "/library",
    steps: [
      ...SELECT_ALBA,
      pressStep("Add to playlist"),
      pressStep(/^New playlist/),
      typeStep("Name", "Gala"),
    ],
    name: "Create",
    query: countRows("playlists"),
    expected: 2,
  },
  {
    title: "a dance in the assign queue",
    url: "/tracks/assign",
    name: "Jive",
    role: "radio",
    query: countRows("tracks where danceId = 'latin-jive'"),
    expected: 1,
  },
  {
    title: "Confirm dance",
    url: "/tracks/Alba",
    name: "Confirm dance",
    query: selectTrackField("needsDanceReview"),
    expected: 0,
  },
  {
    title: "Confirm tempo",
    url: "/tracks/Alba",
    name: "Confirm tempo",
    query: selectTrackField("editedFields"),
    expected: '["bpm"]',
  },
  {
    title: "a star",
    url: "/tracks/Alba",
    name: "4 stars",
    role: "radio",
    query: selectTrackField("rating"),
    expected: 4,
  },
  {
    title: "Double tempo",
    url: "/tracks/Alba",
    name: "Double tempo",
    query: selectTrackField("bpm"),
    expected: 120,
  },
  {
    title: "Half tempo",
    url: "/tracks/Brisa",
    name: "Half tempo",
    query: selectTrackField("bpm", "Brisa"),
    expected: 90,
  },
  {
    title: "Save of a tapped tempo",
    url: "/tracks/Alba",
    steps: [tapTempo],
    name: "Save",
    query: selectTrackField("bpm"),
    expected: 120,
  },
  {
    title: "Save of a typed tempo",
    url: "/tracks/Alba",
    steps: [pressStep("Type tempo"), typeStep("Beats a minute", "118")],
    name: "Save",
    query: selectTrackField("bpm"),
    expected: 118,
  },
  {
    title: "Mark now",
    url: "/tracks/Alba",
    steps: [pressStep("Listen")],
    name: "Mark now",
    query: countRows("tracks where secondHighlightSec not null"),
    expected: 1,
  },
  {
    title: "Delete of a track",
    url: "/tracks/Alba",
    steps: [pressStep("Delete track")],
    name: "Delete",
    query: countRows("tracks"),
    expected: 2,
  },
  {
    title: "Create of a playlist",
    url: "/playlists",
    steps: [pressStep("New playlist"), typeStep("Name", "Gala")],
    name: "Create",
    query: countRows("playlists"),
    expected: 2,
  },
  {
    title: "Save of a playlist name",
    url: "/playlists/show",
    steps: [
      pressStep("Playlist options"),
      pressStep("Rename"),
      typeStep("Name", "Gala"),
    ],
    name: "Save",
    query: "select name from playlists",
    expected: "Gala",
  },
  {
    title: "Done in the track picker",
    url: "/playlists/show",
    steps: [pressStep("Add tracks"), pressStep(/^Alba/, "checkbox")],
    name: /^Done/,
    query: countRows("playlist_tracks"),
    expected: 3,
  },
  {
    title: "Remove in a playlist",
    url: "/playlists/show",
    name: "Remove Brisa",
    query: countRows("playlist_tracks"),
    expected: 1,
  },
  {
    title: "Delete of a playlist",
    url: "/playlists/show",
    steps: [pressStep("Playlist options"), pressStep(/^Delete/)],
    name: "Delete",
    query: countRows("playlists"),
    expected: 0,
  },
  {
    title: "Delete of a log entry",
    url: "/log/entry",
    steps: [pressStep("Delete this entry")],
    name: "Delete",
    query: countRows("log_entries"),
    expected: 1,
  },
  {
    title: "Delete of the log",
    url: "/log",
    steps: [pressStep("Delete all entries")],
    name: "Delete",
    query: countRows("log_entries"),
    expected: 0,
  },
  {
    title: "a tempo unit",
    url: "/settings",
    name: "Bars",
    role: "radio",
    query: selectSetting("tempoUnit"),
    expected: "bars",
  },
  {
    title: "a signal sound",
    url: "/settings",
    name: "Bell",
    role: "radio",
    query: selectSetting("signalSound"),
    expected: "bell",
  },
  {
    title: "Save of a target tempo",
    url: "/settings/dances",
    steps: SAVE_SLOWER_QUICKSTEP.slice(0, -1),
    name: "Save",
    query: QUICKSTEP_TARGET,
    expected: 198,
  },
  {
    title: "Reset of a target tempo",
    url: "/settings/dances",
    steps: [...SAVE_SLOWER_QUICKSTEP, pressStep(/Quickstep/)],
    name: "Reset to 200",
    query: QUICKSTEP_TARGET,
    expected: 200,
  },
  {
    title: "Reset of all target tempi",
    url: "/settings/dances",
    steps: [...SAVE_SLOWER_QUICKSTEP, pressStep("Reset all")],
    name: "Reset",
    query: QUICKSTEP_TARGET,
    expected: 200,
  },
  {
    title: "Restore",
    url: "/settings/backup",
    steps: [
      async (services) => selectBackupFile(services, await createBackupText()),
      pressStep("Choose backup file"),
    ],
    name: "Restore",
    query: countRows("tracks"),
    expected: 5,
  },
];

export function renderStoredData(initialUrl: string) {
  return renderApp({ initialUrl, ...STORED_DATA });
}

export async function openSaveControl({
  url,
  steps = [],
  name,
  role = "button",
  query,
}: SaveControl) {
  const services = await renderStoredData(url);
  for (const runStep of steps) {
    await runStep(services);
  }
  return {
    services,
    element: screen.getByRole(role, { name }),
    readValue: () => services.sqliteConnection.prepare(query).pluck().get(),
  };
}
