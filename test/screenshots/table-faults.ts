import type { Page } from "@playwright/test";

/** Makes the preview's reads of `tableName` wait until `failTableReads`. */
export function stallTableReads(page: Page, tableName: string) {
  return page.evaluate(
    (name) => localStorage.setItem("preview.stalledTable", name),
    tableName,
  );
}

/** Makes the waiting and all later reads of `tableName` fail. */
export function failTableReads(page: Page, tableName: string) {
  return page.evaluate((name) => {
    localStorage.setItem("preview.failingTable", name);
    localStorage.removeItem("preview.stalledTable");
  }, tableName);
}
