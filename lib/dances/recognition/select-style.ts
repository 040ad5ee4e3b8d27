import {
  isAmericanStyle,
  type DanceCode,
  type DanceId,
} from "@/lib/dances/catalog";
import type { Evidence } from "@/lib/dances/recognition/evidence";
import {
  findFieldStyle,
  getFamilyDances,
} from "@/lib/dances/recognition/mentions";
import {
  findTempoMarkers,
  selectStatedBpm,
  type TempoTarget,
} from "@/lib/dances/recognition/stated-tempo";

const MAX_INTERNATIONAL_RUMBA_BPM = 112;
/** Lies between the two Rumbas, so that a tempo of either one fits it. */
const ANY_RUMBA: TempoTarget = { beatsPerBar: 4, targetBpm: 116 };

/** The style beside the dance's name wins over that of a genre or directory. */
function hasAmericanStyleWord(evidence: Evidence, code: DanceCode): boolean {
  const { fileName, title, genre, directories, album } = evidence;
  const labels = [genre, ...directories];
  const adjacentStyle = [fileName, title, ...labels, album]
    .flatMap(({ mentions }) => mentions)
    .find(({ target, style }) => target === code && style !== null)?.style;
  const styles = adjacentStyle
    ? [adjacentStyle]
    : labels.map(({ fields }) =>
        findFieldStyle(fields.flatMap(({ terms }) => terms)),
      );
  return styles.some((style) => style !== null && style !== "international");
}

function findStatedRumbaBpm({
  fileName,
  title,
  taggedTempo,
}: Evidence): number | null {
  const markers = [fileName, title].flatMap(({ fields }) =>
    findTempoMarkers(fields),
  );
  return selectStatedBpm(markers, taggedTempo, ANY_RUMBA);
}

/** Chooses between the International and the American dance with `code`. */
export function selectDanceId(
  evidence: Evidence,
  code: DanceCode,
): DanceId | null {
  const rumbaBpm = code === "R" ? findStatedRumbaBpm(evidence) : null;
  const isAmerican =
    rumbaBpm === null
      ? hasAmericanStyleWord(evidence, code)
      : rumbaBpm > MAX_INTERNATIONAL_RUMBA_BPM;
  const dances = getFamilyDances(code);
  const dance =
    dances.find(({ style }) => isAmericanStyle(style) === isAmerican) ??
    dances[0];
  return dance?.id ?? null;
}
