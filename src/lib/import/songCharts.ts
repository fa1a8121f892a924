import {
  getSectionBars,
  getSongKey,
  type Section,
  type Song,
  SONG_LIMITS,
  type SongDraft,
} from "@/lib/song";
import { type NoteNameSystem, toConcertChord, toWrittenChord, toWrittenKey } from "@/lib/theory";

import { formatBarRows, mapBarChords } from "./formatBars";
import { parseChart } from "./parseChart";
import type { Chart, ChartOptions } from "./types";

export type SectionTarget = { song: Song; section: Section };

/** A chart without a title gives the title "". */
export function chartToSongDraft({
  title,
  key,
  tempo,
  timeSignature,
  capoFret,
  sections,
}: Chart): SongDraft {
  return { title: title ?? "", key, tempo: tempo ?? undefined, timeSignature, capoFret, sections };
}

/** A section's bars as text in the song's written key, or "" where it has no chords yet. */
export function formatSectionChart(
  { song, section }: SectionTarget,
  noteNames: NoteNameSystem,
): string {
  if (section.chordSlots.length === 0) return "";
  const { transposition, timeSignature } = song;
  const bars = mapBarChords(getSectionBars(section), (chord) =>
    toWrittenChord(chord, transposition),
  );
  const key = toWrittenKey(getSongKey(song), transposition);
  return formatBarRows(bars, { key, timeSignature, noteNames }).join("\n");
}

/**
 * Parses text in the song's written key into the concert sections that replace `section`. The
 * section keeps its lyrics unless the text brings its own.
 */
export function parseSectionChart(
  text: string,
  noteNames: NoteNameSystem,
  { song, section }: SectionTarget,
  { expandsSectionReferences }: ChartOptions = {},
): Chart {
  const { transposition, timeSignature } = song;
  const key = getSongKey(song);
  const chart = parseChart(text, noteNames, {
    key: toWrittenKey(key, transposition),
    timeSignature,
    defaultSectionName: section.name,
    maxSectionCount: SONG_LIMITS.maxSections - song.sections.length + 1,
    expandsSectionReferences,
    isExcerpt: true,
  });
  const sections = chart.sections.map(({ name, bars, lyrics }, index) => ({
    name,
    bars: mapBarChords(bars, (chord) => toConcertChord(chord, transposition)),
    lyrics: index === 0 && lyrics === "" ? section.lyrics : lyrics,
  }));
  return { ...chart, key, sections };
}
