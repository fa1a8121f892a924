import {
  countSongBars,
  getNoteEvents,
  getPulseCount,
  getPulsesPerQuarter,
  getSongKey,
  type NoteEvent,
  type Song,
} from "@/lib/song";
import { getKeySignature } from "@/lib/theory";

import { encodeMidiFile, META_TYPES, MidiTrack, TICKS_PER_QUARTER } from "./midiFile";

type Part = {
  name: string;
  channel: number;
  program: number;
  selectNotes: (event: NoteEvent) => number[];
};

const VELOCITY = 90;
const MICROSECONDS_PER_MINUTE = 60_000_000;
const MIDI_CLOCKS_PER_QUARTER = 24;
const THIRTY_SECOND_NOTES_PER_QUARTER = 8;
// General MIDI program numbers, counted from 0.
const ACOUSTIC_GRAND_PIANO = 0;
const ACOUSTIC_BASS = 32;

const PARTS: Part[] = [
  {
    name: "Chords",
    channel: 0,
    program: ACOUSTIC_GRAND_PIANO,
    selectNotes: ({ voicing }) => voicing.notes,
  },
  {
    name: "Bass",
    channel: 1,
    program: ACOUSTIC_BASS,
    selectNotes: ({ voicing }) => [voicing.bass],
  },
];

function getPulseTicks(song: Song): number {
  return TICKS_PER_QUARTER / getPulsesPerQuarter(song.timeSignature);
}

function getBarTicks(song: Song): number {
  return getPulseTicks(song) * getPulseCount(song.timeSignature);
}

function encodeTimeSignature({ timeSignature }: Song): number[] {
  const pulsesPerQuarter = getPulsesPerQuarter(timeSignature);
  return [
    getPulseCount(timeSignature),
    Math.log2(4 * pulsesPerQuarter),
    MIDI_CLOCKS_PER_QUARTER / pulsesPerQuarter,
    THIRTY_SECOND_NOTES_PER_QUARTER,
  ];
}

function encodeTempo({ tempo }: Song): number[] {
  const quarterMicroseconds = Math.round(MICROSECONDS_PER_MINUTE / tempo);
  return [quarterMicroseconds >> 16, (quarterMicroseconds >> 8) & 0xff, quarterMicroseconds & 0xff];
}

function encodeKeySignature(song: Song): number[] {
  return [getKeySignature(getSongKey(song)) & 0xff, song.mode === "minor" ? 1 : 0];
}

function createTempoTrack(song: Song): MidiTrack {
  const track = new MidiTrack();
  track.addText(0, META_TYPES.trackName, song.title);
  track.addMeta(0, META_TYPES.timeSignature, encodeTimeSignature(song));
  track.addMeta(0, META_TYPES.keySignature, encodeKeySignature(song));
  track.addMeta(0, META_TYPES.tempo, encodeTempo(song));
  let tick = 0;
  for (const section of song.sections) {
    track.addText(tick, META_TYPES.marker, section.name);
    tick += section.barCount * getBarTicks(song);
  }
  return track;
}

/** Chords never overlap, so each chord's note-offs precede the next chord's note-ons. */
function createPartTrack(song: Song, events: NoteEvent[], part: Part): MidiTrack {
  const pulseTicks = getPulseTicks(song);
  const barTicks = getBarTicks(song);
  const track = new MidiTrack();
  track.addText(0, META_TYPES.trackName, part.name);
  track.addProgramChange(0, part.channel, part.program);
  for (const event of events) {
    const startTick = event.songBarIndex * barTicks + event.startPulse * pulseTicks;
    const endTick = startTick + event.pulseCount * pulseTicks;
    track.addNotes(startTick, endTick, part.channel, part.selectNotes(event), VELOCITY);
  }
  return track;
}

/** A format 1 MIDI file at concert pitch: a tempo track, block chords and a bass line. */
export function encodeMidi(song: Song): Uint8Array<ArrayBuffer> {
  const events = getNoteEvents(song);
  const tracks = [
    createTempoTrack(song),
    ...PARTS.map((part) => createPartTrack(song, events, part)),
  ];
  const endTick = countSongBars(song) * getBarTicks(song);
  for (const track of tracks) track.addMeta(endTick, META_TYPES.endOfTrack, []);
  return encodeMidiFile(tracks);
}
