import { findLoudestNote, sliceWav } from "@test/audio/signal";
import { readSampleBankFile } from "@test/fakes/audio";

import { getStepSeconds, renderClip, renderSequence } from "../clips";
import { decodeSampleBank, NOTE_PEAK } from "../sampleBank";
import { decodeWav } from "../wav";

const guitarBank = decodeSampleBank("guitar", readSampleBankFile("guitar"));

it("plays each step of a sequence at its own time", () => {
  const notes = [60, 62, 64, 65];
  const steps = notes.map((note) => [note]);
  const wav = renderSequence(guitarBank, steps);
  const stepSeconds = getStepSeconds(steps);
  const heardNotes = notes.map((_, index) =>
    findLoudestNote(sliceWav(wav, index * stepSeconds, stepSeconds), notes),
  );
  expect(heardNotes).toEqual(notes);
});

it("spaces chords further apart than single notes", () => {
  expect(getStepSeconds([[60], [60, 64, 67]])).toBeGreaterThan(getStepSeconds([[60], [64]]));
});

it.each([1, 2, 5, 8])("does not overflow in a clip of %i notes at their peak", (noteCount) => {
  const peakBank = { ...guitarBank, frames: guitarBank.frames.map(() => NOTE_PEAK) };
  const notes = Array.from({ length: noteCount }, (_, index) => 48 + index);
  expect(decodeWav(renderClip(peakBank, notes)).some((frame) => frame < 0)).toBe(false);
});
