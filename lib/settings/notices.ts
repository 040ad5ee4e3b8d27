import generatedNotices from "@/lib/settings/notices.json";

export type PackageNotice = {
  name: string;
  /** An SPDX license expression. */
  license: string;
  /** One line per holder. Empty when the package ships none. */
  copyright: string;
};

/** Written by `npm run generate:notices`. */
export const PACKAGE_NOTICES: readonly PackageNotice[] = generatedNotices;

/** Returns the address of the text of the first license in `expression`. */
export function getLicenseUrl(expression: string): string {
  const [licenseId] = expression.replace("(", "").split(" ");
  return `https://spdx.org/licenses/${licenseId}.html`;
}
