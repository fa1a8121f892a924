import * as Interval from "@tonaljs/interval";
import * as Note from "@tonaljs/note";

import { type Chord, getChordPitchClasses } from "./chords";
import { getKeySignature, isInKey, type Key, spellTonic } from "./keys";
import {
  formatNoteName,
  limitAccidentals,
  type NoteName,
  type NoteNameSystem,
  type PitchClass,
  toPitchClass,
} from "./notes";
import { formatQuality, getChordIntervals, getTriadQuality } from "./qualities";

// Indexed by semitones above the tonic.
const DEFAULT_INTERVALS = ["1P", "2m", "2M", "3m", "3M", "4P", "4A", "5P", "6m", "6M", "7m", "7M"];
const RAISED_INTERVALS = ["1P", "1A", "2M", "2A", "3M", "4P", "4A", "5P", "5A", "6M", "6A", "7M"];

/** Bounded by 30 keys × 17 intervals. */
const noteNameCache = new Map<string, NoteName>();

function getTonicInterval(intervals: string[], pitchClass: PitchClass, key: Key): string {
  const interval = intervals[toPitchClass(pitchClass - key.root)];
  if (interval === undefined) {
    throw new RangeError(`pitchClass must be an integer, got ${pitchClass}`);
  }
  return interval;
}

function spellTonicInterval(interval: string, key: Key): NoteName {
  const cacheKey = `${getKeySignature(key)} ${key.mode} ${interval}`;
  let noteName = noteNameCache.get(cacheKey);
  if (noteName === undefined) {
    noteName = limitAccidentals(Note.transpose(spellTonic(key), interval), 1);
    noteNameCache.set(cacheKey, noteName);
  }
  return noteName;
}

/** The interval from the tonic to the root. A diminished chord outside the key is a raised degree. */
export function getRootInterval(chord: Chord, key: Key): string {
  const isRaised = getTriadQuality(chord.quality) === "dim" && !isInKey(chord.root, key);
  return getTonicInterval(isRaised ? RAISED_INTERVALS : DEFAULT_INTERVALS, chord.root, key);
}

/** The interval from the chord's root to `pitchClass`, or undefined when it is no chord tone. */
function findChordToneInterval(chord: Chord, pitchClass: PitchClass): string | undefined {
  return getChordIntervals(chord.quality)[getChordPitchClasses(chord).indexOf(pitchClass)];
}

/** The interval from the tonic to the slash bass, which may exceed an octave. */
export function getBassInterval(chord: Chord, key: Key): string | null {
  if (chord.bass === null) return null;
  const toneInterval = findChordToneInterval(chord, chord.bass);
  const interval = toneInterval && Interval.add(getRootInterval(chord, key), toneInterval);
  return interval ?? getTonicInterval(DEFAULT_INTERVALS, chord.bass, key);
}

/** @example spellPitchClass(10, createKey(0, "major")) // "Bb" */
export function spellPitchClass(pitchClass: PitchClass, key: Key): NoteName {
  return spellTonicInterval(getTonicInterval(DEFAULT_INTERVALS, pitchClass, key), key);
}

export function spellChordRoot(chord: Chord, key: Key): NoteName {
  return spellTonicInterval(getRootInterval(chord, key), key);
}

function spellChordTone(root: NoteName, interval: string): NoteName {
  return limitAccidentals(Note.transpose(root, interval), 2);
}

/** The chord tones from the root upward: E7 in C gives E, G♯, B and D. */
export function spellChordTones(chord: Chord, key: Key): NoteName[] {
  const root = spellChordRoot(chord, key);
  return getChordIntervals(chord.quality).map((interval) => spellChordTone(root, interval));
}

/** A slash bass that is a chord tone is spelled from the chord, any other from the key. */
export function spellChordBass(chord: Chord, key: Key): NoteName | null {
  if (chord.bass === null) return null;
  const toneInterval = findChordToneInterval(chord, chord.bass);
  return toneInterval === undefined
    ? spellPitchClass(chord.bass, key)
    : spellChordTone(spellChordRoot(chord, key), toneInterval);
}

/** @example formatChordSymbol({ root: 4, quality: "7", bass: 8 }, cMajor, "english") // "E7/G♯" */
export function formatChordSymbol(chord: Chord, key: Key, noteNames: NoteNameSystem): string {
  const symbol =
    formatNoteName(spellChordRoot(chord, key), noteNames) + formatQuality(chord.quality);
  const bass = spellChordBass(chord, key);
  return bass === null ? symbol : `${symbol}/${formatNoteName(bass, noteNames)}`;
}
