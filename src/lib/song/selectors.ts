import { type Chord, createKey, type Key } from "@/lib/theory";

import type { Bar } from "./meter";
import type { Section, Song } from "./schema";

export type BarPosition = { sectionId: string; barIndex: number };
export type ChordPosition = BarPosition & { chordIndex: number };

const barsBySection = new WeakMap<Section, Bar[]>();

/** The song's concert key. */
export function getSongKey(song: Pick<Song, "keyRoot" | "mode" | "keySpelling">): Key {
  return createKey(song.keyRoot, song.mode, song.keySpelling);
}

/** One entry for each bar. The result is cached for `section` and must not be mutated. */
export function getSectionBars(section: Section): Bar[] {
  let bars = barsBySection.get(section);
  if (!bars) {
    bars = Array.from({ length: section.barCount }, (): Bar => []);
    for (const { barIndex, startPulse, root, quality, bass } of section.chordSlots) {
      bars[barIndex]?.push({ chord: { root, quality, bass }, startPulse });
    }
    barsBySection.set(section, bars);
  }
  return bars;
}

/** Every chord in playing order. */
export function listSongChords(song: Pick<Song, "sections">): Chord[] {
  return song.sections.flatMap(getSectionBars).flatMap((bar) => bar.map(({ chord }) => chord));
}

export function countSongBars(song: Song): number {
  return song.sections.reduce((barCount, section) => barCount + section.barCount, 0);
}
