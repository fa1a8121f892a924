import {
  type Chord,
  convertToParallelKey,
  createKey,
  getParallelKey,
  isSameKey,
  type Key,
  type Mode,
  transposeChord,
  type Transposition,
} from "@/lib/theory";

import { assertWithinLimits } from "./limits";
import { type Bar, getMaxChordsPerBar, spaceChords, type TimeSignature } from "./meter";
import type { PlaybackPattern, Song } from "./schema";
import { readSections, writeSections } from "./sectionContent";
import { getSectionBars, getSongKey } from "./selectors";
import { normalizeTitle } from "./text";

function setField<Field extends keyof Song>(song: Song, field: Field, value: Song[Field]): Song {
  return song[field] === value ? song : { ...song, [field]: value };
}

function mapBars(song: Song, transform: (bar: Bar) => Bar): Song {
  const sections = readSections(song);
  return writeSections(
    song,
    sections.map((section) => ({ ...section, bars: section.bars.map(transform) })),
  );
}

function moveToKey(song: Song, key: Key, transform: (chord: Chord) => Chord): Song {
  return mapBars({ ...song, keyRoot: key.root, mode: key.mode, keySpelling: key.spelling }, (bar) =>
    bar.map(({ chord, startPulse }) => ({ chord: transform(chord), startPulse })),
  );
}

export function setTitle(song: Song, title: string): Song {
  return setField(song, "title", normalizeTitle(title));
}

export function setTempo(song: Song, tempo: number): Song {
  assertWithinLimits(tempo, "minTempo", "maxTempo");
  return setField(song, "tempo", tempo);
}

export function setTransposition(song: Song, transposition: Transposition): Song {
  return setField(song, "transposition", transposition);
}

export function setCapoFret(song: Song, capoFret: number): Song {
  assertWithinLimits(capoFret, "minCapoFret", "maxCapoFret");
  return setField(song, "capoFret", capoFret);
}

export function setPlaybackPattern(song: Song, playbackPattern: PlaybackPattern): Song {
  return setField(song, "playbackPattern", playbackPattern);
}

/** Transposes every chord to `key`, which must be in the song's mode. Degree labels stay. */
export function changeKey(song: Song, key: Key): Song {
  if (key.mode !== song.mode) {
    throw new RangeError(`key.mode must be ${song.mode}, got ${key.mode}; call changeMode first`);
  }
  if (isSameKey(key, getSongKey(song))) return song;
  return moveToKey(song, createKey(key.root, key.mode, key.spelling), (chord) =>
    transposeChord(chord, key.root - song.keyRoot),
  );
}

/** Moves to the parallel key. "keep" relabels the chords; "convert" moves the diatonic ones. */
export function changeMode(song: Song, mode: Mode, strategy: "keep" | "convert"): Song {
  if (mode === song.mode) return song;
  const key = getSongKey(song);
  return moveToKey(song, getParallelKey(key), (chord) =>
    strategy === "convert" ? convertToParallelKey(chord, key) : chord,
  );
}

/** The number of bars that would lose their last chord in `timeSignature`. */
export function countOverfullBars(song: Song, timeSignature: TimeSignature): number {
  const maxChordCount = getMaxChordsPerBar(timeSignature);
  return song.sections.flatMap(getSectionBars).filter((bar) => bar.length > maxChordCount).length;
}

/** Re-spaces split bars. An overfull bar loses its last chord: check `countOverfullBars` first. */
export function changeTimeSignature(song: Song, timeSignature: TimeSignature): Song {
  if (timeSignature === song.timeSignature) return song;
  return mapBars({ ...song, timeSignature }, (bar) => {
    const chords = bar.slice(0, getMaxChordsPerBar(timeSignature)).map(({ chord }) => chord);
    return spaceChords(chords, timeSignature);
  });
}
