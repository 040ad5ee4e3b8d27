import type { AppContext } from "@/lib/app-context";
import { writeExportFile } from "@/lib/export/export-file";
import { buildLogCsv } from "@/lib/export/log-csv";
import { buildTracksCsv } from "@/lib/export/tracks-csv";

const CSV_EXPORTS = {
  log: {
    name: "log",
    subject: "Final Six: log of final rounds",
    body: "The attached spreadsheet lists each final round with its dances and tracks.",
    buildCsv: buildLogCsv,
  },
  tracks: {
    name: "tempo-and-ratings",
    subject: "Final Six: tempo and ratings",
    body: "The attached spreadsheet lists each track with its dance, tempo and rating.",
    buildCsv: buildTracksCsv,
  },
};

export type ExportKind = keyof typeof CSV_EXPORTS;

/** Opens a mail draft with the CSV attached, if the device has an account. */
export async function emailExport(
  context: AppContext,
  kind: ExportKind,
): Promise<"draftOpened" | "noMailAccount"> {
  const { mailComposer } = context.services;
  // First, so that nothing to export is reported instead of offered for sharing.
  const attachmentPath = await writeCsvFile(context, kind);
  if (!(await mailComposer.isAvailable())) {
    return "noMailAccount";
  }
  const { subject, body } = CSV_EXPORTS[kind];
  await mailComposer.composeMessage({
    subject,
    body,
    recipients: [],
    attachmentPath,
  });
  return "draftOpened";
}

export async function shareExport(
  context: AppContext,
  kind: ExportKind,
): Promise<void> {
  const path = await writeCsvFile(context, kind);
  await context.services.shareSheet.shareFile(path, "text/csv");
}

async function writeCsvFile(
  context: AppContext,
  kind: ExportKind,
): Promise<string> {
  const { name, buildCsv } = CSV_EXPORTS[kind];
  const text = await buildCsv(context);
  return writeExportFile(context, { name, extension: "csv" }, text);
}
