import type { AliasTarget } from "@/lib/dances/recognition/aliases";
import {
  collectEvidence,
  type Evidence,
  type ParsedText,
  type TrackDescription,
} from "@/lib/dances/recognition/evidence";
import {
  isAmbiguousCode,
  type Mention,
} from "@/lib/dances/recognition/mentions";
import { selectDanceId } from "@/lib/dances/recognition/select-style";
import { isDescriptive } from "@/lib/dances/recognition/terms";
import type { Track } from "@/lib/library/track";

export type RecognizedDance = Pick<Track, "danceId" | "needsDanceReview">;

/** Returns the dance that all of `mentions` name, or `null` if they differ. */
function findSoleTarget(mentions: Mention[]): AliasTarget | null {
  const target = mentions[0]?.target ?? null;
  return mentions.every((other) => other.target === target) ? target : null;
}

/** Returns "mambo" for "01 Mambo (Live)", where the dance word is the song's title. */
function findSongTitleKey({ fields }: ParsedText): string | null {
  const terms = fields.flatMap((field) =>
    field.isBracketed ? [] : field.terms,
  );
  const [dance, ...otherDances] = terms.filter((term) => term.kind === "dance");
  return dance &&
    dance.form !== "code" &&
    otherDances.length === 0 &&
    isDescriptive(terms)
    ? dance.key
    : null;
}

/** A leading short form may be the artist: "Fox - Only You". */
function isMarker({ fillsField, form, isAtStart }: Mention): boolean {
  return fillsField && !(form === "shortForm" && isAtStart);
}

/** Prefers a marker with a tempo, then the last one: "Tango - Sway (Rumba)". */
function findMarkedTarget({ fileName, title }: Evidence): AliasTarget | null {
  const mentions = [...title.mentions, ...fileName.mentions];
  const songTitleKeys = [fileName, title].map(findSongTitleKey);
  const marker =
    mentions.findLast(({ hasTempo }) => hasTempo) ??
    mentions.findLast(
      (mention) => isMarker(mention) && !songTitleKeys.includes(mention.key),
    );
  return marker?.target ?? null;
}

/** A code without a vowel cannot be an ordinary word: "QS Little Talks". */
function isDanceWord(mention: Mention): boolean {
  const { form, fillsField, hasTempo, isAtStart, isAtEnd } = mention;
  const isEvidentCode =
    form === "code" && (isAtStart || isAtEnd) && !isAmbiguousCode(mention);
  return form === "name" || fillsField || hasTempo || isEvidentCode;
}

function findAlbumTarget({ mentions }: ParsedText): AliasTarget | null {
  const target = findSoleTarget(mentions.filter(({ form }) => form === "name"));
  return target === "other" ? null : target;
}

function findLabeledTarget(evidence: Evidence): AliasTarget | null {
  return (
    findMarkedTarget(evidence) ??
    [evidence.genre, ...evidence.directories]
      .map(({ mentions }) => findSoleTarget(mentions.filter(isDanceWord)))
      .find((target) => target !== null) ??
    findAlbumTarget(evidence.album)
  );
}

function findBareTarget({
  title,
  fileName,
  artist,
}: Evidence): AliasTarget | null {
  const isBareWord = (mention: Mention): boolean =>
    mention.target !== "other" && isDanceWord(mention);
  const fileNameMentions = fileName.mentions.filter(
    ({ key }) => !artist.mentions.some((other) => other.key === key),
  );
  return (
    findSoleTarget(title.mentions.filter(isBareWord)) ??
    findSoleTarget(fileNameMentions.filter(isBareWord))
  );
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
  return {
    danceId: selectDanceId(evidence, target),
    needsDanceReview: labeledTarget === null,
  };
}
