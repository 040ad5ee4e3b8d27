export const DANCE_STYLES = ["standard", "latin", "smooth", "rhythm"] as const;

export type DanceStyle = (typeof DANCE_STYLES)[number];

export const STYLE_NAMES: Record<DanceStyle, { full: string; short: string }> =
  {
    standard: { full: "International Standard", short: "Standard" },
    latin: { full: "International Latin", short: "Latin" },
    smooth: { full: "American Smooth", short: "Smooth" },
    rhythm: { full: "American Rhythm", short: "Rhythm" },
  };

/** A family is a dance regardless of style. Its key is the code on its tile. */
const DANCE_FAMILIES = {
  W: { name: "Waltz", beatsPerBar: 3 },
  T: { name: "Tango", beatsPerBar: 4 },
  VW: { name: "Viennese Waltz", beatsPerBar: 3 },
  F: { name: "Foxtrot", beatsPerBar: 4 },
  Q: { name: "Quickstep", beatsPerBar: 4 },
  S: { name: "Samba", beatsPerBar: 2 },
  CC: { name: "Cha Cha", beatsPerBar: 4 },
  R: { name: "Rumba", beatsPerBar: 4 },
  PD: { name: "Paso Doble", beatsPerBar: 2 },
  J: { name: "Jive", beatsPerBar: 4 },
  ECS: { name: "East Coast Swing", beatsPerBar: 4 },
  B: { name: "Bolero", beatsPerBar: 4 },
  M: { name: "Mambo", beatsPerBar: 4 },
} as const;

export type DanceCode = keyof typeof DANCE_FAMILIES;

/** In each style's default order. */
const DANCE_DEFINITIONS = {
  "standard-waltz": { style: "standard", code: "W", targetBpm: 87 },
  "standard-tango": { style: "standard", code: "T", targetBpm: 128 },
  "standard-viennese-waltz": { style: "standard", code: "VW", targetBpm: 177 },
  "standard-foxtrot": { style: "standard", code: "F", targetBpm: 116 },
  "standard-quickstep": { style: "standard", code: "Q", targetBpm: 200 },
  "latin-samba": { style: "latin", code: "S", targetBpm: 100 },
  "latin-cha-cha": { style: "latin", code: "CC", targetBpm: 120 },
  "latin-rumba": { style: "latin", code: "R", targetBpm: 100 },
  "latin-paso-doble": { style: "latin", code: "PD", targetBpm: 120 },
  "latin-jive": { style: "latin", code: "J", targetBpm: 172 },
  "smooth-waltz": { style: "smooth", code: "W", targetBpm: 90 },
  "smooth-tango": { style: "smooth", code: "T", targetBpm: 120 },
  "smooth-foxtrot": { style: "smooth", code: "F", targetBpm: 120 },
  "smooth-viennese-waltz": { style: "smooth", code: "VW", targetBpm: 159 },
  "rhythm-cha-cha": { style: "rhythm", code: "CC", targetBpm: 120 },
  "rhythm-rumba": { style: "rhythm", code: "R", targetBpm: 124 },
  "rhythm-east-coast-swing": { style: "rhythm", code: "ECS", targetBpm: 140 },
  "rhythm-bolero": { style: "rhythm", code: "B", targetBpm: 96 },
  "rhythm-mambo": { style: "rhythm", code: "M", targetBpm: 188 },
} as const;

export type DanceId = keyof typeof DANCE_DEFINITIONS;

export type Dance = {
  id: DanceId;
  name: string;
  code: DanceCode;
  style: DanceStyle;
  beatsPerBar: number;
  targetBpm: number;
};

export type DancesById = Readonly<Record<DanceId, Dance>>;

export const PASO_DOBLE_ID: DanceId = "latin-paso-doble";

export const DANCE_IDS = Object.keys(DANCE_DEFINITIONS) as DanceId[];

function createDefaultDance(id: DanceId): Dance {
  const definition = DANCE_DEFINITIONS[id];
  return { id, ...definition, ...DANCE_FAMILIES[definition.code] };
}

/** The dances with default tempi. `dancesAtom` holds the user's tempi. */
export const DEFAULT_DANCES = Object.fromEntries(
  DANCE_IDS.map((id) => [id, createDefaultDance(id)]),
) as DancesById;

export function getStyleDanceIds(style: DanceStyle): DanceId[] {
  return DANCE_IDS.filter((id) => DEFAULT_DANCES[id].style === style);
}

export function isAmericanStyle(style: DanceStyle): boolean {
  return style === "smooth" || style === "rhythm";
}

/** Returns the dance of the same name in the other style, if there is one. */
export function findCounterpartId(danceId: DanceId): DanceId | null {
  const { code } = DEFAULT_DANCES[danceId];
  return (
    DANCE_IDS.find(
      (id) => id !== danceId && DEFAULT_DANCES[id].code === code,
    ) ?? null
  );
}

/** Formats as "Waltz" or "American Waltz", for text that shows no style. */
export function formatDanceName(danceId: DanceId): string {
  const { name, style } = DEFAULT_DANCES[danceId];
  const isAmbiguous =
    isAmericanStyle(style) && findCounterpartId(danceId) !== null;
  return isAmbiguous ? `American ${name}` : name;
}
