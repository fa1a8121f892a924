// Renders assets/samples/<instrument>.wav from the FluidR3 sound font. Requires fluidsynth.
// Usage: npx tsx scripts/generateSamples.ts <path to FluidR3_GM.sf2>
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { Midi } from "@tonejs/midi";

import { fadeOut } from "@/lib/audio/mixing";
import { getSampleBankLayout, NOTE_PEAK } from "@/lib/audio/sampleBank";
import { encodeWav, SAMPLE_RATE } from "@/lib/audio/wav";
import { INSTRUMENTS, type Instrument } from "@/lib/instruments";

import { getPeak, measureDetuneCents } from "./samples/analysis";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/samples");
/** Zero-based. General MIDI has no ukulele; the nylon-string guitar is the nearest timbre. */
const GENERAL_MIDI_PROGRAMS: Record<Instrument, number> = {
  piano: 0,
  ukulele: 24,
  guitar: 25,
  bass: 33,
  violin: 40,
  viola: 41,
  cello: 42,
};
const VELOCITY = 0.7;
/** Longer than any note sample plus its release, so that notes do not overlap. */
const NOTE_SPACING_SECONDS = 6;
const NOTE_HOLD_SECONDS = 4;
const ONSET_THRESHOLD = 0.01;
const SILENCE_THRESHOLD = 1e-4;
const FADE_FRACTION = 0.2;
const PITCH_BEND_RANGE_CENTS = 200;
/** `addPitchBend` reads -1 to 1 but writes its value unscaled, as a signed 14-bit integer. */
const MAX_PITCH_BEND = 8192;

type TunedNote = { midi: number; correctionCents: number };

/** Returns the interleaved stereo output of fluidsynth for `notes` played one after another. */
function synthesiseNotes(soundFontPath: string, program: number, notes: TunedNote[]): Float32Array {
  const midi = new Midi();
  const track = midi.addTrack();
  track.instrument.number = program;
  notes.forEach(({ midi: midiNote, correctionCents }, index) => {
    const time = index * NOTE_SPACING_SECONDS;
    const value = Math.round((correctionCents / PITCH_BEND_RANGE_CENTS) * MAX_PITCH_BEND);
    track.addPitchBend({ time, value });
    track.addNote({ midi: midiNote, time, duration: NOTE_HOLD_SECONDS, velocity: VELOCITY });
  });

  const directory = mkdtempSync(path.join(tmpdir(), "samples-"));
  const midiPath = path.join(directory, "notes.mid");
  const outputPath = path.join(directory, "notes.raw");
  try {
    writeFileSync(midiPath, midi.toArray());
    execFileSync("fluidsynth", [
      "--quiet",
      "--no-shell",
      "--reverb=0",
      "--chorus=0",
      `--sample-rate=${SAMPLE_RATE}`,
      "--audio-file-type=raw",
      "--audio-file-format=float",
      `--fast-render=${outputPath}`,
      soundFontPath,
      midiPath,
    ]);
    return new Float32Array(new Uint8Array(readFileSync(outputPath)).buffer);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function mixToMono(stereo: Float32Array): Float32Array {
  return Float32Array.from(
    { length: stereo.length / 2 },
    (_, index) => (stereo[2 * index] ?? 0) + (stereo[2 * index + 1] ?? 0),
  );
}

/** Trims the leading silence, normalises to `NOTE_PEAK` and fades the end. */
function extractNote(rendered: Float32Array, frameCount: number): Int16Array {
  const threshold = getPeak(rendered) * ONSET_THRESHOLD;
  const onset = rendered.findIndex((frame) => Math.abs(frame) > threshold);
  const trimmed = rendered.subarray(onset, onset + frameCount);
  const gain = NOTE_PEAK / getPeak(trimmed);
  const frames = Int16Array.from(trimmed, (frame) => Math.round(frame * gain));
  fadeOut(frames, frameCount * FADE_FRACTION);
  return frames;
}

function renderSamples(
  soundFontPath: string,
  instrument: Instrument,
  notes: TunedNote[],
): { midi: number; frames: Int16Array }[] {
  const { noteFrameCount } = getSampleBankLayout(instrument);
  const program = GENERAL_MIDI_PROGRAMS[instrument];
  const rendered = mixToMono(synthesiseNotes(soundFontPath, program, notes));
  return notes.map(({ midi }, index) => {
    const startFrame = index * NOTE_SPACING_SECONDS * SAMPLE_RATE;
    const held = rendered.subarray(startFrame, startFrame + NOTE_HOLD_SECONDS * SAMPLE_RATE);
    if (getPeak(held) < SILENCE_THRESHOLD) {
      throw new Error(`MIDI note ${midi} is silent on ${instrument}`);
    }
    return { midi, frames: extractNote(held, noteFrameCount) };
  });
}

/** Renders twice: some of the sound font's notes are out of tune, and the first pass finds them. */
function generateSampleBank(soundFontPath: string, instrument: Instrument): void {
  const { notes, noteFrameCount } = getSampleBankLayout(instrument);
  const untunedNotes = notes.map((midi) => ({ midi, correctionCents: 0 }));
  const tunedNotes = renderSamples(soundFontPath, instrument, untunedNotes).map(
    ({ midi, frames }) => ({ midi, correctionCents: -measureDetuneCents(frames, midi) }),
  );
  const bankFrames = new Int16Array(notes.length * noteFrameCount);
  renderSamples(soundFontPath, instrument, tunedNotes).forEach(({ frames }, index) =>
    bankFrames.set(frames, index * noteFrameCount),
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${instrument}.wav`), encodeWav(bankFrames));
}

const soundFontPath = process.argv[2];
if (!soundFontPath) throw new Error("Expected the path of FluidR3_GM.sf2 as the first argument");
for (const instrument of INSTRUMENTS) generateSampleBank(soundFontPath, instrument);
