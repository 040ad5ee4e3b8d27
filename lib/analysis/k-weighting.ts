/**
 * The K-weighting of ITU-R BS.1770: a high shelf, then a high-pass filter. The
 * standard lists coefficients for 48 kHz only, so they are computed here from
 * the analog prototypes with the bilinear transform.
 */
const SHELF_FREQUENCY_HZ = 1681.974;
const SHELF_GAIN_DB = 3.99984;
const SHELF_Q = 0.707175;
const HIGH_PASS_FREQUENCY_HZ = 38.1355;
const HIGH_PASS_Q = 0.500327;

/**
 * Decoding at 11,025 Hz removes everything above 5.5 kHz, which makes music with
 * loud cymbals read up to 1.1 LU low. That energy is estimated as this multiple
 * of the energy just below the Nyquist frequency.
 */
const LOST_TREBLE_RATIO = 0.75;

type Poles = { a0: number; a1: number; a2: number };
type Biquad = { b0: number; b1: number; b2: number; a1: number; a2: number };

function warpFrequency(frequencyHz: number, sampleRate: number): number {
  return Math.tan((Math.PI * frequencyHz) / sampleRate);
}

/** Returns the denominator of a biquad, with `a1` and `a2` divided by `a0`. */
function computePoles(k: number, q: number): Poles {
  const a0 = 1 + k / q + k * k;
  return { a0, a1: (2 * (k * k - 1)) / a0, a2: (1 - k / q + k * k) / a0 };
}

function designShelf(sampleRate: number): Biquad {
  const k = warpFrequency(SHELF_FREQUENCY_HZ, sampleRate);
  const { a0, a1, a2 } = computePoles(k, SHELF_Q);
  const highGain = 10 ** (SHELF_GAIN_DB / 20);
  const bandTerm = (Math.sqrt(highGain) * k) / SHELF_Q;
  return {
    b0: (highGain + bandTerm + k * k) / a0,
    b1: (2 * (k * k - highGain)) / a0,
    b2: (highGain - bandTerm + k * k) / a0,
    a1,
    a2,
  };
}

/**
 * Returns a function that filters consecutive chunks of one channel and returns
 * the energy (sum of squares) of the output for each chunk.
 */
export function createKWeightingFilter(
  sampleRate: number,
): (chunk: Float32Array) => number {
  const shelf = designShelf(sampleRate);
  const highPass = computePoles(
    warpFrequency(HIGH_PASS_FREQUENCY_HZ, sampleRate),
    HIGH_PASS_Q,
  );
  let delays = {
    shelf1: 0,
    shelf2: 0,
    highPass1: 0,
    highPass2: 0,
    output1: 0,
    output2: 0,
  };

  return function measureEnergy(chunk) {
    // Without a JIT, locals are much faster than properties or closure slots.
    const { b0, b1, b2, a1, a2 } = shelf;
    const { a1: highPassA1, a2: highPassA2 } = highPass;
    const sampleCount = chunk.length;
    let { shelf1, shelf2, highPass1, highPass2, output1, output2 } = delays;
    let energy = 0;
    let trebleEnergy = 0;
    for (let index = 0; index < sampleCount; index++) {
      // Both stages are in transposed direct form II.
      const input = chunk[index]!;
      const shelved = b0 * input + shelf1;
      shelf1 = b1 * input - a1 * shelved + shelf2;
      shelf2 = b2 * input - a2 * shelved;
      // The numerator of the high-pass stage is (1, -2, 1).
      const output = shelved + highPass1;
      highPass1 = highPass2 - 2 * shelved - highPassA1 * output;
      highPass2 = shelved - highPassA2 * output;
      energy += output * output;
      // The second difference passes the top of the spectrum with a gain of 1.
      const treble = (output - 2 * output1 + output2) / 4;
      output2 = output1;
      output1 = output;
      trebleEnergy += treble * treble;
    }
    delays = { shelf1, shelf2, highPass1, highPass2, output1, output2 };
    return energy + LOST_TREBLE_RATIO * trebleEnergy;
  };
}
