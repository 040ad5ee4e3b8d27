import type { AudioTags, TagReader, TagReadResult } from "@/lib/services";
import type { FakeFileStore } from "@/test/fakes/fake-file-store";

const FILE_SIGNATURE = "FAKE-AUDIO:";

/** Returns the content of a file in which `FakeTagReader` finds `tags`. */
export function encodeFakeAudioFile(tags: Partial<AudioTags> = {}) {
  const completeTags: AudioTags = {
    format: "mp3",
    durationSec: 180,
    title: "",
    artist: "",
    album: "",
    genre: "",
    rating: 0,
    taggedTempo: null,
    ...tags,
  };
  return Buffer.from(FILE_SIGNATURE + JSON.stringify(completeTags));
}

export class FakeTagReader implements TagReader {
  constructor(private fileStore: FakeFileStore) {}

  async readTags(path: string): Promise<TagReadResult> {
    const text = await this.fileStore.readText(path);
    return text.startsWith(FILE_SIGNATURE)
      ? {
          isReadable: true,
          tags: JSON.parse(text.slice(FILE_SIGNATURE.length)),
        }
      : { isReadable: false, cause: "notAudio" };
  }
}
