import { createPlaybackFixture, flushPromises } from "@test/audio/playbackFixture";
import { detectBassPitchClass, measureDetuneCents, sliceWav } from "@test/audio/signal";
import { createSong, toChord } from "@test/songs/createSong";

import { consumeInTimeSlices } from "../timeSlicing";

const song = createSong("C | G");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("plays a tapped chord over its slash bass", async () => {
  const { getState, audio } = createPlaybackFixture();
  getState().playChord(toChord("D/F#"));
  await flushPromises();
  expect(detectBassPitchClass(sliceWav(audio.clips[0]!, 0, 1))).toBe(6);
});

it("plays a tapped note at its pitch", async () => {
  const { getState, audio } = createPlaybackFixture();
  getState().playNote(69, "ukulele");
  await flushPromises();
  expect(Math.abs(measureDetuneCents(sliceWav(audio.clips[0]!, 0, 1), 69))).toBeLessThan(5);
});

describe("playSequence", () => {
  async function playScale() {
    const fixture = createPlaybackFixture();
    fixture.getState().playSequence([[60], [62], [64]], "violin");
    await flushPromises();
    return { ...fixture, track: fixture.audio.getPlayingTrack() };
  }

  it("reports the sounding step", async () => {
    const { getState, track } = await playScale();
    track.reportProgress(0.4);
    expect(getState().sequenceIndex).toBe(1);
  });

  it("stays on the last step while it rings", async () => {
    const { getState, track } = await playScale();
    track.reportProgress(1.5);
    expect(getState().sequenceIndex).toBe(2);
  });

  it("clears the step at the end", async () => {
    const { getState, track } = await playScale();
    track.reportEnd("finished");
    expect(getState().sequenceIndex).toBeNull();
  });

  it("is stopped by a song", async () => {
    const { getState, track } = await playScale();
    getState().playSong(song);
    expect([getState().sequenceIndex, track.status]).toEqual([null, "released"]);
  });
});

describe("the muted hint", () => {
  it("is not shown at an audible volume", async () => {
    const { getState } = createPlaybackFixture();
    getState().playSong(song);
    await flushPromises();
    expect(getState().notice).toBeNull();
  });

  it("is shown once, across restarts", async () => {
    const firstRun = createPlaybackFixture({ isMuted: true });
    firstRun.getState().playNote(60, "piano");
    await flushPromises();
    const secondRun = createPlaybackFixture({ isMuted: true, storage: firstRun.storage });
    await secondRun.getState().load();
    secondRun.getState().playSong(song);
    await flushPromises();
    expect([firstRun.getState().notice, secondRun.getState().notice]).toEqual(["muted", null]);
  });
});

describe("a failure", () => {
  it("to create the file stops playback with a notice", async () => {
    const { getState, audio } = createPlaybackFixture();
    jest.spyOn(audio, "createTrack").mockImplementation(() => {
      throw new Error("No space left on device");
    });
    getState().playSong(song);
    await flushPromises();
    expect(getState()).toMatchObject({ status: "stopped", notice: "failed" });
  });

  it("to play a clip gives a notice", async () => {
    const { getState, audio } = createPlaybackFixture();
    jest.spyOn(audio, "playClip").mockRejectedValue(new Error("Session activation failed"));
    getState().playChord(toChord("C"));
    await flushPromises();
    expect(getState().notice).toBe("failed");
  });

  it("to read the samples is retried by the next Play", async () => {
    const { getState, audio } = createPlaybackFixture();
    jest.spyOn(audio, "readSampleBank").mockRejectedValueOnce(new Error("Download failed"));
    getState().playSong(song);
    await flushPromises();
    getState().playSong(song);
    await flushPromises();
    expect(getState().status).toBe("playing");
  });
});

describe("the practice options", () => {
  it("are restored after a restart, except the speed", async () => {
    const { getState, storage } = createPlaybackFixture();
    getState().setPracticeOptions({ hasCountIn: true, hasMetronome: false, speedPercent: 70 });
    await flushPromises();
    const nextRun = createPlaybackFixture({ storage });
    await nextRun.getState().load();
    expect(nextRun.getState()).toMatchObject({
      hasCountIn: true,
      hasMetronome: false,
      speedPercent: 100,
    });
  });

  it("still apply when they cannot be saved", async () => {
    const { getState, storage } = createPlaybackFixture();
    storage.failsWrites = true;
    getState().setPracticeOptions({ hasCountIn: true });
    await flushPromises();
    expect(getState()).toMatchObject({ hasCountIn: true, notice: "saveFailed" });
  });
});

it("yields to the event loop when rendering outlasts a time slice", async () => {
  let nowMs = 0;
  const consumedItems: number[] = [];
  const consuming = consumeInTimeSlices([1, 2, 3], {
    clock: { now: () => nowMs },
    isCancelled: () => false,
    consume(item) {
      consumedItems.push(item);
      nowMs += 6;
    },
  });
  expect(consumedItems).toEqual([1, 2]);
  await Promise.all([consuming, jest.runAllTimersAsync()]);
  expect(consumedItems).toEqual([1, 2, 3]);
});
