import {
  type Bar,
  buildSong,
  type Song,
  type SongDraft,
  spaceChords,
  type TimeSignature,
} from "@/lib/song";
import { type Chord, CHORD_QUALITIES, createKey, getNotePitchClass, type Key } from "@/lib/theory";

const SYMBOL_PATTERN = /^([A-G][b#]?)([^/]*)(?:\/([A-G][b#]?))?$/;
const QUALITY_SHORTHANDS: Record<string, string> = { "": "maj", m: "min" };

/** Reads an ASCII root, a quality id and an optional bass: "Bb", "F#m", "Bm7b5", "D/F#". */
export function toChord(symbol: string): Chord {
  const [, root, suffix = "", bass] = SYMBOL_PATTERN.exec(symbol) ?? [];
  const quality = CHORD_QUALITIES.find((id) => id === (QUALITY_SHORTHANDS[suffix] ?? suffix));
  if (!root || !quality) throw new Error(`Invalid chord symbol "${symbol}"`);
  return { root: getNotePitchClass(root), quality, bass: bass ? getNotePitchClass(bass) : null };
}

/** Reads space-separated symbols: "C Am F G". */
export function toChords(symbols: string): Chord[] {
  return (symbols.match(/\S+/g) ?? []).map(toChord);
}

/** Reads "Eb" as E♭ major and "F#m" as F♯ minor. */
export function toKey(name: string): Key {
  const { root, quality } = toChord(name);
  return createKey(
    root,
    quality === "min" ? "minor" : "major",
    name.includes("b") ? "flat" : "sharp",
  );
}

/** Reads bars between bar lines: "C | Am | F G | " ends with a split bar and a silent bar. */
export function toBars(chart: string, timeSignature: TimeSignature = "4/4"): Bar[] {
  return chart.split("|").map((symbols) => spaceChords(toChords(symbols), timeSignature));
}

/** A song in C major with one Verse, or with one section for each entry of `charts`. */
export function createSong(
  charts: string | Record<string, string>,
  { id = "song-1", ...draft }: Partial<Omit<SongDraft, "sections">> & { id?: string } = {},
): Song {
  const sections = Object.entries(typeof charts === "string" ? { Verse: charts } : charts).map(
    ([name, chart]) => ({ name, bars: toBars(chart, draft.timeSignature) }),
  );
  return buildSong(
    { title: "Harbour Lights", key: toKey("C"), sections, ...draft },
    { id, now: Date.UTC(2026, 0, 1) },
  );
}
