// Packages that publish ES modules or untranspiled sources only.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@gorhom",
  "@shopify",
  "standard-navigation",
];

// music-metadata and its dependencies.
const TAG_READER_PACKAGES = [
  "music-metadata",
  "strtok3",
  "token-types",
  "media-typer",
  "win-guid",
  "@borewit",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      // Jest ignores the "react-native" field by which Metro finds these sources.
      "^react-native-draggable-flatlist$":
        "react-native-draggable-flatlist/src",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    setupFilesAfterEnv: ["<rootDir>/test/support/jest-setup.ts"],
    transform: {
      [`/node_modules/(${TAG_READER_PACKAGES.join("|")})/.+\\.js$`]:
        "<rootDir>/test/support/esm-transformer.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...TRANSFORMED_PACKAGES, ...TAG_READER_PACKAGES].join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  testTimeout: 120_000,
};
