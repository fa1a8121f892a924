import type { Chord } from "@/lib/theory";

import { SONG_LIMITS } from "./limits";
import { type Bar, spaceChords } from "./meter";
import type { Song } from "./schema";
import { spliceSection } from "./sectionContent";
import { addSection } from "./sectionEdits";
import { type BarPosition, type ChordPosition, getSectionBars } from "./selectors";

function assertIndex(parameterName: string, index: number, maxIndex: number): void {
  if (!Number.isInteger(index) || index < 0 || index > maxIndex) {
    throw new RangeError(`${parameterName} must be from 0 to ${maxIndex}, got ${index}`);
  }
}

/** Replaces the bar at `position` with the bars that `replace` returns for it. */
function spliceBar(song: Song, position: BarPosition, replace: (bar: Bar) => Bar[]): Song {
  return spliceSection(song, position.sectionId, (section) => {
    assertIndex("barIndex", position.barIndex, section.bars.length - 1);
    const bars = section.bars.flatMap((bar, index) =>
      index === position.barIndex ? replace(bar) : [bar],
    );
    return [{ ...section, bars }];
  });
}

/** Inserts an empty bar at `barIndex`, which may equal the section's bar count. */
export function insertBar(song: Song, { sectionId, barIndex }: BarPosition): Song {
  return spliceSection(song, sectionId, (section) => {
    assertIndex("barIndex", barIndex, section.bars.length);
    const bars = [...section.bars.slice(0, barIndex), [], ...section.bars.slice(barIndex)];
    return [{ ...section, bars }];
  });
}

export function clearBar(song: Song, position: BarPosition): Song {
  return spliceBar(song, position, () => [[]]);
}

export function removeBar(song: Song, position: BarPosition): Song {
  return spliceBar(song, position, () => []);
}

/** Replaces a chord. A `chordIndex` equal to the bar's chord count adds one and re-spaces the bar. */
export function setChord(song: Song, position: ChordPosition, chord: Chord): Song {
  return spliceBar(song, position, (bar) => {
    assertIndex("chordIndex", position.chordIndex, bar.length);
    if (position.chordIndex === bar.length) {
      return [spaceChords([...bar.map((entry) => entry.chord), chord], song.timeSignature)];
    }
    return [
      bar.map((entry, index) => (index === position.chordIndex ? { ...entry, chord } : entry)),
    ];
  });
}

/** Removes a chord and re-spaces the rest of its bar. */
export function removeChord(song: Song, position: ChordPosition): Song {
  return spliceBar(song, position, (bar) => {
    assertIndex("chordIndex", position.chordIndex, bar.length - 1);
    const chords = bar
      .filter((_, index) => index !== position.chordIndex)
      .map(({ chord }) => chord);
    return [spaceChords(chords, song.timeSignature)];
  });
}

/**
 * Puts `chord` in the first empty bar. Without one, adds a bar to the last section, or a section
 * named `newSectionName` when the last is full.
 */
export function appendChord(song: Song, chord: Chord, newSectionName: string): Song {
  for (const section of song.sections) {
    const barIndex = getSectionBars(section).findIndex((bar) => bar.length === 0);
    if (barIndex !== -1)
      return setChord(song, { sectionId: section.id, barIndex, chordIndex: 0 }, chord);
  }
  const bar = spaceChords([chord], song.timeSignature);
  const lastSection = song.sections.at(-1);
  if (!lastSection || lastSection.barCount === SONG_LIMITS.maxBars) {
    return addSection(song, { name: newSectionName, bars: [bar] });
  }
  return spliceSection(song, lastSection.id, (section) => [
    { ...section, bars: [...section.bars, bar] },
  ]);
}
