import { createTargetTempoSchema } from "@/lib/settings/target-tempi";

const waltzSchema = createTargetTempoSchema("standard-waltz");

it.each(["84", "84 BPM", "28", "28 bars", " 28,0 "])(
  "reads %j as a Waltz at 84 BPM",
  (text) => {
    expect(waltzSchema.parse(text)).toBe(84);
  },
);

it("names the range for a tempo outside it", () => {
  expect(waltzSchema.safeParse("870").error?.issues[0]?.message).toBe(
    "Enter a tempo from 20 to 300 BPM.",
  );
});
