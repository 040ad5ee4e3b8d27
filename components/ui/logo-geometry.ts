/** The logo as SVG paths in a square of `LOGO_SIZE` units. */
export const LOGO_SIZE = 100;
export const LOGO_RING_WIDTH = 12;
export const LOGO_TRIANGLE_PATH = "M40 36 L63 50 L40 64 Z";
/** A round-joined stroke that softens the triangle's corners. */
export const LOGO_TRIANGLE_STROKE_WIDTH = 5;

const SEGMENT_COUNT = 6;
const RING_RADIUS = 43;
const SEGMENT_GAP_DEG = 26;

function getRingPoint(angleDeg: number): string {
  const angle = (angleDeg * Math.PI) / 180;
  const x = LOGO_SIZE / 2 + RING_RADIUS * Math.sin(angle);
  const y = LOGO_SIZE / 2 - RING_RADIUS * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Clockwise from the top. The last segment is the gold one. */
export const LOGO_SEGMENTS = Array.from(
  { length: SEGMENT_COUNT },
  (_, index) => {
    const spanDeg = 360 / SEGMENT_COUNT;
    const start = getRingPoint(index * spanDeg + SEGMENT_GAP_DEG / 2);
    const end = getRingPoint((index + 1) * spanDeg - SEGMENT_GAP_DEG / 2);
    return {
      path: `M${start} A${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${end}`,
      isAccent: index === SEGMENT_COUNT - 1,
    };
  },
);
