import { chooseItem } from "@/dev/seeded-random";
import { DANCE_IDS, DEFAULT_DANCES, type Dance } from "@/lib/dances/catalog";
import { getDefaultSkipStartSec, type Track } from "@/lib/library/track";
import type { RandomSource } from "@/lib/services";
import { MUSIC_DIRECTORY } from "@/lib/storage-paths";

const TRACKS_PER_ALBUM = 12;
const FIRST_IMPORT_MS = Date.parse("2024-01-01T00:00:00Z");
const IMPORT_PERIOD_MS = 2 * 365 * 24 * 3600 * 1000;

const ENGLISH_WORDS =
  "love night the moon river dream heart fire you my golden rain blue don't summer shadow forever street light angel midnight only wild home";

/** Each name takes its words from one entry, so half of the names are English. */
const VOCABULARIES = [
  ...Array<string>(6).fill(ENGLISH_WORDS),
  "corazón amor noche España mañana quizás canção saudade bésame la vida niña",
  "été rêve château cœur l'amour Träume schöne Straße Frühling Küsse für déjà",
  "růže píseň měsíc łąka miłość żal szív éjszaka gözler aşkım şarkı kjærlighet",
  "ночь любовь весна очи сердце берёза вечер звезда мрія зоря αγάπη νύχτα",
  "月亮 夜来香 花样年华 甜蜜 さくら 恋の 夢 ワルツ 사랑 바람 별빛 하늘",
  "حبيبي ليلة قمر نور אהבה לילה ירח प्यार रात चाँद ความรัก พระจันทร์",
].map((words) => words.split(" "));

const GENRES = ["Ballroom", "Latin", "Pop", "Jazz", "Soundtrack", "Swing", ""];

type Album = Pick<Track, "album" | "genre" | "importedAt">;

export function generateName(random: RandomSource, maxWordCount = 4): string {
  const words = chooseItem(random, VOCABULARIES);
  const length = 2 + Math.floor(random.getFraction() * (maxWordCount - 1));
  return Array.from({ length }, () => chooseItem(random, words))
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(" ");
}

/** Returns 32 hexadecimal digits, the length of a UUID and of an MD5 digest. */
export function generateId(random: RandomSource): string {
  return Array.from({ length: 4 }, () =>
    (random.getFraction() * 2 ** 32).toString(16).padStart(8, "0"),
  ).join("");
}

/** Returns analyzed tracks. Their audio files do not exist. */
export function generateTracks(
  random: RandomSource,
  trackCount: number,
): Track[] {
  const length = Math.ceil(trackCount / TRACKS_PER_ALBUM);
  const albums = Array.from({ length }, () => generateAlbum(random));
  const artists = Array.from({ length: length * 3 }, () =>
    generateName(random, 3),
  );
  return Array.from({ length: trackCount }, () =>
    generateTrack(
      random,
      chooseItem(random, albums),
      chooseItem(random, artists),
    ),
  );
}

function generateAlbum(random: RandomSource): Album {
  const volumeNumber = Math.ceil(random.getFraction() * 25);
  const importMs = FIRST_IMPORT_MS + random.getFraction() * IMPORT_PERIOD_MS;
  return {
    album: `${generateName(random)} Vol. ${volumeNumber}`,
    genre: chooseItem(random, GENRES),
    importedAt: new Date(importMs).toISOString(),
  };
}

/** As in most collections, the ten International dances have most tracks. */
function chooseDance(random: RandomSource): Dance | null {
  const fraction = random.getFraction();
  const danceIds = fraction < 0.8 ? DANCE_IDS.slice(0, 10) : DANCE_IDS;
  return fraction < 0.05 ? null : DEFAULT_DANCES[chooseItem(random, danceIds)];
}

function generateTrack(
  random: RandomSource,
  { album, genre, importedAt }: Album,
  artist: string,
): Track {
  const id = generateId(random);
  const dance = chooseDance(random);
  const danceId = dance?.id ?? null;
  const bpm = dance && dance.targetBpm * (0.91 + random.getFraction() * 0.18);
  const isTagged = dance !== null && random.getFraction() < 0.4;
  const taggedTempo = isTagged && bpm ? Math.round(bpm) : null;
  const bpmSource = isTagged ? "tag" : "detected";
  const marker = isTagged ? ` (${dance.name} ${taggedTempo} BPM)` : "";
  const title = generateName(random, 5) + marker;
  const rating = chooseItem(random, [0, 0, 0, 1, 2, 3, 4, 5]);
  const durationSec = 95 + random.getFraction() * 150;
  return {
    id,
    fileUri: `${MUSIC_DIRECTORY}/${id}.mp3`,
    sourcePath: `${dance?.name ?? "Other"}/${album}/${artist} - ${title}.mp3`,
    sizeBytes: Math.round(durationSec * 32_000),
    md5: generateId(random),
    isMissing: false,
    importedAt,
    title,
    artist,
    album,
    genre,
    durationSec,
    taggedTempo,
    danceId,
    needsDanceReview: dance !== null && random.getFraction() < 0.02,
    bpm: taggedTempo ?? bpm,
    bpmSource: dance ? bpmSource : "none",
    rating,
    gainCorrectionDb: 0,
    skipStartSec: getDefaultSkipStartSec(danceId),
    secondHighlightSec: null,
    editedFields: rating > 0 ? ["rating"] : [],
    analysisStatus: "done",
    measuredLoudnessDb: -20 + random.getFraction() * 12,
    leadingSilenceSec: random.getFraction(),
  };
}
