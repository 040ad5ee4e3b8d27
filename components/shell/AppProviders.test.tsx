import { deleteTracks } from "@/lib/library/track-deletion";
import { buildTrack } from "@/test/support/builders";
import { renderApp } from "@/test/support/render-app";
import { createTestContext } from "@/test/support/test-context";

it("deletes at launch the files that an interrupted deletion left", async () => {
  const context = await createTestContext({
    tracks: [buildTrack({ id: "a" })],
  });
  const { services } = context;
  jest
    .spyOn(services.fileStore, "deleteFile")
    .mockRejectedValueOnce(new Error("EIO"));
  await expect(deleteTracks(context, ["a"])).rejects.toThrow("EIO");

  await renderApp({ services });

  expect(await services.fileStore.hasFile("music/a.mp3")).toBe(false);
});
