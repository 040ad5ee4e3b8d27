const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

const DEVELOPMENT_CODE = {
  group: ["@/dev/*", "@/test/*", "@/scripts/*"],
  message: "App code must not import dev/, test/ or scripts/.",
};
const DEVICE_ADAPTERS = {
  group: ["@/lib/device/*"],
  message: "Only entry points import lib/device/. Use AppServices.",
};
const NATIVE_MODULES = {
  group: [
    "expo-audio",
    "expo-crypto",
    "expo-document-picker",
    "expo-file-system",
    "expo-haptics",
    "expo-keep-awake",
    "expo-mail-composer",
    "expo-screen-orientation",
    "expo-secure-store",
    "expo-sharing",
    "expo-speech",
    "expo-sqlite",
    "react-native-audio-api",
  ],
  message: "Only lib/device/ imports this module. Use AppServices.",
};
const ROUTES = {
  group: ["@/app/*"],
  message: "Routes are loaded by expo-router only.",
};
const COMPONENTS = {
  group: ["@/components/*"],
  message: "lib/ must not import components/.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"]),
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "no-nested-ternary": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  restrictImports(["index.ts"], [DEVELOPMENT_CODE]),
  restrictImports(
    ["app/**", "components/**"],
    [DEVELOPMENT_CODE, DEVICE_ADAPTERS, NATIVE_MODULES, ROUTES],
  ),
  restrictImports(
    ["lib/**"],
    [DEVELOPMENT_CODE, DEVICE_ADAPTERS, NATIVE_MODULES, ROUTES, COMPONENTS],
  ),
  restrictImports(["lib/device/**"], [DEVELOPMENT_CODE, ROUTES, COMPONENTS]),
]);
