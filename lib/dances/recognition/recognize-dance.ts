import {
  isAmericanStyle,
  type DanceCode,
  type DanceId,
} from "@/lib/dances/catalog";
import type { AliasTarget } from "@/lib/dances/recognition/aliases";
import {
  collectEvidence,
  type Evidence,
  type ParsedText,
  type TrackDescription,
} from "@/lib/dances/recognition/evidence";
import {
  findFieldStyle,
  getFamilyDances,
  type Mention,
} from "@/lib/dances/recognition/mentions";
import {
  findTempoMarkers,
  selectStatedBpm,
  type TempoTarget,
} from "@/lib/dances/recognition/stated-tempo";
import type { Track } from "@/lib/library/track";

export type RecognizedDance = Pick<Track, "danceId" | "needsDanceReview">;

const MAX_INTERNATIONAL_RUMBA_BPM = 112;
/** Lies between the two Rumbas, so that a tempo of either one fits it. */
const ANY_RUMBA: TempoTarget = { beatsPerBar: 4, targetBpm: 116 };
const VOWEL_PATTERN = /[aeiou]/;

/** Returns the dance that all of `mentions` name, or `null` if they differ. */
function findSoleTarget(mentions: Mention[]): AliasTarget | null {
  const target = mentions[0]?.target ?? null;
  return mentions.every((other) => other.target === target) ? target : null;
}

/** In "01 - Mambo" the dance word is the song's title and not a marker. */
function isOnlyDanceName({ fields, mentions }: ParsedText): boolean {
  return (
    mentions.length === 1 &&
    mentions[0]?.form !== "code" &&
    fields.every((field) => field.every(({ kind }) => kind !== "word"))
  );
}

/** Prefers a marker with a tempo, then the last one: "Tango - Sway (Rumba)". */
function findMarkedTarget({ fileName, title }: Evidence): AliasTarget | null {
  const markerWithTempo = [...title.mentions, ...fileName.mentions].findLast(
    ({ hasTempo }) => hasTempo,
  );
  const songTitles = [fileName, title].filter(isOnlyDanceName);
  const marker = [...title.mentions, ...fileName.mentions].findLast(
    ({ fillsField, key }) =>
      fillsField &&
      !songTitles.some(({ mentions }) => mentions[0]?.key === key),
  );
  return (markerWithTempo ?? marker)?.target ?? null;
}

function findLabelTarget({ mentions }: ParsedText): AliasTarget | null {
  return findSoleTarget(
    mentions.filter(
      ({ form, fillsField, hasTempo }) =>
        form === "name" || fillsField || hasTempo,
    ),
  );
}

function findAlbumTarget({ mentions }: ParsedText): AliasTarget | null {
  const target = findSoleTarget(mentions.filter(({ form }) => form === "name"));
  return target === "other" ? null : target;
}

function findLabeledTarget(evidence: Evidence): AliasTarget | null {
  return (
    findMarkedTarget(evidence) ??
    [evidence.genre, ...evidence.directories]
      .map(findLabelTarget)
      .find((target) => target !== null) ??
    findAlbumTarget(evidence.album)
  );
}

/** A code without a vowel cannot be a word of the title: "QS Little Talks". */
function isBareWord({ target, form, key, isAtEdge }: Mention): boolean {
  const isBareCode = form === "code" && isAtEdge && !VOWEL_PATTERN.test(key);
  return target !== "other" && (form === "name" || isBareCode);
}

function findBareTarget(evidence: Evidence): AliasTarget | null {
  const { title, fileName, artist } = evidence;
  const fileNameMentions = fileName.mentions.filter(
    ({ key }) => !artist.mentions.some((other) => other.key === key),
  );
  return (
    findSoleTarget(title.mentions.filter(isBareWord)) ??
    findSoleTarget(fileNameMentions.filter(isBareWord))
  );
}

/** The style beside the dance's name wins over that of a genre or directory. */
function hasAmericanStyleWord(evidence: Evidence, code: DanceCode): boolean {
  const { fileName, title, genre, directories, album } = evidence;
  const labels = [genre, ...directories];
  const style = [
    ...[fileName, title, ...labels, album]
      .flatMap(({ mentions }) => mentions)
      .map((mention) => (mention.target === code ? mention.style : null)),
    ...labels.map(({ fields }) => findFieldStyle(fields.flat())),
  ].filter((word) => word !== null);
  return style.length > 0 && style[0] !== "international";
}

function isAmericanDance(
  evidence: Evidence,
  code: DanceCode,
  taggedTempo: number | null,
): boolean {
  if (code === "R") {
    const markers = [evidence.fileName, evidence.title].flatMap(({ fields }) =>
      findTempoMarkers(fields),
    );
    const statedBpm = selectStatedBpm(markers, taggedTempo, ANY_RUMBA);
    if (statedBpm !== null) {
      return statedBpm > MAX_INTERNATIONAL_RUMBA_BPM;
    }
  }
  return hasAmericanStyleWord(evidence, code);
}

function selectDanceId(code: DanceCode, isAmerican: boolean): DanceId | null {
  const dances = getFamilyDances(code);
  const dance =
    dances.find(({ style }) => isAmericanStyle(style) === isAmerican) ??
    dances[0];
  return dance?.id ?? null;
}

/**
 * The first match wins: a marker in the file name or title, the genre, the
 * nearest directory, the album, and last a bare dance word, which needs review.
 */
export function recognizeDance(track: TrackDescription): RecognizedDance {
  const evidence = collectEvidence(track);
  const labeledTarget = findLabeledTarget(evidence);
  const target = labeledTarget ?? findBareTarget(evidence);
  if (target === null || target === "other") {
    return { danceId: null, needsDanceReview: false };
  }
  const isAmerican = isAmericanDance(evidence, target, track.taggedTempo);
  return {
    danceId: selectDanceId(target, isAmerican),
    needsDanceReview: labeledTarget === null,
  };
}
