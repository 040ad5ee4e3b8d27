/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories cannot use imports. */
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);

jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  makeMutable: (value) => ({
    value,
    get: () => value,
    set: () => undefined,
    modify: () => undefined,
  }),
  useReducedMotion: () => false,
}));
jest.mock("react-native-reanimated", () =>
  require("react-native-reanimated/mock"),
);

// Jest has no layout, so a list would measure no room for rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 1200 });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock("expo-symbols", () => ({ SymbolView: () => null }));
