import { screen } from "@testing-library/react-native";

import packageJson from "@/package.json";
import { pressControl, renderApp } from "@/test/support/render-app";

beforeEach(() => renderApp({ initialUrl: "/settings/about" }));

it("shows the version", () => {
  expect(screen.getByText(`Version ${packageJson.version}`)).toBeOnTheScreen();
});

it("shows the LGPL notice for FFmpeg", () => {
  expect(screen.getByText(/FFmpeg's libraries.*LGPL/)).toBeOnTheScreen();
});

it("lists a package with its license and copyright", async () => {
  await pressControl(/Libraries/);

  expect(screen.getByRole("link", { name: /@babel\/core/ })).toHaveTextContent(
    /MIT Copyright .* Sebastian McKenzie/,
  );
});
