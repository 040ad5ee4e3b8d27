import { execFile, spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import type { AudioDecoder } from "@/lib/services";

const WAV_CHANNEL_COUNT_OFFSET = 22;
const WAV_CHUNK_HEADER_BYTES = 8;

function splitWavChannels(wav: Buffer): Float32Array[] {
  const channelCount = wav.readUInt16LE(WAV_CHANNEL_COUNT_OFFSET);
  const data = wav.subarray(wav.indexOf("data") + WAV_CHUNK_HEADER_BYTES);
  // The copy aligns the samples, which a typed array requires.
  const samples = new Float32Array(new Uint8Array(data).buffer);
  return Array.from({ length: channelCount }, (_, channelIndex) => {
    const channel = new Float32Array(samples.length / channelCount);
    for (let index = 0; index < channel.length; index++) {
      channel[index] = samples[index * channelCount + channelIndex] ?? 0;
    }
    return channel;
  });
}

/** Throws when ffmpeg is absent, which would otherwise fail every file silently. */
export function createFfmpegDecoder(): AudioDecoder {
  if (spawnSync("ffmpeg", ["-version"]).error) {
    throw new Error(
      "ffmpeg was not found on PATH. Install it: it decodes the audio for the loudness and tempo analysis.",
    );
  }
  return {
    async decodeAudio(uri, sampleRate) {
      const { stdout } = await promisify(execFile)(
        "ffmpeg",
        [
          ...["-nostdin", "-v", "error", "-i", `file:${fileURLToPath(uri)}`],
          ...["-vn", "-map_metadata", "-1", "-bitexact"],
          ...["-ar", String(sampleRate), "-c:a", "pcm_f32le", "-f", "wav", "-"],
        ],
        { encoding: "buffer", maxBuffer: Infinity },
      );
      return { sampleRate, channels: splitWavChannels(stdout) };
    },
  };
}
