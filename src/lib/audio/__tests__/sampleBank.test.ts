import { getPeak, measureAmplitude, measureDetuneCents } from "@test/audio/signal";
import { readSampleBankFile } from "@test/fakes/audio";

import { getPlayableRange, INSTRUMENTS, type Instrument } from "@/lib/instruments";

import { decodeSampleBank, getNoteFrames, NOTE_PEAK } from "../sampleBank";
import { toFrameCount } from "../wav";

const MAX_ERROR_CENTS = 5;

function listNotes(instrument: Instrument) {
  const range = getPlayableRange(instrument);
  const min = instrument === "piano" ? 36 : range.min;
  return Array.from({ length: range.max - min + 1 }, (_, index) => min + index);
}

describe.each(INSTRUMENTS)("the %s samples", (instrument) => {
  const bank = decodeSampleBank(instrument, readSampleBankFile(instrument));
  const getFrames = (note: number) => getNoteFrames(bank, note, toFrameCount(1.2));

  it("sound on every playable note", () => {
    const quietNotes = listNotes(instrument).filter(
      (note) => getPeak(getFrames(note)) < NOTE_PEAK / 3,
    );
    expect(quietNotes).toEqual([]);
  });

  it(`are within ${MAX_ERROR_CENTS} cents of every playable note`, () => {
    const errors = listNotes(instrument).map((note) => ({
      note,
      cents: measureDetuneCents(getFrames(note), note),
    }));
    expect(errors.filter(({ cents }) => Math.abs(cents) > MAX_ERROR_CENTS)).toEqual([]);
  });

  it("are in the right octave", () => {
    const misplacedNotes = listNotes(instrument).filter((note) => {
      const amplitude = measureAmplitude(getFrames(note), note);
      return amplitude < 5 || amplitude < 3 * measureAmplitude(getFrames(note), note - 12);
    });
    expect(misplacedNotes).toEqual([]);
  });

  it("leave headroom for five voices", () => {
    expect(getPeak(bank.frames)).toBeLessThanOrEqual(NOTE_PEAK);
  });
});

it("rejects a bank whose length does not match its layout", () => {
  expect(() => decodeSampleBank("piano", readSampleBankFile("bass"))).toThrow(
    /piano sample bank has \d+ frames, expected \d+/,
  );
});
