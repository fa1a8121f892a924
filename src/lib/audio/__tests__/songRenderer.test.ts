import { detectBassPitchClass, getPeak, measureAmplitude, sliceWav } from "@test/audio/signal";
import { readSampleBankFile } from "@test/fakes/audio";
import { createSong } from "@test/songs/createSong";

import { PLAYBACK_PATTERNS, TIME_SIGNATURES, type Song } from "@/lib/song";

import { planLeadIn } from "../leadIn";
import { decodeSampleBank, NOTE_PEAK } from "../sampleBank";
import { createSongRenderer } from "../songRenderer";
import { planLoop, type PlanOptions, type TrackPlan } from "../trackPlan";
import { decodeWav } from "../wav";

const pianoBank = decodeSampleBank("piano", readSampleBankFile("piano"));

function planSong(song: Song, options: Partial<PlanOptions> = {}): TrackPlan {
  return planLoop(song, {
    hasMetronome: false,
    speedPercent: 100,
    loopSectionId: null,
    ...options,
  });
}

function renderWav(plan: TrackPlan, renderer = createSongRenderer(pianoBank)): Uint8Array {
  return new Uint8Array(Buffer.concat([...renderer.renderTrack(plan)]));
}

it("writes a header that declares the length of the data", () => {
  const wav = Buffer.from(renderWav(planSong(createSong("C | F", { tempo: 97 }))));
  expect(wav.toString("ascii", 0, 4)).toBe("RIFF");
  expect(wav.readUInt32LE(4)).toBe(wav.length - 8);
  expect(wav.readUInt32LE(40)).toBe(wav.length - 44);
});

it("does not drift when a bar is not a whole number of frames", () => {
  const plan = planSong(createSong("C | F", { tempo: 97 }));
  const expectedFrameCount = Math.round((plan.bars.length * 4 * 60 * 24_000) / 97);
  expect(decodeWav(renderWav(plan))).toHaveLength(expectedFrameCount);
});

it.each(PLAYBACK_PATTERNS)("plays each chord's bass at its own time when %s", (playbackPattern) => {
  const wav = renderWav(planSong(createSong("C | Am | F G", { tempo: 120, playbackPattern })));
  const bassNotes = [0, 2, 4, 5].map((seconds) =>
    detectBassPitchClass(sliceWav(wav, seconds, 0.9)),
  );
  expect(bassNotes).toEqual([0, 9, 5, 7]);
});

it.each([
  ["C", 52, 51],
  ["Cm", 51, 52],
])("plays the third of %s", (symbol, third, otherThird) => {
  const frames = sliceWav(renderWav(planSong(createSong(symbol))), 0, 1);
  expect(measureAmplitude(frames, third)).toBeGreaterThan(
    10 * measureAmplitude(frames, otherThird),
  );
});

it("leaves a bar without chords silent", () => {
  const wav = renderWav(planSong(createSong("C | | G", { tempo: 120 })));
  expect(getPeak(sliceWav(wav, 2, 2))).toBe(0);
});

it("fades each chord out before the next one", () => {
  const wav = renderWav(planSong(createSong("C | G", { tempo: 240 })));
  expect(getPeak(sliceWav(wav, 0.9998, 0.0002))).toBeLessThan(100);
});

it("keeps sounding through the slowest bar", () => {
  const wav = renderWav(planSong(createSong("C", { tempo: 40 }), { speedPercent: 50 }));
  const peaks = Array.from({ length: 12 }, (_, seconds) => getPeak(sliceWav(wav, seconds, 1)));
  expect(Math.min(...peaks)).toBeGreaterThan(200);
});

it.each(PLAYBACK_PATTERNS)("cuts no note off without a fade when %s", (playbackPattern) => {
  const bank = { ...pianoBank, frames: new Int16Array(pianoBank.frames.length).fill(1000) };
  const plan = planSong(createSong("C", { tempo: 97, playbackPattern }));
  const frames = decodeWav(
    renderWav({ ...plan, bars: plan.bars.slice(0, 1) }, createSongRenderer(bank)),
  );
  // Only a strike raises a constant sample's sum, and only a 15 ms fade lowers it.
  const drops = Array.from(frames.subarray(1), (frame, index) => frames[index]! - frame);
  expect(drops.filter((drop) => drop > 20)).toEqual([]);
});

it("clicks during the count-in even when the metronome is off", () => {
  const wav = renderWav(planLeadIn(planSong(createSong("C", { tempo: 120 })), 0, true)!.plan);
  const isAudible = (seconds: number) => getPeak(sliceWav(wav, seconds, 0.2)) > 0;
  expect([0, 0.5, 1, 1.5].map(isAudible)).toEqual([true, true, true, true]);
  expect([0.25, 0.75, 1.25, 1.75].map(isAudible)).toEqual([false, false, false, false]);
});

it("renders the same bytes from a cache that other options have filled", () => {
  const song = createSong("C | Am | F G");
  const renderer = createSongRenderer(pianoBank);
  renderWav(planSong(song, { hasMetronome: true }), renderer);
  renderWav(planSong({ ...song, playbackPattern: "arpeggio" }), renderer);
  Array.from(renderer.warmCache(planSong(song, { speedPercent: 80 })));
  expect(Buffer.compare(renderWav(planSong(song), renderer), renderWav(planSong(song)))).toBe(0);
});

describe.each(TIME_SIGNATURES)("with every sample at its peak in %s", (timeSignature) => {
  const peakBank = {
    ...pianoBank,
    frames: new Int16Array(pianoBank.frames.length).fill(NOTE_PEAK),
  };

  it.each(PLAYBACK_PATTERNS)("%s does not overflow", (playbackPattern) => {
    const song = createSong("Cmaj7 | F7 G7", { timeSignature, playbackPattern, tempo: 233 });
    const plan = planSong(song, { hasMetronome: true });
    const wav = renderWav({ ...plan, bars: plan.bars.slice(0, 2) }, createSongRenderer(peakBank));
    // An overflow would wrap to a large negative value.
    expect(decodeWav(wav).some((frame) => frame < -NOTE_PEAK)).toBe(false);
  });
});
