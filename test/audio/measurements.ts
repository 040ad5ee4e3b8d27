/** Measures a recording of sine tones. Times are seconds from its start. */
export const RECORDING_SAMPLE_RATE = 48_000;

const WINDOW_SEC = 0.02;
const STEP_SEC = 0.002;
const SILENCE_LEVEL_DB = -70;
/** About half the amplitude of the quietest tone that the tests play. */
const ONSET_LEVEL_DB = -27;

function sliceSamples(samples: Float32Array, startSec: number, endSec: number) {
  if (startSec < 0 || endSec * RECORDING_SAMPLE_RATE > samples.length) {
    throw new RangeError(`${startSec}-${endSec} s is outside the recording.`);
  }
  return samples.subarray(
    Math.round(startSec * RECORDING_SAMPLE_RATE),
    Math.round(endSec * RECORDING_SAMPLE_RATE),
  );
}

/** Returns the RMS level in dBFS, where a full-scale sine is 0. */
export function measureLevelDb(
  samples: Float32Array,
  startSec: number,
  endSec: number,
) {
  const slice = sliceSamples(samples, startSec, endSec);
  const energy = slice.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10((2 * energy) / slice.length);
}

/** Returns the level of one frequency in `slice`, under a Hann window. */
function measureToneLevelDb(slice: Float32Array, frequencyHz: number) {
  let real = 0;
  let imaginary = 0;
  slice.forEach((sample, index) => {
    const weight = 1 - Math.cos((2 * Math.PI * index) / slice.length);
    const phase = (2 * Math.PI * frequencyHz * index) / RECORDING_SAMPLE_RATE;
    real += weight * sample * Math.cos(phase);
    imaginary += weight * sample * Math.sin(phase);
  });
  return 20 * Math.log10((2 * Math.hypot(real, imaginary)) / slice.length);
}

/** Returns when a tone of `frequencyHz` starts after `fromSec`. */
export function findToneOnsetSec(
  samples: Float32Array,
  frequencyHz: number,
  fromSec = 0,
) {
  const lastSec = samples.length / RECORDING_SAMPLE_RATE - WINDOW_SEC;
  for (let timeSec = fromSec; timeSec < lastSec; timeSec += STEP_SEC) {
    const slice = sliceSamples(samples, timeSec, timeSec + WINDOW_SEC);
    if (measureToneLevelDb(slice, frequencyHz) > ONSET_LEVEL_DB) {
      return timeSec + WINDOW_SEC / 2;
    }
  }
  throw new Error(`No tone of ${frequencyHz} Hz starts after ${fromSec} s.`);
}

/** Returns the longest silence in the range, which may have no duration. */
export function findLongestSilence(
  samples: Float32Array,
  fromSec: number,
  toSec: number,
) {
  let longest = { startSec: fromSec, durationSec: 0 };
  let startSec = fromSec;
  for (let endSec = fromSec + STEP_SEC; endSec <= toSec; endSec += STEP_SEC) {
    if (measureLevelDb(samples, endSec - STEP_SEC, endSec) > SILENCE_LEVEL_DB) {
      startSec = endSec;
    } else if (endSec - startSec > longest.durationSec) {
      longest = { startSec, durationSec: endSec - startSec };
    }
  }
  return longest;
}

/** Returns the strongest frequency within 12% of `nominalHz`, over one second. */
export function measurePitchHz(
  samples: Float32Array,
  startSec: number,
  nominalHz: number,
) {
  const slice = sliceSamples(samples, startSec, startSec + 1);
  let strongest = { frequencyHz: NaN, levelDb: SILENCE_LEVEL_DB };
  for (let hz = Math.round(nominalHz * 0.88); hz < nominalHz * 1.12; hz++) {
    const levelDb = measureToneLevelDb(slice, hz);
    if (levelDb > strongest.levelDb) {
      strongest = { frequencyHz: hz, levelDb };
    }
  }
  return strongest.frequencyHz;
}
