import { getPeak } from "@test/audio/signal";
import { renderEditor } from "@test/editor";
import { press } from "@test/interactions";
import { createSong } from "@test/songs/createSong";

const BAR_FRAME_COUNT = 42_000;
const PULSE_FRAME_COUNT = 6_000;

it("plays a 7/8 bar at 120 BPM for 1.75 s, with accents on pulses 1, 3 and 5", async () => {
  // The second bar has no chord, so only the metronome sounds in it.
  const song = createSong("C | ", { timeSignature: "7/8", tempo: 120 });
  const { services } = await renderEditor(song);
  await press("Play");

  const wav = Buffer.from(services.audio.getPlayingTrack().getWavBytes());
  const sampleRate = wav.readUInt32LE(24);
  const frames = new Int16Array(new Uint8Array(wav.subarray(44)).buffer);
  const getBar = (barIndex: number) =>
    frames.subarray(barIndex * BAR_FRAME_COUNT, (barIndex + 1) * BAR_FRAME_COUNT);
  expect(BAR_FRAME_COUNT / sampleRate).toBe(1.75);
  // The song repeats exactly after two bars of that length.
  expect(getBar(2).join()).toBe(getBar(0).join());

  const pulsePeaks = [0, 1, 2, 3, 4, 5, 6].map((pulse) =>
    getPeak(getBar(1).subarray(pulse * PULSE_FRAME_COUNT, pulse * PULSE_FRAME_COUNT + 100)),
  );
  const quietestPeak = Math.min(...pulsePeaks);
  expect(quietestPeak).toBeGreaterThan(0);
  expect(
    [1, 2, 3, 4, 5, 6, 7].filter((pulse) => pulsePeaks[pulse - 1]! > 1.5 * quietestPeak),
  ).toEqual([1, 3, 5]);
});
