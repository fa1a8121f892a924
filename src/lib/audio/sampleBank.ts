import { getPlayableRange, type Instrument, type Range } from "@/lib/instruments";

import { decodeWav, toFrameCount } from "./wav";

/** The peak of every note sample. Five voices and the accented click sum to less than 2^15. */
export const NOTE_PEAK = 5_600;
export const PIANO_NOTE_SECONDS = 3;

const STRING_NOTE_SECONDS = 1;
/** The range of song voicings. It is sampled on every semitone, so songs never resample. */
const VOICING_RANGE: Range = { min: 36, max: 72 };
/** Elsewhere, no note is more than two semitones from a sample. */
const SPARSE_STEP_SEMITONES = 4;

/** A bank is one WAV file: `noteFrameCount` frames for each of `notes`, in order. */
type SampleBankLayout = { notes: number[]; noteFrameCount: number };

export type SampleBank = SampleBankLayout & { frames: Int16Array };

function listNotes({ min, max }: Range, stepSemitones: number): number[] {
  const noteCount = Math.floor((max - min) / stepSemitones) + 1;
  return Array.from({ length: noteCount }, (_, index) => min + index * stepSemitones);
}

function listSparseNotes({ min, max }: Range): number[] {
  const margin = SPARSE_STEP_SEMITONES / 2;
  const notes = listNotes({ min: min + margin, max: max + margin - 1 }, SPARSE_STEP_SEMITONES);
  return notes.map((note) => Math.min(note, max));
}

export function getSampleBankLayout(instrument: Instrument): SampleBankLayout {
  const range = getPlayableRange(instrument);
  if (instrument !== "piano") {
    return { notes: listSparseNotes(range), noteFrameCount: toFrameCount(STRING_NOTE_SECONDS) };
  }
  return {
    notes: [
      ...listNotes(VOICING_RANGE, 1),
      ...listSparseNotes({ min: VOICING_RANGE.max + 2, max: range.max }),
    ],
    noteFrameCount: toFrameCount(PIANO_NOTE_SECONDS),
  };
}

export function decodeSampleBank(instrument: Instrument, wavBytes: Uint8Array): SampleBank {
  const layout = getSampleBankLayout(instrument);
  const frames = decodeWav(wavBytes);
  const expectedFrameCount = layout.notes.length * layout.noteFrameCount;
  if (frames.length !== expectedFrameCount) {
    throw new Error(
      `The ${instrument} sample bank has ${frames.length} frames, expected ${expectedFrameCount}`,
    );
  }
  return { ...layout, frames };
}

/** Linear interpolation. `ratio` is the number of source frames per output frame. */
function resampleFrames(source: Int16Array, ratio: number, maxFrameCount: number): Int16Array {
  const frameCount = Math.min(maxFrameCount, Math.floor((source.length - 1) / ratio));
  const frames = new Int16Array(frameCount);
  for (let index = 0; index < frameCount; index++) {
    const position = index * ratio;
    const sourceIndex = position | 0;
    const left = source[sourceIndex] ?? 0;
    const right = source[sourceIndex + 1] ?? 0;
    frames[index] = left + (right - left) * (position - sourceIndex);
  }
  return frames;
}

/**
 * At most `maxFrameCount` frames of the MIDI note `note`, from the nearest sample. The result can
 * be a view of the bank and must not be modified.
 */
export function getNoteFrames(bank: SampleBank, note: number, maxFrameCount: number): Int16Array {
  const sampledNote = bank.notes.reduce((nearest, candidate) =>
    Math.abs(candidate - note) < Math.abs(nearest - note) ? candidate : nearest,
  );
  const startFrame = bank.notes.indexOf(sampledNote) * bank.noteFrameCount;
  const sample = bank.frames.subarray(startFrame, startFrame + bank.noteFrameCount);
  return sampledNote === note
    ? sample.subarray(0, maxFrameCount)
    : resampleFrames(sample, 2 ** ((note - sampledNote) / 12), maxFrameCount);
}
