import { buildSong, type Song, type SongDraft, spaceChords } from "@/lib/song";
import { type Chord, createKey, type Key, parseNumeral } from "@/lib/theory";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

type DemoSong = Omit<SongDraft, "sections"> & {
  ageMs: number;
  /** Roman numerals between bar lines, by section name. */
  charts: Record<string, string>;
};

const DEMO_SONGS: DemoSong[] = [
  {
    title: "Harbour Lights",
    key: createKey(7, "major"),
    tempo: 96,
    ageMs: 2 * MINUTE_MS,
    charts: {
      Verse: "I | V | vi | IV | I | III7 | vi | ii V7",
      Chorus: "IVmaj7 | V | I | vi7 | IV | iv | I",
    },
  },
  {
    title: "Late Bus Blues",
    key: createKey(9, "major"),
    tempo: 84,
    ageMs: DAY_MS,
    charts: { Verse: "I7 | IV7 | I7 | I7 | IV7 | IV7 | I7 | I7 | V7 | IV7 | I7 | V7" },
  },
  {
    title: "Paper Boats",
    key: createKey(2, "minor"),
    timeSignature: "6/8",
    tempo: 72,
    ageMs: 3 * DAY_MS,
    charts: { Verse: "i | VI | III | VII | iv | V7 | i | i" },
  },
  {
    title: "Lesson 4: ii–V–I",
    key: createKey(3, "major"),
    timeSignature: "3/4",
    ageMs: 9 * DAY_MS,
    charts: { Exercise: "ii7 | V7 | Imaj7 | Imaj7" },
  },
];

function parseBar(labels: string, key: Key): Chord[] {
  return labels
    .trim()
    .split(" ")
    .flatMap((label) => parseNumeral(label, key) ?? []);
}

function toDraft({ charts, ageMs: _ageMs, ...fields }: DemoSong): SongDraft {
  const sections = Object.entries(charts).map(([name, chart]) => ({
    name,
    bars: chart
      .split("|")
      .map((labels) => spaceChords(parseBar(labels, fields.key), fields.timeSignature ?? "4/4")),
  }));
  return { ...fields, sections };
}

export const DEMO_SONG_DRAFTS: SongDraft[] = DEMO_SONGS.map(toDraft);

/** The id of the demo song at `index` of `createDemoSongs`. */
export function getDemoSongId(index: number): string {
  return `00000000-0000-4000-8000-${String(index + 1).padStart(12, "0")}`;
}

/** The demo songs, newest first, as if edited over the days before `now`. */
export function createDemoSongs(now: number): Song[] {
  return DEMO_SONGS.map((demoSong, index) =>
    buildSong(toDraft(demoSong), { id: getDemoSongId(index), now: now - demoSong.ageMs }),
  );
}
