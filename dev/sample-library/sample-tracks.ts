/** The catalog of the sample library. Every title and artist is invented. */
import { RHYTHMS, type Rhythm } from "@/dev/sample-library/rhythms";
import type { WavTags } from "@/dev/sample-library/wav-file";
import {
  DEFAULT_DANCES,
  formatDanceName,
  type DanceId,
} from "@/lib/dances/catalog";

export type SampleTrack = {
  fileName: string;
  tags: WavTags;
  danceId: DanceId | null;
  rhythm: Rhythm;
  bpm: number;
  /** The highest sample, relative to full scale. */
  peakDb: number;
  /** The track is rounded up to a whole number of loops. */
  minDurationSec: number;
};

type Album = Pick<WavTags, "album" | "artist" | "genre"> & {
  peakDb: number;
  hasTempoTags: boolean;
  tracks: [title: string, danceId: DanceId, bpm: number, rating: number][];
};

/** Enough for a 2:00 dance. */
const DANCE_TRACK_DURATION_SEC = 124;

const ALBUMS: Album[] = [
  {
    album: "Grand Ballroom",
    artist: "Studio Orchestra",
    genre: "Ballroom",
    peakDb: -3,
    hasTempoTags: true,
    tracks: [
      ["Evening on the Lake", "standard-waltz", 87, 5],
      ["First Snow", "standard-waltz", 85, 4],
      ["Chandeliers", "standard-viennese-waltz", 177, 5],
      ["Marble Staircase", "standard-viennese-waltz", 174, 3],
      ["Easy Does It", "standard-foxtrot", 116, 4],
      ["Velvet Avenue", "standard-foxtrot", 113, 0],
      ["Sin Palabras", "latin-rumba", 100, 5],
    ],
  },
  {
    album: "Calle Sombra",
    artist: "Quinteto Norte",
    genre: "Ballroom",
    peakDb: -5,
    hasTempoTags: true,
    tracks: [
      ["Calle Sombra", "standard-tango", 128, 4],
      ["El Último Farol", "standard-tango", 131, 5],
      ["Clavel Rojo", "standard-tango", 125, 0],
      ["Arena y Sol", "latin-paso-doble", 122, 4],
      ["Puerto Viejo", "smooth-tango", 120, 4],
    ],
  },
  {
    album: "Noche Latina",
    artist: "Banda Azul",
    genre: "Latin",
    peakDb: -1,
    hasTempoTags: true,
    tracks: [
      ["Carnaval de Luz", "latin-samba", 102, 4],
      ["Festa na Rua", "latin-samba", 100, 5],
      ["Media Noche", "latin-cha-cha", 120, 4],
      ["Limón y Menta", "latin-cha-cha", 123, 3],
      ["Luna de Abril", "latin-rumba", 98, 4],
      ["Plaza Mayor", "latin-paso-doble", 120, 3],
    ],
  },
  {
    album: "After Hours",
    artist: "The Brass Set",
    genre: "Big Band",
    peakDb: -2,
    hasTempoTags: true,
    tracks: [
      ["Last Train Home", "standard-quickstep", 200, 4],
      ["Top Hat Express", "standard-quickstep", 204, 5],
      ["Soda Fountain", "latin-jive", 172, 3],
      ["Jukebox Saturday", "latin-jive", 176, 5],
      ["Boardwalk Bounce", "rhythm-east-coast-swing", 140, 4],
      ["Chrome and Cherry", "rhythm-east-coast-swing", 137, 0],
      ["Uptown Stroll", "smooth-foxtrot", 120, 4],
    ],
  },
  {
    album: "Costa Dorada",
    artist: "Orquesta Marea",
    genre: "Latin",
    peakDb: -4,
    hasTempoTags: true,
    tracks: [
      ["Café con Canela", "rhythm-cha-cha", 120, 4],
      ["Brisa del Sur", "rhythm-rumba", 124, 4],
      ["Dos Orillas", "rhythm-rumba", 127, 3],
      ["Carta sin Firma", "rhythm-bolero", 96, 5],
      ["Mar Adentro", "rhythm-bolero", 94, 0],
      ["Fuego en el Muelle", "rhythm-mambo", 188, 4],
      ["Tranvía Nocturno", "rhythm-mambo", 192, 3],
    ],
  },
  {
    album: "Practice Night",
    artist: "Northlight Ensemble",
    genre: "Practice",
    peakDb: -5,
    hasTempoTags: false,
    tracks: [
      ["Paper Lanterns", "smooth-waltz", 90, 3],
      ["Carousel at Dusk", "smooth-viennese-waltz", 159, 0],
      ["Maré Alta", "latin-samba", 98, 0],
      ["Paso a Paso", "latin-cha-cha", 118, 0],
      ["Agua Quieta", "latin-rumba", 102, 3],
    ],
  },
];

function createUnassignedTrack(
  title: string,
  rhythm: Rhythm,
  bpm: number,
  minDurationSec: number,
): SampleTrack {
  return {
    fileName: `${title}.wav`,
    tags: { title, artist: "", album: "", genre: "", rating: 0, bpm: null },
    danceId: null,
    rhythm,
    bpm,
    peakDb: -4,
    minDurationSec,
  };
}

function listAlbumTracks(album: Album): SampleTrack[] {
  const { tracks, peakDb, hasTempoTags, ...albumTags } = album;
  return tracks.map(([title, danceId, bpm, rating]) => ({
    fileName: `${title} - ${formatDanceName(danceId)}.wav`,
    tags: { ...albumTags, title, rating, bpm: hasTempoTags ? bpm : null },
    danceId,
    rhythm: RHYTHMS[DEFAULT_DANCES[danceId].code],
    bpm,
    peakDb,
    minDurationSec: DANCE_TRACK_DURATION_SEC,
  }));
}

export const BREAK_JINGLE_TITLE = "Take the Floor";

export const SAMPLE_TRACKS: SampleTrack[] = [
  ...ALBUMS.flatMap(listAlbumTracks),
  createUnassignedTrack("Track 07", RHYTHMS.F, 118, DANCE_TRACK_DURATION_SEC),
  createUnassignedTrack("Track 12", RHYTHMS.CC, 122, DANCE_TRACK_DURATION_SEC),
  createUnassignedTrack(
    BREAK_JINGLE_TITLE,
    { ...RHYTHMS.W, drums: {} },
    210,
    5,
  ),
];
