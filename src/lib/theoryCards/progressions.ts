import {
  type Chord,
  type Key,
  type Mode,
  parseNumeral,
  voiceChord,
  type Voicing,
} from "@/lib/theory";

export const PROGRESSION_IDS = ["pop", "folk", "rock", "jazz"] as const;
export type ProgressionId = (typeof PROGRESSION_IDS)[number];

const PROGRESSION_NUMERALS: Record<Mode, Record<ProgressionId, string[]>> = {
  major: {
    pop: ["I", "V", "vi", "IV"],
    folk: ["I", "IV", "V7", "I"],
    rock: ["I", "♭VII", "IV", "I"],
    jazz: ["vi7", "ii7", "V7", "Imaj7"],
  },
  minor: {
    pop: ["i", "VI", "III", "VII"],
    folk: ["i", "iv", "v", "i"],
    rock: ["i", "VII", "VI", "V"],
    jazz: ["VImaj7", "iiø7", "V7", "i7"],
  },
};

/** Reads Roman labels that are written in the source, so an invalid one is an error. */
export function parseNumerals(numerals: readonly string[], key: Key): Chord[] {
  return numerals.map((numeral) => {
    const chord = parseNumeral(numeral, key);
    if (chord === null) throw new RangeError(`numeral "${numeral}" is not a Roman label`);
    return chord;
  });
}

export function getProgressionChords(id: ProgressionId, key: Key): Chord[] {
  return parseNumerals(PROGRESSION_NUMERALS[key.mode][id], key);
}

/** Voices each chord in the inversion nearest to the one before it. */
export function voiceProgression(chords: readonly Chord[]): Voicing[] {
  const voicings: Voicing[] = [];
  for (const chord of chords) voicings.push(voiceChord(chord, voicings.at(-1) ?? null));
  return voicings;
}

/** The chord at `index`, which wraps past the end, as the progression voices it. */
export function getProgressionStep(
  chords: readonly Chord[],
  index: number,
): { chord: Chord; voicing: Voicing } {
  const chord = chords[index % chords.length];
  const voicing = voiceProgression(chords)[index % chords.length];
  if (!chord || !voicing) throw new RangeError(`index ${index} is not in ${chords.length} chords`);
  return { chord, voicing };
}
