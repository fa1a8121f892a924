import { getSectionBars, listSongChords, type Song } from "@/lib/song";
import { type Chord, getChordIntervals, type Mode, toPitchClass } from "@/lib/theory";

import { getScale, type Scale } from "./catalog";

/** The scales on a song's tonic that a player can practise over it. */
export const SONG_SCALE_TYPES = ["diatonic", "pentatonic", "blues"] as const;
export type SongScaleType = (typeof SONG_SCALE_TYPES)[number];

const SCALE_IDS: Record<Mode, Record<SongScaleType, string>> = {
  major: { diatonic: "major", pentatonic: "major-pentatonic", blues: "blues" },
  minor: { diatonic: "natural-minor", pentatonic: "minor-pentatonic", blues: "blues" },
};

const PERFECT_FOURTH = 5;
const BLUES_BAR_COUNT = 12;
/** The chord roots that every variant of the twelve-bar form shares, above the tonic. */
const BLUES_FORM_ROOTS = [
  { barIndex: 0, semitones: 0 },
  { barIndex: 2, semitones: 0 },
  { barIndex: 4, semitones: PERFECT_FOURTH },
  { barIndex: 6, semitones: 0 },
  { barIndex: 10, semitones: 0 },
];

function isDominantSeventh({ quality }: Chord): boolean {
  const intervals = getChordIntervals(quality);
  return intervals.includes("3M") && intervals.includes("7m");
}

function hasDominantTonicAndSubdominant(song: Song): boolean {
  const roots = listSongChords(song)
    .filter(isDominantSeventh)
    .map((chord) => toPitchClass(chord.root - song.keyRoot));
  return roots.includes(0) && roots.includes(PERFECT_FOURTH);
}

function hasTwelveBarForm({ sections, keyRoot }: Song): boolean {
  return sections
    .filter(({ barCount }) => barCount === BLUES_BAR_COUNT)
    .map(getSectionBars)
    .some((bars) =>
      BLUES_FORM_ROOTS.every(
        ({ barIndex, semitones }) =>
          bars[barIndex]?.[0]?.chord.root === toPitchClass(keyRoot + semitones),
      ),
    );
}

/** A song is a blues when it has a twelve-bar section, or both I7 and IV7. */
export function suggestSongScaleType(song: Song): SongScaleType {
  return hasTwelveBarForm(song) || hasDominantTonicAndSubdominant(song) ? "blues" : "diatonic";
}

export function getSongScale(song: Song, scaleType: SongScaleType): Scale {
  return getScale(SCALE_IDS[song.mode][scaleType]);
}
