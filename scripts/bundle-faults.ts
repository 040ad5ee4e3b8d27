/** A source map's paths are relative to the project and start with a slash. */
const DEVELOPMENT_PATH_PATTERN =
  /^\/(dev|test|scripts)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

/** Their absence means that the paths have another form than is checked for. */
const REQUIRED_PATHS = ["/index.ts", "/app/_layout.tsx"];

/** Returns what is wrong with a phone bundle built from `sourcePaths`. */
export function findBundleFaults(sourcePaths: readonly string[]): string[] {
  return [
    ...REQUIRED_PATHS.filter((path) => !sourcePaths.includes(path)).map(
      (path) => `The source map does not list ${path}.`,
    ),
    ...sourcePaths
      .filter((path) => DEVELOPMENT_PATH_PATTERN.test(path))
      .map((path) => `The bundle holds the development file ${path}.`),
  ];
}
