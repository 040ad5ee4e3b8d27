const { transformSync } = require("esbuild");

/**
 * Converts a package of ES modules to CommonJS. Unlike Expo's Babel preset, it
 * also converts `import()`, with which music-metadata loads its parsers.
 */
module.exports = {
  process: (source) =>
    transformSync(source, {
      format: "cjs",
      supported: { "dynamic-import": false },
    }),
};
