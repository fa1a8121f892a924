import { detectBassPitchClass, findLoudestNote, sliceWav } from "@test/audio/signal";
import type { InitialState } from "@test/initialState";
import { choose, openTab, press, selectSegment } from "@test/interactions";
import { advanceTime, type RenderedApp, renderApp } from "@test/renderApp";
import { createSong, toKey } from "@test/songs/createSong";
import { act, screen } from "@testing-library/react-native";

import { getStepSeconds } from "@/lib/audio";
import { LEVELS } from "@/stores/settings";

const CARD_TITLES = [
  "Intervals",
  "Building chords",
  "Chords in a key",
  "Chord numbers",
  "The circle of fifths",
];
const CHORD_STEP_SECONDS = getStepSeconds([[48, 52]]);
const NOTE_STEP_SECONDS = getStepSeconds([[48]]);

async function openCard(title: string, state?: InitialState) {
  const app = await renderApp(state);
  await openTab("Theory");
  await press(new RegExp(`^${title}`));
  return app;
}

function inKey(keyName: string): InitialState {
  return { selection: { key: toKey(keyName) } };
}

function getLastClipBass({ services }: RenderedApp) {
  return detectBassPitchClass(sliceWav(services.audio.clips.at(-1)!, 0, 0.5));
}

function listTrackBasses({ services }: RenderedApp) {
  const wavBytes = services.audio.getPlayingTrack().getWavBytes();
  return [0, 1, 2, 3].map((index) =>
    detectBassPitchClass(sliceWav(wavBytes, index * CHORD_STEP_SECONDS, CHORD_STEP_SECONDS)),
  );
}

describe("Intervals", () => {
  it("plays the tapped note after the tonic", async () => {
    const { services } = await openCard("Intervals", inKey("G"));

    await choose("D, perfect 5th");

    const frames = sliceWav(
      services.audio.getPlayingTrack().getWavBytes(),
      NOTE_STEP_SECONDS + 0.1,
      0.4,
    );
    expect(findLoudestNote(frames, [59, 60, 61, 62, 63])).toBe(62);
  });

  it("measures the tapped note", async () => {
    await openCard("Intervals", inKey("G"));

    await choose("C sharp, augmented 4th");

    expect(screen.getByText("6 semitones")).toBeOnTheScreen();
  });

  it("uses German note names", async () => {
    await openCard("Intervals", { ...inKey("G"), settings: { noteNames: "german" } });

    expect(screen.getByText("G to H")).toBeOnTheScreen();
  });
});

describe("Building chords", () => {
  it("names and plays the chord on the tapped note", async () => {
    const app = await openCard("Building chords", inKey("G"));

    await press("Build the chord on F sharp");

    expect(screen.getByText("F♯ diminished")).toBeOnTheScreen();
    expect(getLastClipBass(app)).toBe(6);
  });

  it("adds a third for a seventh chord", async () => {
    await openCard("Building chords", inKey("G"));

    await selectSegment("Chord size", "Seventh");

    expect(screen.getByLabelText("Piano: G, B, D, F sharp")).toBeOnTheScreen();
  });

  it("follows a key chosen on the card", async () => {
    await openCard("Building chords");

    await press("Key C major");
    await choose("E flat major");
    await press("Close");
    await advanceTime(1000);

    expect(
      screen.getByText(/From E♭ you get E♭, G and B♭/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("sounds in limited mode", async () => {
    const { services } = await openCard("Building chords", { billing: { subscription: "none" } });

    await press("Play the chord");

    expect(services.audio.clips).toHaveLength(1);
  });
});

describe("Chords in a key", () => {
  it("plays the phrase through the chosen chords", async () => {
    const app = await openCard("Chords in a key");

    await choose("D minor, two");
    await press("Play the phrase");

    expect(listTrackBasses(app)).toEqual([0, 2, 7, 0]);
  });

  it("shows the chord that is sounding", async () => {
    const { services } = await openCard("Chords in a key");
    await press("Play the phrase");

    act(() => services.audio.getPlayingTrack().reportProgress(2.5 * CHORD_STEP_SECONDS));

    expect(screen.getByText("Pulls strongly back home")).toBeOnTheScreen();
  });

  it("stops when the user leaves", async () => {
    const { services } = await openCard("Chords in a key");
    await press("Play the phrase");
    const track = services.audio.getPlayingTrack();

    await openTab("Songs");

    expect(track.status).toBe("released");
  });
});

describe("Chord numbers", () => {
  it("shows both systems for a minor key", async () => {
    await openCard("Chord numbers", inKey("Am"));

    expect(screen.getByText("♭6")).toBeOnTheScreen();
    expect(screen.getAllByText("VI")).not.toHaveLength(0);
  });

  it("plays the same numbers in the second key", async () => {
    const app = await openCard("Chord numbers");

    await press("B minor, six");
    await press("Play the progression");

    expect(listTrackBasses(app)).toEqual([2, 9, 11, 7]);
  });
});

describe("The circle of fifths", () => {
  it("selects and plays a tapped key", async () => {
    const app = await openCard("The circle of fifths");

    await press("A major");

    expect(screen.getByRole("button", { name: "Key A major" })).toBeOnTheScreen();
    expect(getLastClipBass(app)).toBe(9);
  });

  it("names the note that changes a fifth down", async () => {
    await openCard("The circle of fifths");

    await selectSegment("Neighbour", "A fifth down");

    expect(screen.getByLabelText("F major: C, D, E, F, G, A, B flat")).toBeOnTheScreen();
    expect(screen.getByText(/with B lowered/)).toBeOnTheScreen();
  });
});

describe("under a transposition", () => {
  it("shows written names with a badge, and sounds concert pitch", async () => {
    const app = await openCard("Building chords", { settings: { defaultTransposition: "Bb" } });

    await press("Build the chord on D");

    expect(screen.getByText("B♭ instrument · D major, sounds C")).toBeOnTheScreen();
    expect(getLastClipBass(app)).toBe(0);
  });

  it("prefers the open song's to the default", async () => {
    const song = createSong("C", { transposition: "Eb" });

    await openCard("Intervals", {
      songs: [song],
      selection: { openSongId: song.id },
      settings: { defaultTransposition: "Bb" },
    });

    expect(screen.getByText("A to C♯")).toBeOnTheScreen();
  });
});

describe("the text", () => {
  it.each(CARD_TITLES)("of %s has every value filled in at each level", async (title) => {
    const { stores } = await openCard(title, inKey("D#m"));

    for (const level of LEVELS) {
      act(() => stores.settings.getState().updateSettings({ level }));
      expect(screen.queryByText(/\{\{|undefined|\.(intro|detail)\./)).toBeNull();
    }
  });

  it("starts at the user's level", async () => {
    await openCard("Chords in a key", { ...inKey("Am"), settings: { level: "advanced" } });

    expect(screen.getByText(/the leading note, G♯.*Follow E with F/s)).toBeOnTheScreen();
  });

  it("lets a beginner read the advanced depth", async () => {
    await openCard("Chord numbers", inKey("Em"));

    await selectSegment("Depth of the text", "In depth");

    expect(screen.getByText(/In E minor, C is VI or ♭6/)).toBeOnTheScreen();
  });
});
