/** A chord label in Harte syntax (Harte et al., ISMIR 2005), resolved to notes. */
export type HarteChord = {
  /** The root as the label spells it: "Bb", "F#". */
  rootName: string;
  root: number;
  /** Semitones above the root, 0 to 11, ascending, without the slash bass. */
  intervals: number[];
  /** The pitch class of the slash bass. */
  bass: number | null;
};

const LETTER_SEMITONES: Record<string, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

const SHORTHAND_DEGREES: Record<string, string> = {
  "1": "1",
  "5": "1 5",
  maj: "1 3 5",
  min: "1 b3 5",
  dim: "1 b3 b5",
  aug: "1 3 #5",
  sus2: "1 2 5",
  sus4: "1 4 5",
  maj6: "1 3 5 6",
  min6: "1 b3 5 6",
  "7": "1 3 5 b7",
  maj7: "1 3 5 7",
  min7: "1 b3 5 b7",
  minmaj7: "1 b3 5 7",
  hdim7: "1 b3 b5 b7",
  dim7: "1 b3 b5 bb7",
  "9": "1 3 5 b7 9",
  maj9: "1 3 5 7 9",
  min9: "1 b3 5 b7 9",
  "11": "1 3 5 b7 9 11",
  min11: "1 b3 5 b7 9 11",
  "13": "1 3 5 b7 9 11 13",
  maj13: "1 3 5 7 9 11 13",
  min13: "1 b3 5 b7 9 11 13",
};

const LABEL_PATTERN = /^([A-G][b#]*):(\w+)(?:\(([b#\d,]+)\))?(?:\/([b#]*\d+))?$/;

function wrapToOctave(semitones: number): number {
  return ((semitones % 12) + 12) % 12;
}

function sumAccidentals(text: string): number {
  return text.split("#").length - text.split("b").length;
}

function getDegreeSemitones(degree: string): number {
  const stepIndex = (Number(degree.replace(/[b#]/g, "")) - 1) % 7;
  return wrapToOctave((MAJOR_SCALE_SEMITONES[stepIndex] ?? 0) + sumAccidentals(degree));
}

/**
 * Returns null for "N" (no chord) and "X" (not transcribed), and throws on a malformed label.
 *
 * @example parseHarteLabel("A:min7/b3") // { rootName: "A", root: 9, intervals: [0, 3, 7, 10], bass: 0 }
 */
export function parseHarteLabel(label: string): HarteChord | null {
  if (label === "N" || label === "X") return null;

  const [, rootName, shorthand = "", addedDegrees, bassDegree] = LABEL_PATTERN.exec(label) ?? [];
  const shorthandDegrees = SHORTHAND_DEGREES[shorthand];
  if (!rootName || !shorthandDegrees) throw new Error(`Invalid Harte label "${label}"`);

  const root = wrapToOctave((LETTER_SEMITONES[rootName.charAt(0)] ?? 0) + sumAccidentals(rootName));
  const degrees = [...shorthandDegrees.split(" "), ...(addedDegrees?.split(",") ?? [])];
  return {
    rootName,
    root,
    intervals: [...new Set(degrees.map(getDegreeSemitones))].sort((a, b) => a - b),
    bass: bassDegree ? wrapToOctave(root + getDegreeSemitones(bassDegree)) : null,
  };
}

/** The triad that a chord is built on. A chord with no third counts as major. */
export function getHarteTriad({ intervals }: HarteChord): "maj" | "min" | "dim" | "aug" {
  const hasPerfectFifth = intervals.includes(7);
  if (intervals.includes(4)) return intervals.includes(8) && !hasPerfectFifth ? "aug" : "maj";
  if (intervals.includes(3)) return intervals.includes(6) && !hasPerfectFifth ? "dim" : "min";
  return "maj";
}
