import {
  BARS_PER_ROW,
  escapeText,
  formatBarRows,
  mapBarChords,
  NOTE_NAMES_DIRECTIVE,
  SOUNDING_KEY_DIRECTIVE,
} from "@/lib/import";
import { getPulseCount, getSectionBars, getSongKey, type Section, type Song } from "@/lib/song";
import { createKey, type Key, spellTonic, transposeChord } from "@/lib/theory";

function formatKey(key: Key): string {
  return spellTonic(key) + (key.mode === "minor" ? "m" : "");
}

function formatSection(section: Section, song: Song, shapeKey: Key): string[] {
  const { timeSignature, capoFret } = song;
  const shapes = mapBarChords(getSectionBars(section), (chord) => transposeChord(chord, -capoFret));
  const label = escapeText(section.name).replaceAll('"', "\\u0022");
  const grid = [
    `{start_of_grid: label="${label}" shape="${BARS_PER_ROW}x${getPulseCount(timeSignature)}"}`,
    ...formatBarRows(shapes, {
      key: shapeKey,
      timeSignature,
      noteNames: "english",
      marksEveryPulse: true,
    }),
    "{end_of_grid}",
  ];
  if (section.lyrics === "") return grid;
  return [
    ...grid,
    "{start_of_lyrics}",
    ...section.lyrics.split("\n").map(escapeText),
    "{end_of_lyrics}",
  ];
}

/**
 * Writes a song as ChordPro, which `parseChart` reads back exactly. Chords are at concert pitch in
 * English names, and under a capo they are the shapes: B♭ with capo 3 is written G.
 */
export function formatChordPro(song: Song): string {
  const key = getSongKey(song);
  const hasCapo = song.capoFret > 0;
  const shapeKey = hasCapo ? createKey(key.root - song.capoFret, key.mode) : key;
  const lines = [
    `{title: ${escapeText(song.title)}}`,
    `{key: ${formatKey(shapeKey)}}`,
    `{time: ${song.timeSignature}}`,
    `{tempo: ${song.tempo}}`,
    ...(hasCapo
      ? [`{capo: ${song.capoFret}}`, `{${SOUNDING_KEY_DIRECTIVE}: ${formatKey(key)}}`]
      : []),
    `{${NOTE_NAMES_DIRECTIVE}: english}`,
    ...song.sections.flatMap((section) => ["", ...formatSection(section, song, shapeKey)]),
  ];
  return `${lines.join("\n")}\n`;
}
