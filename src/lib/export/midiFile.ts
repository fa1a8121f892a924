// The byte layout of a Standard MIDI File, format 1.

export const TICKS_PER_QUARTER = 480;

export const META_TYPES = {
  trackName: 0x03,
  marker: 0x06,
  endOfTrack: 0x2f,
  tempo: 0x51,
  timeSignature: 0x58,
  keySignature: 0x59,
} as const;

const FILE_FORMAT = 1;
const NOTE_OFF_STATUS = 0x80;
const NOTE_ON_STATUS = 0x90;
const PROGRAM_CHANGE_STATUS = 0xc0;
const META_STATUS = 0xff;

function encodeText(text: string): number[] {
  return Array.from(new TextEncoder().encode(text));
}

function encodeUint16(value: number): number[] {
  return [(value >> 8) & 0xff, value & 0xff];
}

function encodeChunk(type: "MThd" | "MTrk", data: number[]): number[] {
  return encodeText(type).concat(encodeUint16(data.length >> 16), encodeUint16(data.length), data);
}

/** The events of one track. Add them in ascending order of `tick`, which is absolute. */
export class MidiTrack {
  readonly bytes: number[] = [];
  private lastTick = 0;

  /** Starts `notes` together and ends them together. */
  addNotes(
    startTick: number,
    endTick: number,
    channel: number,
    notes: number[],
    velocity: number,
  ): void {
    this.addNoteMessages(startTick, NOTE_ON_STATUS | channel, notes, velocity);
    this.addNoteMessages(endTick, NOTE_OFF_STATUS | channel, notes, 0);
  }

  addProgramChange(tick: number, channel: number, program: number): void {
    this.addDeltaTime(tick);
    this.bytes.push(PROGRAM_CHANGE_STATUS | channel, program);
  }

  addMeta(tick: number, metaType: number, data: number[]): void {
    this.addDeltaTime(tick);
    this.bytes.push(META_STATUS, metaType);
    this.addVariableLength(data.length);
    this.bytes.push(...data);
  }

  addText(tick: number, metaType: number, text: string): void {
    this.addMeta(tick, metaType, encodeText(text));
  }

  private addNoteMessages(tick: number, status: number, notes: number[], velocity: number): void {
    for (const note of notes) {
      // Most notes share the previous note's tick, and a zero delta time is one zero byte.
      if (tick === this.lastTick) {
        this.bytes.push(0, status, note, velocity);
      } else {
        this.addDeltaTime(tick);
        this.bytes.push(status, note, velocity);
      }
    }
  }

  private addDeltaTime(tick: number): void {
    this.addVariableLength(tick - this.lastTick);
    this.lastTick = tick;
  }

  /** Seven bits a byte, most significant first. The top bit marks every byte but the last. */
  private addVariableLength(value: number, continuationBit = 0): void {
    if (value > 0x7f) this.addVariableLength(value >> 7, 0x80);
    this.bytes.push((value & 0x7f) | continuationBit);
  }
}

export function encodeMidiFile(tracks: readonly MidiTrack[]): Uint8Array<ArrayBuffer> {
  const header = encodeChunk(
    "MThd",
    [FILE_FORMAT, tracks.length, TICKS_PER_QUARTER].flatMap(encodeUint16),
  );
  return new Uint8Array(header.concat(...tracks.map(({ bytes }) => encodeChunk("MTrk", bytes))));
}
