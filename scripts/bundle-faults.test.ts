import { findBundleFaults } from "@/scripts/bundle-faults";

const APP_PATHS = ["/index.ts", "/app/_layout.tsx", "/lib/device/display.ts"];

it("accepts app code and a package's own dev directory", () => {
  const paths = [...APP_PATHS, "/node_modules/expo/src/dev/index.ts"];

  expect(findBundleFaults(paths)).toEqual([]);
});

it.each([
  "/dev/seeded-random.ts",
  "/test/fakes/fake-services.ts",
  "/scripts/chromium.ts",
  "/app/index.test.tsx",
])("reports %s", (path) => {
  expect(findBundleFaults([...APP_PATHS, path])).toEqual([
    `The bundle holds the development file ${path}.`,
  ]);
});

it("reports a source map whose paths have another form", () => {
  const paths = APP_PATHS.map((path) => `/home/project${path}`);

  expect(findBundleFaults(paths)).toContain(
    "The source map does not list /index.ts.",
  );
});
