import { findLoudestNote, sliceWav } from "@test/audio/signal";
import { getMarkerFrame, renderScale } from "@test/instruments/scaleScreens";
import { choose, press, selectSegment } from "@test/interactions";
import { advanceTime } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";

import { getStepSeconds } from "@/lib/audio";

const LOW_E = "E, root, string 6, open";
const LOW_G = "G, flat 3, string 6, fret 3";
const SEMITONES_AROUND_G2 = [41, 42, 43, 44, 45];

function getLitMarkerLabels(): string[] {
  return screen
    .queryAllByRole("button", { busy: true })
    .map(({ props }) => props.accessibilityLabel);
}

describe("the diagram", () => {
  it("has the nut on the left for a right-handed player", async () => {
    await renderScale("E", "Minor pentatonic");
    expect(getMarkerFrame(LOW_E).left).toBeLessThan(getMarkerFrame(LOW_G).left);
  });

  it("reaches beyond fret 15", async () => {
    await renderScale("E", "Minor pentatonic");
    expect(screen.getByLabelText("A, 4, string 6, fret 17")).toBeOnTheScreen();
  });

  it.each([
    ["Intervals", "m3"],
    ["Degrees", "♭3"],
  ])("labels notes as %s", async (labelMode, expected) => {
    await renderScale("E", "Minor pentatonic");
    await selectSegment("Labels", labelMode);
    expect(screen.getByLabelText(LOW_G)).toHaveTextContent(expected);
  });

  it("has no frets on a bowed instrument", async () => {
    await renderScale("E", "Minor pentatonic");
    await press("Instrument Guitar");
    await choose("Violin");
    expect(screen.getByLabelText("A, 4, string 4, 2 half steps up")).toBeOnTheScreen();
    expect(screen.queryByTestId("fret", { includeHiddenElements: true })).toBeNull();
  });

  it("follows the tuning", async () => {
    await renderScale("E", "Minor pentatonic");
    await press("Tuning Standard");
    await choose(/^Drop D:/);
    expect(screen.getByLabelText("E, root, string 6, fret 2")).toBeOnTheScreen();
  });

  it("offers no tuning for the piano", async () => {
    await renderScale("E", "Major", { settings: { instrument: "piano" } });
    expect(screen.queryByLabelText(/^Tuning/)).toBeNull();
  });
});

describe("sound", () => {
  it("plays a tapped note at its pitch", async () => {
    const { services } = await renderScale("E", "Minor pentatonic");
    await press(LOW_G);
    expect(findLoudestNote(sliceWav(services.audio.clips[0]!, 0.1, 0.5), SEMITONES_AROUND_G2)).toBe(
      43,
    );
  });

  it("lights each note of the run", async () => {
    const { services } = await renderScale("E", "Minor pentatonic");
    await press("Play scale");
    expect(getLitMarkerLabels()).toEqual([LOW_E]);

    act(() => services.audio.getPlayingTrack().reportProgress(getStepSeconds([[43]])));
    await advanceTime(0);
    expect(getLitMarkerLabels()).toEqual([LOW_G]);
  });

  it("stops the run on Stop", async () => {
    await renderScale("E", "Minor pentatonic");
    await press("Play scale");
    await press("Stop");
    expect(getLitMarkerLabels()).toEqual([]);
  });

  it("stops the run on leaving the screen", async () => {
    const { services } = await renderScale("E", "Minor pentatonic");
    await press("Play scale");
    const track = services.audio.getPlayingTrack();
    await press("Back");
    expect(track.status).toBe("released");
  });

  it("stops the run when the root changes", async () => {
    const { services } = await renderScale("E", "Minor pentatonic");
    await press("Play scale");
    const track = services.audio.getPlayingTrack();
    await press("Root E");
    await choose("A");
    expect(track.status).toBe("released");
  });

  it("plays and selects a chord that fits the scale", async () => {
    const { services } = await renderScale("E", "Minor pentatonic");
    await press("G major", "checkbox");
    expect(services.audio.clips).toHaveLength(1);
    expect(screen.getByRole("checkbox", { name: "G major" })).toBeChecked();
  });

  it.each([
    [LOW_G, "button"],
    ["Play scale", "button"],
    ["G major", "checkbox"],
  ])("in limited mode shows a prompt in place of playing %p", async (name, role) => {
    const { services } = await renderScale("E", "Minor pentatonic", {
      billing: { subscription: "none" },
    });
    await press(name, role);
    expect([...services.audio.clips, ...services.audio.tracks]).toEqual([]);
    expect(screen.getByLabelText("Close")).toBeOnTheScreen();
  });
});
