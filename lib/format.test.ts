import { formatByteCount } from "@/lib/format";

it.each([
  [0, "0 MB"],
  [1, "1 MB"],
  [999_000_000, "999 MB"],
  [999_500_000, "1.0 GB"],
  [45_250_000_001, "45.3 GB"],
])("formats %d bytes as %s", (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
