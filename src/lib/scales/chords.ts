import { type Chord, type ChordQuality, getChordPitchClasses, type NoteName } from "@/lib/theory";

import type { ScaleNote } from "./spelling";

export type ChordFamily = "triads" | "sevenths" | "suspendedAndSixths";

/** `rootName` is spelled as in the scale. */
export type ScaleChord = { chord: Chord; rootName: NoteName };

const FAMILY_QUALITIES: Record<ChordFamily, readonly ChordQuality[]> = {
  triads: ["maj", "min", "dim", "aug"],
  sevenths: ["maj7", "7", "m7", "m7b5", "dim7", "mMaj7", "7b5", "7#5"],
  suspendedAndSixths: ["sus2", "sus4", "6", "m6"],
};

/** The chords of `family` whose every tone is in `notes`, in the order of their roots. */
export function listScaleChords(notes: readonly ScaleNote[], family: ChordFamily): ScaleChord[] {
  const pitchClasses = notes.map((note) => note.pitchClass);
  return notes
    .flatMap(({ name, pitchClass }) =>
      FAMILY_QUALITIES[family].map((quality) => ({
        chord: { root: pitchClass, quality, bass: null },
        rootName: name,
      })),
    )
    .filter(({ chord }) =>
      getChordPitchClasses(chord).every((tone) => pitchClasses.includes(tone)),
    );
}
