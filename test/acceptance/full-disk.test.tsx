import { fireEvent, screen } from "@testing-library/react-native";

import type { FakeServices } from "@/test/fakes/fake-services";
import { flushPendingWork } from "@/test/support/render-app";
import { openSaveControl, SAVE_CONTROLS } from "@/test/support/save-controls";

function failCommits({ sqliteConnection }: FakeServices) {
  const execute = sqliteConnection.exec.bind(sqliteConnection);
  sqliteConnection.exec = (sql) => {
    if (sql === "commit") {
      throw new Error("database or disk is full");
    }
    return execute(sql);
  };
}

it.each(SAVE_CONTROLS)(
  "$title reports a full disk and keeps the stored value",
  async (control) => {
    const { services, element, readValue } = await openSaveControl(control);
    const storedValue = readValue();
    failCommits(services);

    fireEvent.press(element);
    await flushPendingWork();

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(readValue()).toBe(storedValue);
  },
);
