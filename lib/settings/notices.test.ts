import { getLicenseUrl, PACKAGE_NOTICES } from "@/lib/settings/notices";
import packageJson from "@/package.json";

const listedNames = PACKAGE_NOTICES.map(({ name }) => name);

it("lists every dependency (after a change, run generate:notices)", () => {
  expect(listedNames).toEqual(
    expect.arrayContaining(Object.keys(packageJson.dependencies)),
  );
});

it("omits development tools", () => {
  expect(listedNames).not.toContain("@playwright/test");
});

it("links a license expression to its first license", () => {
  expect(getLicenseUrl("(MIT OR Apache-2.0)")).toBe(
    "https://spdx.org/licenses/MIT.html",
  );
});
