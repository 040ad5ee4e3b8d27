import {
  createSynthesizer,
  SAMPLE_RATE,
} from "@/dev/sample-library/instruments";
import { renderTrack } from "@/dev/sample-library/render-track";
import { SAMPLE_TRACKS } from "@/dev/sample-library/sample-tracks";
import { createSeededRandom } from "@/dev/seeded-random";
import { detectTempo } from "@/lib/analysis/tempo-detection";
import { DANCE_IDS, DEFAULT_DANCES } from "@/lib/dances/catalog";

const CHUNK_HEADER_BYTES = 8;

const synthesizer = createSynthesizer();

function decodeWavFile(bytes: Uint8Array<ArrayBuffer>) {
  const dataOffset =
    Buffer.from(bytes.buffer).indexOf("data") + CHUNK_HEADER_BYTES;
  const samples = new Float32Array(new Int16Array(bytes.buffer, dataOffset));
  return {
    sampleRate: SAMPLE_RATE,
    channels: [samples.map((value) => value / 32_768)],
  };
}

it.each(DANCE_IDS)(
  "renders %s at the tempo of its catalog entry",
  async (danceId) => {
    const track = SAMPLE_TRACKS.find((sample) => sample.danceId === danceId)!;
    const bytes = renderTrack(
      synthesizer,
      { ...track, minDurationSec: 45 },
      createSeededRandom(1),
    );

    const bpm = await detectTempo(
      decodeWavFile(bytes),
      DEFAULT_DANCES[danceId].targetBpm,
      async () => undefined,
    );

    expect(bpm).toBeCloseTo(track.bpm, 0);
  },
);
