import { detectBassPitchClass, getPeak, sliceWav } from "@test/audio/signal";
import { renderEditor } from "@test/editor";
import { choose, press, selectSegment } from "@test/interactions";
import { advanceTime } from "@test/renderApp";
import { createSong, toKey } from "@test/songs/createSong";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { InstrumentDiagram } from "@/components/InstrumentDiagram";
import { changeKey } from "@/lib/song";

const song = createSong({ Verse: "C | F G | ", Chorus: "Am | Em" }, { tempo: 120 });

/** An open sheet hides the editor from screen readers, and so from queries. */
const BEHIND_SHEET = { includeHiddenElements: true };

async function openEditor(options: Parameters<typeof renderEditor>[1] = {}) {
  const { services, stores } = await renderEditor(song, options);
  const { audio } = services;
  return {
    audio,
    stores,
    advancePlayback: (seconds: number) =>
      act(() => audio.getPlayingTrack().reportProgress(seconds)),
  };
}

async function setPracticeSwitch(name: string, isOn: boolean) {
  await press("Practice options");
  fireEvent(await screen.findByLabelText(name), "valueChange", isOn);
  await advanceTime(0);
}

it("shows the length of the song while stopped", async () => {
  await openEditor();
  expect(screen.getByLabelText("Whole song. 5 bars · 0:10")).toBeOnTheScreen();
});

it("names the sounding chord and its bar", async () => {
  const { advancePlayback } = await openEditor();
  await press("Play");
  advancePlayback(3.2);
  expect(screen.getByLabelText("G major, five. Verse · bar 2 of 3")).toBeOnTheScreen();
});

it("lights the sounding notes on the mini piano", async () => {
  await openEditor();
  await press("Play");
  expect(screen.getByRole("img", { name: "Piano: C, C, E, G" })).toBeOnTheScreen();
});

it("shows no chord and no notes in a silent bar", async () => {
  const { advancePlayback } = await openEditor();
  await press("Play");
  advancePlayback(4.5);
  expect(screen.getByLabelText("No chord. Verse · bar 3 of 3")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Piano" })).toBeOnTheScreen();
});

it("shows a guitarist the shape of the sounding chord", async () => {
  const { advancePlayback } = await openEditor({ settings: { instrument: "guitar" } });
  await press("Play");
  advancePlayback(6.5);
  expect(screen.getByRole("button", { name: /^A minor shape/ })).toBeOnTheScreen();
});

it("opens every shape of the song from the shape beside the piano", async () => {
  await openEditor();
  await press(/^C major shape/);
  expect(screen.getByRole("button", { name: /^E minor shape/ })).toBeOnTheScreen();
});

it.each(["Stop", "Back"])("releases the track on %s", async (buttonName) => {
  const { audio } = await openEditor();
  await press("Play");
  await press(buttonName);
  expect(audio.tracks.map(({ status }) => status)).toEqual(["released"]);
});

it("offers Play again after an interruption", async () => {
  const { audio } = await openEditor();
  await press("Play");
  act(() => audio.getPlayingTrack().reportEnd("interrupted"));
  expect(screen.getByRole("button", { name: "Play" })).toBeOnTheScreen();
});

it("plays an edit from the position that it had reached", async () => {
  const { audio, stores, advancePlayback } = await openEditor();
  await press("Play");
  advancePlayback(2.5);
  act(() => stores.songs.getState().editSong(song.id, (current) => changeKey(current, toKey("D"))));
  await advanceTime(0);
  const track = audio.getPlayingTrack();
  expect(track.getPositionSeconds()).toBe(2.5);
  expect(detectBassPitchClass(sliceWav(track.getWavBytes(), 0, 1))).toBe(2);
});

it("loops the sounding section from the loop button", async () => {
  const { advancePlayback } = await openEditor();
  await press("Play");
  advancePlayback(6.5);
  await press("Loop this section");
  advancePlayback(4.5);
  expect(screen.getByLabelText(/Chorus · bar 1 of 2$/)).toBeOnTheScreen();
});

it("re-renders only two chips and its own controls when a bar passes", async () => {
  const { advancePlayback } = await openEditor();
  await press("Play");
  // React gives an element a new props object only when its owner renders.
  const previousProps = new Set(screen.getAllByRole("button").map(({ props }) => props));
  advancePlayback(2.1);
  const renderedLabels = screen
    .getAllByRole("button")
    .filter(({ props }) => !previousProps.has(props))
    .map(({ props }) => props.accessibilityLabel);
  expect(renderedLabels).toEqual([
    "Verse bar 1: C major, one",
    "Verse bar 2: F major, four",
    "F major shape: 1, 3, 3, 2, 1, 1",
    "Practice options",
    "Loop this section",
    "Stop",
  ]);
});

it("reads the piano samples while idle, ahead of Play", async () => {
  const { audio } = await openEditor();
  const readSampleBank = jest.spyOn(audio, "readSampleBank");
  await advanceTime(1000);
  expect(readSampleBank).toHaveBeenCalledWith("piano");
});

describe("the practice sheet", () => {
  it("slows playback without editing the song", async () => {
    const { stores } = await openEditor();
    await press("Practice options");
    await choose("50%");
    expect(screen.getByText("Speed · 60 BPM")).toBeOnTheScreen();
    expect(stores.songs.getState().songs[song.id]).toEqual(song);
  });

  it("moves playback to the chosen section", async () => {
    await openEditor();
    await press("Play");
    await press("Practice options");
    await choose("Chorus");
    expect(screen.getByText("Chorus · bar 1 of 2", BEHIND_SHEET)).toBeOnTheScreen();
  });

  it("saves the pattern with the song", async () => {
    const { stores } = await openEditor();
    await press("Practice options");
    await selectSegment("Piano pattern", "Arpeggio");
    expect(stores.songs.getState().songs[song.id]?.playbackPattern).toBe("arpeggio");
  });

  it("switches the metronome off", async () => {
    const { audio } = await openEditor();
    await press("Play");
    await setPracticeSwitch("Metronome", false);
    expect(getPeak(sliceWav(audio.getPlayingTrack().getWavBytes(), 4, 2))).toBe(0);
  });

  it("switches the count-in on", async () => {
    const { stores, advancePlayback } = await openEditor();
    await setPracticeSwitch("Count-in", true);
    await act(async () => stores.playback.getState().playSong(song));
    advancePlayback(1.1);
    expect(screen.getByLabelText("3. Count-in", BEHIND_SHEET)).toBeOnTheScreen();
  });

  it("shows the scale on the user's instrument, with the chord's notes lit", async () => {
    await openEditor();
    await press("Play");
    await setPracticeSwitch("Show scale", true);
    expect(screen.getByLabelText(/^Guitar: C/, BEHIND_SHEET)).toBeOnTheScreen();
    const { highlightedPitchClasses } = screen.UNSAFE_getByType(InstrumentDiagram).props;
    expect(new Set(highlightedPitchClasses)).toEqual(new Set([0, 4, 7]));
  });

  it("shows the blues scale over a blues", async () => {
    await renderEditor(createSong("A7 | D7 | A7 | E7", { key: toKey("A") }));
    await setPracticeSwitch("Show scale", true);
    expect(screen.getByLabelText("Guitar: A, C, D, E flat, E, G", BEHIND_SHEET)).toBeOnTheScreen();
  });

  it("shows the scale that the user chooses", async () => {
    await openEditor();
    await setPracticeSwitch("Show scale", true);
    await selectSegment("Scale", "Pentatonic");
    expect(screen.getByLabelText("Guitar: C, D, E, G, A", BEHIND_SHEET)).toBeOnTheScreen();
  });
});
