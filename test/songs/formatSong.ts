import { getSectionBars, getSongKey, type Song } from "@/lib/song";
import { formatChordSymbol } from "@/lib/theory";

/** The song's concert chords in the notation of `toBars`, with "||" between sections. */
export function formatChart(song: Song): string {
  const key = getSongKey(song);
  return song.sections
    .map((section) =>
      getSectionBars(section)
        .map((bar) => bar.map(({ chord }) => formatChordSymbol(chord, key, "english")).join(" "))
        .join(" | "),
    )
    .join(" || ");
}

export function listDegreeLabels(song: Song): string[] {
  return song.sections.flatMap(({ chordSlots }) =>
    chordSlots.map(({ degreeLabel }) => degreeLabel),
  );
}
