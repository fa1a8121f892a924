import { type Chord, voiceChord, type Voicing } from "@/lib/theory";

import { getChordPulseCount } from "./meter";
import type { Song } from "./schema";
import { type ChordPosition, getSectionBars } from "./selectors";

export type NoteEvent = ChordPosition & {
  /** The bar's index in the whole song, where `barIndex` is its index in the section. */
  songBarIndex: number;
  startPulse: number;
  pulseCount: number;
  chord: Chord;
  voicing: Voicing;
};

/**
 * One event for each chord, in playing order and at concert pitch. A silent bar has no event.
 * Playback, the mini piano and the MIDI export all read these events.
 */
export function getNoteEvents(song: Song): NoteEvent[] {
  const events: NoteEvent[] = [];
  let voicing: Voicing | null = null;
  let songBarIndex = 0;
  for (const section of song.sections) {
    getSectionBars(section).forEach((bar, barIndex) => {
      bar.forEach(({ chord, startPulse }, chordIndex) => {
        voicing = voiceChord(chord, voicing);
        events.push({
          sectionId: section.id,
          barIndex,
          chordIndex,
          songBarIndex,
          startPulse,
          pulseCount: getChordPulseCount(bar, chordIndex, song.timeSignature),
          chord,
          voicing,
        });
      });
      songBarIndex++;
    });
  }
  return events;
}
