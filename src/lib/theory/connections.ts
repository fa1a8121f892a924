import { type Chord, getChordPitchClasses, isSameChord } from "./chords";
import { FIFTH_SEMITONES } from "./circleOfFifths";
import { getDominantTarget } from "./harmony";
import type { Key } from "./keys";
import { type PitchClass, toPitchClass } from "./notes";
import { getChordIntervals, getTriadQuality } from "./qualities";
import type { Voicing } from "./voicing";

export type Cadence = "authentic" | "plagal" | "half" | "deceptive";
type RootMotion = -5 | -4 | -3 | -2 | -1 | 0 | 1 | 2 | 3 | 4 | 5 | 6;
/** MIDI note numbers. */
export type VoiceMove = { fromNote: number; toNote: number };
type VoicedChord = { chord: Chord; voicing: Voicing; barIndex: number; chordIndex: number };

/** One chord of a progression, held until the chord changes. Its indexes are those of its start. */
export type ProgressionStep = VoicedChord & { endsPhrase: boolean };

export type ChordConnection = {
  from: ProgressionStep;
  to: ProgressionStep;
  /** The shorter distance between the roots. A tritone counts upward. */
  rootSemitones: RootMotion;
  sharedNotes: PitchClass[];
  /** From the lowest voice to the highest. */
  voiceMoves: VoiceMove[];
  cadence: Cadence | null;
  completesTwoFiveOne: boolean;
  resolvesSecondaryDominant: boolean;
};

const PHRASE_BAR_COUNT = 4;
const FOURTH_SEMITONES = 5;

/** Merges consecutive equal chords. A phrase ends with every fourth bar and with the last chord. */
export function listProgressionSteps(voicedChords: readonly VoicedChord[]): ProgressionStep[] {
  const steps: ProgressionStep[] = [];
  voicedChords.forEach(({ chord, voicing, barIndex, chordIndex }, index) => {
    const nextChord = voicedChords[index + 1];
    const endsPhrase =
      !nextChord || (nextChord.barIndex !== barIndex && (barIndex + 1) % PHRASE_BAR_COUNT === 0);
    const lastStep = steps.at(-1);
    if (lastStep && isSameChord(lastStep.chord, chord)) lastStep.endsPhrase = endsPhrase;
    else steps.push({ chord, voicing, barIndex, chordIndex, endsPhrase });
  });
  return steps;
}

function findNearestNote(note: number, notes: readonly number[]): number {
  return notes.reduce((nearest, other) =>
    Math.abs(other - note) < Math.abs(nearest - note) ? other : nearest,
  );
}

/** Pairs the voices as `voiceChord` measures them: in order, or else each to its nearest note. */
function pairVoices(fromNotes: readonly number[], toNotes: readonly number[]): VoiceMove[] {
  if (fromNotes.length < toNotes.length) {
    return toNotes.map((toNote) => ({ fromNote: findNearestNote(toNote, fromNotes), toNote }));
  }
  return fromNotes.map((fromNote, index) => {
    const parallelNote = fromNotes.length === toNotes.length ? toNotes[index] : undefined;
    return { fromNote, toNote: parallelNote ?? findNearestNote(fromNote, toNotes) };
  });
}

function countSemitonesUp(fromNote: PitchClass, toNote: PitchClass): number {
  return toPitchClass(toNote - fromNote);
}

/** A dominant has neither a minor third nor a major seventh. */
function hasDominantQuality({ quality }: Chord): boolean {
  const intervals = getChordIntervals(quality);
  return !intervals.includes("3m") && !intervals.includes("7M");
}

function isDiminished(chord: Chord): boolean {
  return getTriadQuality(chord.quality) === "dim";
}

function isPrimaryDominant(chord: Chord, key: Key): boolean {
  return countSemitonesUp(key.root, chord.root) === FIFTH_SEMITONES && hasDominantQuality(chord);
}

/** vi, or the major chord on the lowered sixth: VI in minor and ♭VI in major. */
function isSubmediant(chord: Chord, key: Key): boolean {
  const semitones = countSemitonesUp(key.root, chord.root);
  const triad = getTriadQuality(chord.quality);
  return (semitones === 9 && triad === "min") || (semitones === 8 && triad === "maj");
}

function findCadence(from: Chord, to: ProgressionStep, key: Key): Cadence | null {
  const reachesTonic = to.chord.root === key.root && !isDiminished(to.chord);
  if (isPrimaryDominant(from, key)) {
    if (reachesTonic) return "authentic";
    if (isSubmediant(to.chord, key)) return "deceptive";
  }
  const leavesSubdominant =
    countSemitonesUp(key.root, from.root) === FOURTH_SEMITONES && !isDiminished(from);
  if (leavesSubdominant && reachesTonic) return "plagal";
  return to.endsPhrase && isPrimaryDominant(to.chord, key) ? "half" : null;
}

/** True in any key, so that a ii–V–I towards another chord than the tonic counts too. */
function isTwoFiveOne(two: Chord, five: Chord, one: Chord): boolean {
  return (
    getChordIntervals(two.quality).includes("3m") &&
    hasDominantQuality(five) &&
    !isDiminished(one) &&
    countSemitonesUp(two.root, five.root) === FOURTH_SEMITONES &&
    countSemitonesUp(five.root, one.root) === FOURTH_SEMITONES
  );
}

/** Describes each change of `steps`: connection `n` leads from step `n` to step `n + 1`. */
export function listChordConnections(
  steps: readonly ProgressionStep[],
  key: Key,
): ChordConnection[] {
  return steps.flatMap((to, stepIndex) => {
    const from = steps[stepIndex - 1];
    if (!from) return [];
    // A change of quality on the dominant, as in Dm G7sus4 G7 C, keeps the ii–V–I.
    const approach = steps
      .slice(0, stepIndex)
      .findLast(({ chord }) => chord.root !== from.chord.root);
    const fromNotes = getChordPitchClasses(from.chord);
    return {
      from,
      to,
      rootSemitones: (toPitchClass(to.chord.root - from.chord.root + 5) - 5) as RootMotion,
      sharedNotes: getChordPitchClasses(to.chord).filter((note) => fromNotes.includes(note)),
      voiceMoves: pairVoices(from.voicing.notes, to.voicing.notes),
      cadence: findCadence(from.chord, to, key),
      completesTwoFiveOne: !!approach && isTwoFiveOne(approach.chord, from.chord, to.chord),
      resolvesSecondaryDominant:
        to.chord.root !== key.root && getDominantTarget(from.chord, key)?.root === to.chord.root,
    };
  });
}
