import { addFrames, fadeOut } from "./mixing";
import { getNoteFrames, type SampleBank } from "./sampleBank";
import { encodeWav, toFrameCount } from "./wav";

const CLIP_SECONDS = 1.2;
const CLIP_RELEASE_SECONDS = 0.25;
const NOTE_STEP_SECONDS = 0.35;
const CHORD_STEP_SECONDS = 0.8;
const STEP_RELEASE_SECONDS = 0.04;
/** The samples leave headroom for five voices. */
const TOTAL_GAIN = 5;
/** Keeps a single note about as loud as a chord. */
const MAX_NOTE_GAIN = 3;

function addNotes(target: Int16Array, bank: SampleBank, notes: readonly number[]): void {
  const gain = Math.min(MAX_NOTE_GAIN, TOTAL_GAIN / notes.length);
  for (const note of notes) addFrames(target, getNoteFrames(bank, note, target.length), 0, gain);
}

/** A WAV file of any number of MIDI notes struck together. */
export function renderClip(bank: SampleBank, notes: readonly number[]): Uint8Array {
  const frames = new Int16Array(toFrameCount(CLIP_SECONDS));
  addNotes(frames, bank, notes);
  fadeOut(frames, toFrameCount(CLIP_RELEASE_SECONDS));
  return encodeWav(frames);
}

/** Scale runs move faster than sequences that hold chords. */
export function getStepSeconds(steps: readonly (readonly number[])[]): number {
  return steps.some((notes) => notes.length > 1) ? CHORD_STEP_SECONDS : NOTE_STEP_SECONDS;
}

/** A WAV file of evenly spaced steps, each a list of MIDI notes. The last step rings on. */
export function renderSequence(
  bank: SampleBank,
  steps: readonly (readonly number[])[],
): Uint8Array {
  const stepFrameCount = toFrameCount(getStepSeconds(steps));
  const lastIndex = steps.length - 1;
  const frames = new Int16Array(lastIndex * stepFrameCount + toFrameCount(CLIP_SECONDS));
  steps.forEach((notes, index) => {
    const isLast = index === lastIndex;
    const startFrame = index * stepFrameCount;
    const stepFrames = frames.subarray(
      startFrame,
      isLast ? undefined : startFrame + stepFrameCount,
    );
    addNotes(stepFrames, bank, notes);
    fadeOut(stepFrames, toFrameCount(isLast ? CLIP_RELEASE_SECONDS : STEP_RELEASE_SECONDS));
  });
  return encodeWav(frames);
}
