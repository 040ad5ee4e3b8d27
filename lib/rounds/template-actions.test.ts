import { ActionCancelledError } from "@/lib/errors";
import { cancelUnlockRequest } from "@/lib/lock/lock-guard";
import {
  createTemplateDraft,
  deleteTemplate,
  duplicateTemplate,
  markTemplateUsed,
  saveTemplate,
} from "@/lib/rounds/template-actions";
import { sortedTemplatesAtom } from "@/lib/rounds/template-list";
import { findTemplate, templatesAtom } from "@/lib/rounds/template-store";
import { buildTemplate, buildTrack } from "@/test/support/builders";
import { enableLock } from "@/test/support/lock";
import {
  createTestContext,
  relaunchContext,
} from "@/test/support/test-context";

async function readStoredTemplates(context) {
  return (await relaunchContext(context)).store.get(templatesAtom);
}

describe("createTemplateDraft", () => {
  it("numbers a name that is taken", async () => {
    const context = await createTestContext({
      templates: [buildTemplate({ name: "latin Final" })],
    });
    expect(createTemplateDraft(context, "latin").name).toBe("Latin final 2");
  });
});

describe("saveTemplate", () => {
  it("keeps the template across a relaunch", async () => {
    const context = await createTestContext();
    const template = buildTemplate({ heatCount: 3 });
    await saveTemplate(context, template);
    expect(await readStoredTemplates(context)).toEqual([template]);
  });

  it("drops a break track that was deleted meanwhile", async () => {
    const context = await createTestContext({
      tracks: [buildTrack({ id: "kept" })],
    });
    await saveTemplate(
      context,
      buildTemplate({ breakTrackIds: ["deleted", "kept"] }),
    );
    expect(await readStoredTemplates(context)).toMatchObject([
      { breakTrackIds: ["kept"] },
    ]);
  });

  it("keeps a use that was recorded meanwhile", async () => {
    const template = buildTemplate();
    const context = await createTestContext({ templates: [template] });
    await markTemplateUsed(context, template.id);
    await saveTemplate(context, template);
    expect(await readStoredTemplates(context)).toMatchObject([
      { lastUsedAt: expect.any(String) },
    ]);
  });
});

describe("duplicateTemplate", () => {
  it("stores an unused copy with the same options", async () => {
    const original = buildTemplate({
      name: "Stamina",
      breakTrackIds: ["applause"],
      lastUsedAt: "2027-01-05T10:00:00.000Z",
    });
    const context = await createTestContext({
      tracks: [buildTrack({ id: "applause" })],
      templates: [original],
    });
    await duplicateTemplate(context, original.id);
    expect(await readStoredTemplates(context)).toContainEqual({
      ...original,
      id: expect.not.stringMatching(original.id),
      createdAt: expect.any(String),
      name: "Stamina copy",
      lastUsedAt: null,
    });
  });

  it.each([
    ["numbers the copy of a copy", "Stamina copy", "Stamina copy 2"],
    [
      "shortens a long name by whole characters",
      "💃".repeat(30),
      `${"💃".repeat(27)} copy`,
    ],
  ])("%s", async (_title, name, expectedName) => {
    const original = buildTemplate({ name });
    const context = await createTestContext({ templates: [original] });
    await duplicateTemplate(context, original.id);
    expect(
      context.store.get(templatesAtom).map((template) => template.name),
    ).toEqual([name, expectedName]);
  });
});

describe("deleteTemplate", () => {
  it("deletes that template only", async () => {
    const [deleted, kept] = [buildTemplate(), buildTemplate()];
    const context = await createTestContext({ templates: [deleted, kept] });
    await deleteTemplate(context, deleted.id);
    expect(await readStoredTemplates(context)).toEqual([kept]);
  });
});

describe("markTemplateUsed", () => {
  it("leaves the order on Home unchanged", async () => {
    const older = buildTemplate({ createdAt: "2026-01-01T10:00:00.000Z" });
    const newer = buildTemplate({ createdAt: "2026-02-01T10:00:00.000Z" });
    const context = await createTestContext({ templates: [older, newer] });
    await markTemplateUsed(context, older.id);
    expect(context.store.get(sortedTemplatesAtom).map(({ id }) => id)).toEqual([
      newer.id,
      older.id,
    ]);
  });

  it("needs no code", async () => {
    const template = buildTemplate();
    const context = await createTestContext({ templates: [template] });
    await enableLock(context);
    await markTemplateUsed(context, template.id);
    expect(findTemplate(context.store, template.id).lastUsedAt).not.toBeNull();
  });
});

it.each([
  [
    "saveTemplate",
    (context, template) =>
      saveTemplate(context, { ...template, name: "Changed" }),
  ],
  ["duplicateTemplate", (context, { id }) => duplicateTemplate(context, id)],
  ["deleteTemplate", (context, { id }) => deleteTemplate(context, id)],
])("%s is refused without the code", async (_name, runAction) => {
  const template = buildTemplate();
  const context = await createTestContext({ templates: [template] });
  await enableLock(context, ["roundEditing"]);

  const action = runAction(context, template);
  cancelUnlockRequest(context.store);

  await expect(action).rejects.toThrow(ActionCancelledError);
  expect(await readStoredTemplates(context)).toEqual([template]);
});
