import * as Interval from "@tonaljs/interval";
import * as Note from "@tonaljs/note";

import { isInKey, type Key, type NoteName, spellTonic } from "@/lib/theory";

// prettier-ignore
const INTERVAL_IDS = [
  "2m", "2M", "3m", "3M", "4P", "4A", "5P", "6m", "6M", "7m", "7M", "8P",
] as const;
export type IntervalId = (typeof INTERVAL_IDS)[number];

export type TonicInterval = {
  id: IntervalId;
  semitones: number;
  /** Spelled by the interval, so it can have a double accidental. */
  noteName: NoteName;
  isInKey: boolean;
};

/** @example getTonicInterval("3m", createKey(7, "major")).noteName // "Bb" */
export function getTonicInterval(id: IntervalId, key: Key): TonicInterval {
  const semitones = Interval.semitones(id);
  return {
    id,
    semitones,
    noteName: Note.transpose(spellTonic(key), id),
    isInKey: isInKey(key.root + semitones, key),
  };
}

/** The twelve intervals from 1 to 12 semitones above the tonic. */
export function listTonicIntervals(key: Key): TonicInterval[] {
  return INTERVAL_IDS.map((id) => getTonicInterval(id, key));
}

/** The third that gives `key` its mode. */
export function getTonicThirdId(key: Key): IntervalId {
  return key.mode === "major" ? "3M" : "3m";
}

/** The MIDI note of the tonic in octave 3, so that its octave stays within the piano's 48–72. */
export function getTonicMidi(key: Key): number {
  return 48 + key.root;
}
