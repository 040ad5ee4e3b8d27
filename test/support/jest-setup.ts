/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories cannot use imports. */
import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock"),
);

jest.mock("react-native-reanimated", () =>
  require("react-native-reanimated/mock"),
);

jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// The draggable list uses this deprecated export, whose getter prints a warning.
Object.defineProperty(require("react-native"), "InteractionManager", {
  value: { runAfterInteractions: (task) => setImmediate(task) },
});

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
