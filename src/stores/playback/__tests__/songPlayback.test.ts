import { createPlaybackFixture, flushPromises } from "@test/audio/playbackFixture";
import { detectBassPitchClass, getPeak, sliceWav } from "@test/audio/signal";
import { createSong, toChord } from "@test/songs/createSong";
import { createVariedSong } from "@test/songs/variedSong";

import { removeSection, setChord, setTempo, setTitle, type BarPosition } from "@/lib/song";
import type { PracticeOptions } from "@/stores/playback/state";

const song = createSong({ Verse: "C | F G | ", Chorus: "Am | Em" }, { tempo: 120 });
const [verseId, chorusId] = song.sections.map(({ id }) => id) as [string, string];

async function playSong(options: Partial<PracticeOptions> = {}, from?: BarPosition) {
  const fixture = createPlaybackFixture();
  fixture.getState().setPracticeOptions(options);
  fixture.getState().playSong(song, from);
  await flushPromises();
  return { ...fixture, track: fixture.audio.getPlayingTrack() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("playSong", () => {
  it("is preparing until the track sounds", () => {
    const { getState } = createPlaybackFixture();
    getState().playSong(song);
    expect(getState()).toMatchObject({ status: "preparing", songId: song.id, position: null });
  });

  it("loops from the first chord", async () => {
    const { getState, track } = await playSong();
    expect(track.options?.isLooping).toBe(true);
    expect(getState()).toMatchObject({
      status: "playing",
      position: { sectionId: verseId, barIndex: 0, chordIndex: 0 },
    });
  });

  it("starts from any bar", async () => {
    const { track } = await playSong({}, { sectionId: chorusId, barIndex: 1 });
    expect(track.getPositionSeconds()).toBe(8);
  });

  it("moves a section loop to the section that it starts in", async () => {
    const from = { sectionId: chorusId, barIndex: 0 };
    const { getState } = await playSong({ loopSectionId: verseId }, from);
    expect(getState()).toMatchObject({ loopSectionId: chorusId, position: from });
  });

  it("refuses a song without chords", async () => {
    const { getState, audio } = createPlaybackFixture();
    getState().playSong(createSong(" | "));
    await flushPromises();
    expect(getState()).toMatchObject({ status: "stopped", notice: "noChords" });
    expect(audio.tracks).toEqual([]);
  });

  it("stays silent when it is stopped while preparing", async () => {
    const { getState, audio } = createPlaybackFixture();
    getState().playSong(song);
    getState().stop();
    await flushPromises();
    expect(audio.tracks.map(({ status }) => status)).toEqual(["released"]);
  });
});

it("previews a song without the practice options", async () => {
  const { getState, audio } = createPlaybackFixture();
  getState().setPracticeOptions({ hasCountIn: true, speedPercent: 50 });
  getState().previewSong(song);
  await flushPromises();
  expect(getPeak(sliceWav(audio.getPlayingTrack().getWavBytes(), 4, 2))).toBe(0);
});

describe("the position", () => {
  it("does not change within a chord", async () => {
    const { getState, track } = await playSong();
    const stateAtStart = getState();
    track.reportProgress(1);
    expect(getState()).toBe(stateAtStart);
  });

  it("changes on the beat, between two progress reports", async () => {
    const { getState, track } = await playSong();
    track.reportProgress(1.9375);
    jest.advanceTimersByTime(61);
    expect(getState().position?.barIndex).toBe(0);
    jest.advanceTimersByTime(2);
    expect(getState().position?.barIndex).toBe(1);
  });

  it("is not moved back by a late progress report", async () => {
    const { getState, track } = await playSong();
    track.reportProgress(1.9);
    jest.advanceTimersByTime(101);
    track.reportProgress(1.98);
    expect(getState().position?.barIndex).toBe(1);
  });

  it("comes with the chord's start time and duration", async () => {
    const { getState, track } = await playSong();
    track.reportProgress(3.25);
    expect(getState().chordTiming).toEqual({ startMs: 9_750, durationMs: 1_000 });
  });
});

describe("an edit while playing", () => {
  it("is heard from the same position", async () => {
    const { getState, audio, track } = await playSong();
    track.reportProgress(2.5);
    const position = { sectionId: verseId, barIndex: 0, chordIndex: 0 };
    getState().updateSong(setChord(song, position, toChord("D")));
    await flushPromises();
    const editedTrack = audio.getPlayingTrack();
    expect(detectBassPitchClass(sliceWav(editedTrack.getWavBytes(), 0, 1))).toBe(2);
    expect(editedTrack.getPositionSeconds()).toBe(2.5);
  });

  it("leaves the old track sounding until the new one is ready", async () => {
    const { getState, track } = await playSong();
    getState().updateSong(setTempo(song, 90));
    expect([track.status, getState().status]).toEqual(["playing", "playing"]);
  });

  it("is superseded by the next edit", async () => {
    const { getState, audio } = await playSong();
    getState().updateSong(setTempo(song, 90));
    getState().updateSong(setTempo(song, 91));
    await flushPromises();
    expect(audio.tracks.map(({ status }) => status)).toEqual(["released", "released", "playing"]);
  });

  it("renders nothing when it cannot be heard", async () => {
    const { getState, audio } = await playSong();
    getState().updateSong(setTitle(song, "Renamed"));
    expect(audio.tracks).toHaveLength(1);
  });

  it("stops playback when it removes the last chord", async () => {
    const { getState } = await playSong();
    getState().updateSong(createSong(" | "));
    expect(getState()).toMatchObject({ status: "stopped", notice: "noChords" });
  });

  it("loops the whole song when it removes the looped section", async () => {
    const { getState } = await playSong({ loopSectionId: chorusId });
    getState().updateSong(removeSection(song, chorusId));
    await flushPromises();
    expect(getState()).toMatchObject({ loopSectionId: null, position: { sectionId: verseId } });
  });
});

it("keeps the bar and pulse when the practice speed changes", async () => {
  const { getState, audio, track } = await playSong();
  track.reportProgress(3);
  getState().setPracticeOptions({ speedPercent: 50 });
  await flushPromises();
  expect(audio.getPlayingTrack().getPositionSeconds()).toBe(6);
});

describe("the count-in", () => {
  it("counts one bar before the start bar", async () => {
    const from = { sectionId: chorusId, barIndex: 1 };
    const { getState, track } = await playSong({ hasCountIn: true }, from);
    track.reportProgress(1.5);
    expect(getState()).toMatchObject({ countInNumber: 4, position: null });
    track.reportProgress(2);
    expect(getState()).toMatchObject({ countInNumber: null, position: from });
  });

  it("is not repeated by the loop that follows", async () => {
    const { getState, audio, track } = await playSong({ hasCountIn: true });
    track.reportEnd("finished");
    await flushPromises();
    expect(audio.getPlayingTrack().options?.isLooping).toBe(true);
    expect(getState().position).toMatchObject({ sectionId: verseId, barIndex: 0 });
  });

  it("is not repeated after an edit", async () => {
    const { getState, track } = await playSong({ hasCountIn: true });
    track.reportProgress(4.5);
    getState().updateSong(setTempo(song, 60));
    await flushPromises();
    expect(getState().position).toMatchObject({ sectionId: verseId, barIndex: 1 });
  });
});

it("continues a very long song in its loop at the bar after the lead-in", async () => {
  const longSong = createVariedSong(64, 40);
  const { getState, audio } = createPlaybackFixture();
  getState().playSong(longSong);
  await flushPromises();
  audio.getPlayingTrack().reportEnd("finished");
  await flushPromises();
  // The lead-in holds 50 bars of six seconds: three sections and two bars.
  expect(getState().position).toMatchObject({ sectionId: longSong.sections[3]?.id, barIndex: 2 });
});

describe("playback stops for good", () => {
  it("on an interruption", async () => {
    const { getState, track } = await playSong();
    track.reportEnd("interrupted");
    expect(getState()).toMatchObject({ status: "stopped", position: null, notice: null });
    expect(track.status).toBe("released");
  });

  it("on an interruption during an edit", async () => {
    const { getState, audio, track } = await playSong();
    getState().updateSong(setTempo(song, 90));
    track.reportEnd("interrupted");
    await flushPromises();
    expect(audio.tracks.map(({ status }) => status)).toEqual(["released", "released"]);
  });

  it("when the app enters the background", async () => {
    const { getState, appState, track } = await playSong();
    appState.setForeground(false);
    appState.setForeground(true);
    await flushPromises();
    expect([getState().status, track.status]).toEqual(["stopped", "released"]);
  });
});

it("resets the song's practice options when it is closed", async () => {
  const { getState } = await playSong({
    speedPercent: 50,
    loopSectionId: chorusId,
    scaleType: "blues",
  });
  getState().closeSong(song.id);
  expect(getState()).toMatchObject({
    status: "stopped",
    speedPercent: 100,
    loopSectionId: null,
    scaleType: null,
  });
});
