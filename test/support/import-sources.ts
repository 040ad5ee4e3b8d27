import type { AudioTags } from "@/lib/services";
import type { FakeServices } from "@/test/fakes/fake-services";
import { encodeFakeAudioFile } from "@/test/fakes/fake-tag-reader";

/** Creates a file for the picker. Its title makes its content unique. */
export function createAudioFile(
  { filePicker }: FakeServices,
  name: string,
  tags: Partial<AudioTags> = {},
) {
  return filePicker.createFile(
    name,
    encodeFakeAudioFile({ title: name, ...tags }),
  );
}

export function createAudioFiles(services: FakeServices, fileCount: number) {
  return Array.from({ length: fileCount }, (_, index) =>
    createAudioFile(services, `${index}.mp3`),
  );
}
