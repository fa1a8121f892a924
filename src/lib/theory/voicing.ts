import * as Interval from "@tonaljs/interval";

import type { Chord } from "./chords";
import { toPitchClass } from "./notes";
import { type ChordQuality, getChordIntervals } from "./qualities";

/** MIDI note numbers. `notes` ascend; `inversion` counts rotations from root position, 0 to 3. */
export type Voicing = { notes: number[]; bass: number; inversion: number };
type Candidate = Omit<Voicing, "bass">;

const LOWEST_BASS_NOTE = 36;
const LOWEST_NOTE = 48;
const HIGHEST_NOTE = 72;
const MAX_VOICES = 4;
/** Interval numbers in the order that a chord with too many tones omits them. */
const OMISSION_ORDER = [1, 5, 9];

/** Candidate lists by quality, then by root: 0 to 11 keep the root, 12 to 23 may omit it. */
const candidateCache: Partial<Record<ChordQuality, Candidate[][]>> = {};

/** The voices as ascending semitones above the root, within one octave. */
function selectVoices(quality: ChordQuality, keepsRoot: boolean): number[] {
  let intervals = getChordIntervals(quality);
  for (const omittedNumber of keepsRoot ? OMISSION_ORDER.slice(1) : OMISSION_ORDER) {
    if (intervals.length > MAX_VOICES) {
      intervals = intervals.filter((interval) => Interval.num(interval) !== omittedNumber);
    }
  }
  return intervals
    .map((interval) => toPitchClass(Interval.semitones(interval)))
    .sort((a, b) => a - b);
}

/** Every close-position inversion within the note range, lowest first. */
function buildCandidates(chord: Chord, keepsRoot: boolean): Candidate[] {
  const voices = selectVoices(chord.quality, keepsRoot);
  const chordNotes: number[] = [];
  for (let note = LOWEST_NOTE; note <= HIGHEST_NOTE; note++) {
    if (voices.includes(toPitchClass(note - chord.root))) chordNotes.push(note);
  }
  return chordNotes.slice(0, chordNotes.length - voices.length + 1).map((lowestNote, index) => ({
    notes: chordNotes.slice(index, index + voices.length),
    inversion: voices.indexOf(toPitchClass(lowestNote - chord.root)),
  }));
}

function getCandidates(chord: Chord, keepsRoot: boolean): Candidate[] {
  const candidateLists = (candidateCache[chord.quality] ??= []);
  return (candidateLists[keepsRoot ? chord.root : chord.root + 12] ??= buildCandidates(
    chord,
    keepsRoot,
  ));
}

function measureToNearest(note: number, notes: number[]): number {
  let distance = Infinity;
  for (let index = 0; index < notes.length; index++) {
    distance = Math.min(distance, Math.abs(note - (notes[index] ?? 0)));
  }
  return distance;
}

/**
 * Total movement in semitones. Chords of one size pair their voices in order; otherwise each note
 * of the larger chord counts to the nearest note of the smaller.
 * The result is exact only below `limit`.
 */
function measureDistance(first: number[], second: number[], limit: number): number {
  if (first.length < second.length) return measureDistance(second, first, limit);
  const isPaired = first.length === second.length;
  let distance = 0;
  for (let index = 0; index < first.length && distance < limit; index++) {
    const note = first[index] ?? 0;
    distance += isPaired ? Math.abs(note - (second[index] ?? 0)) : measureToNearest(note, second);
  }
  return distance;
}

/** A tie keeps the earlier, lower candidate. */
function findNearestCandidate(candidates: Candidate[], notes: number[]): Candidate | undefined {
  let nearestCandidate: Candidate | undefined;
  let nearestDistance = Infinity;
  for (const candidate of candidates) {
    const distance = measureDistance(candidate.notes, notes, nearestDistance);
    if (distance < nearestDistance) {
      nearestCandidate = candidate;
      nearestDistance = distance;
    }
  }
  return nearestCandidate;
}

/**
 * Voices `chord` in the inversion nearest to `previous`, or in root position in octave 3 when
 * `previous` is null. `notes` is shared between results and must not be mutated.
 * @example voiceChord(cMajorTriad, null) // { notes: [48, 52, 55], bass: 36, inversion: 0 }
 */
export function voiceChord(chord: Chord, previous: Voicing | null): Voicing {
  const candidates = getCandidates(chord, previous === null || chord.bass !== null);
  const candidate = previous
    ? findNearestCandidate(candidates, previous.notes)
    : candidates.find(({ inversion }) => inversion === 0);
  if (!candidate) throw new RangeError(`chord.root must be an integer, got ${chord.root}`);
  return {
    notes: candidate.notes,
    bass: LOWEST_BASS_NOTE + (chord.bass ?? chord.root),
    inversion: candidate.inversion,
  };
}
