import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import { deriveTempo } from "@/lib/dances/recognition/derive-tempo";

const WALTZ = DEFAULT_DANCES["standard-waltz"];

function describeTrack(sourcePath: string, taggedTempo: number | null = null) {
  return { sourcePath, title: "", taggedTempo };
}

describe("names", () => {
  it.each([
    ["Harbor Lights (SW 29).mp3", 87],
    ["Harbor Lights 29 BPM.mp3", 87],
    ["Harbor Lights - Waltz - 30.mp3", 90],
    ["Harbor Lights - Waltz Bpm 28.mp3", 84],
    ["Harbor Lights (LW 28,5).mp3", 85.5],
    ["Harbor Lights (29).mp3", 87],
    ["Harbor Lights 88bpm.mp3", 88],
    ["Harbor Lights 176 BPM.mp3", 88],
    ["Harbor Lights (29 taktů).mp3", 87],
    ["Practice 22 MPM.mp3", 66],
  ])("reads %s as %d BPM", (sourcePath, expectedBpm) => {
    expect(deriveTempo(describeTrack(sourcePath), WALTZ)).toBe(expectedBpm);
  });

  it.each([
    "29 - Harbor Lights.mp3",
    "Track 29.mp3",
    "Waltz - 30 Days.mp3",
    "Waltz 2.mp3",
    "Harbor Lights (1-30 cut).mp3",
    "Harbor Lights ('88 Remix).mp3",
    "Harbor Lights - Waltz 96 kbps.mp3",
    "Harbor Lights (Waltz 24bit 96kHz).mp3",
    "Harbor Lights (Waltz 90s).mp3",
    "Harbor Lights (Waltz 100%).mp3",
    "Waltz '88.mp3",
    "Waltz 30 min.mp3",
    "Waltz 29/Harbor Lights (1999).mp3",
  ])("finds no tempo in %s", (sourcePath) => {
    expect(deriveTempo(describeTrack(sourcePath), WALTZ)).toBeNull();
  });

  it.each(["Harbor Lights (SW 30)", "Harbor Lights 30 T/M"])(
    "reads the title %s",
    (title) => {
      const track = { ...describeTrack("01.mp3"), title };
      expect(deriveTempo(track, WALTZ)).toBe(90);
    },
  );

  it("prefers the name to the tag", () => {
    expect(deriveTempo(describeTrack("A (SW 30).mp3", 84), WALTZ)).toBe(90);
  });
});

describe("the BPM tag", () => {
  it.each([
    ["beats", 86, 86],
    ["bars", 29.5, 88.5],
    ["half", 43, 86],
    ["double", 174, 87],
    ["no tempo", 120, null],
  ])("is read as %s", (_unit, taggedTempo, expectedBpm) => {
    expect(deriveTempo(describeTrack("A.mp3", taggedTempo), WALTZ)).toBe(
      expectedBpm,
    );
  });

  it("is read against the user's target", () => {
    const fastWaltz = { ...WALTZ, targetBpm: 110 };
    expect(deriveTempo(describeTrack("A.mp3", 120), fastWaltz)).toBe(120);
  });
});

describe("without a dance", () => {
  it.each([
    [19, null],
    [20, 20],
    [300, 300],
    [301, null],
  ])("reads the tag %d as %s", (taggedTempo, expectedBpm) => {
    expect(deriveTempo(describeTrack("A.mp3", taggedTempo), null)).toBe(
      expectedBpm,
    );
  });

  it("keeps beats in a name", () => {
    expect(deriveTempo(describeTrack("A 128 BPM.mp3"), null)).toBe(128);
  });

  it("cannot convert bars in a name", () => {
    expect(deriveTempo(describeTrack("A 29 BPM.mp3"), null)).toBeNull();
  });
});
