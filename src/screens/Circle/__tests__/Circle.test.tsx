import {
  getChordButton,
  getWedge,
  listChordButtonTexts,
  pressElement,
  renderCircle,
  rotateCircle,
} from "@test/circleInteractions";
import { choose, press, selectSegment } from "@test/interactions";
import { advanceTime } from "@test/renderApp";
import { toKey } from "@test/songs/createSong";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

function expectKey(keyName: string) {
  expect(screen.getByRole("button", { name: new RegExp(`^Key: ${keyName},`) })).toBeOnTheScreen();
}

describe("taps", () => {
  it("selects a wedge's key and shows its seven chords", async () => {
    await renderCircle();

    await pressElement(getWedge("E minor"));

    expect(listChordButtonTexts()).toEqual([
      "Em i",
      "F♯° ii°",
      "G III",
      "Am iv",
      "Bm v",
      "C VI",
      "D VII",
    ]);
  });

  it("plays a wedge's chord and keeps the key under Play chords", async () => {
    const { services } = await renderCircle();
    await selectSegment("Tapping the circle", "Play chords");

    await pressElement(getWedge("E major"));

    expect(services.audio.clips).toHaveLength(1);
    expectKey("C major");
  });

  it("plays the diminished cell, which is no key, under Pick key", async () => {
    await renderCircle();

    await pressElement(getWedge("B diminished"));

    expect(screen.getByLabelText("Piano: B, D, F")).toBeOnTheScreen();
  });

  it("shows a button's chord on the mini piano", async () => {
    await renderCircle();

    await pressElement(getChordButton("A minor"));

    expect(screen.getByLabelText("Piano: A, C, E")).toBeOnTheScreen();
  });

  it("chooses a key from the centre", async () => {
    await renderCircle();

    await press(/^Key: C major/);
    await choose("C flat major");

    expect(await screen.findByText("7 flats", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe("rotation", () => {
  it("snaps to the nearest fifth", async () => {
    await renderCircle();

    await rotateCircle(-50);

    expectKey("D major");
  });

  it("keeps the key after less than half a step", async () => {
    await renderCircle();

    await rotateCircle(12);

    expectKey("C major");
  });

  it("transposes the selected chord with the key", async () => {
    await renderCircle();
    await pressElement(getChordButton("A minor"));

    await rotateCircle(90);

    expect(screen.getByLabelText("Piano: C, E flat, G")).toBeOnTheScreen();
  });

  it("follows one finger along the ring", async () => {
    await renderCircle();
    const radius = screen.getByLabelText("Circle of fifths").props.style.width / 2;
    const top = { x: radius, y: 0, translationX: 0, translationY: 0 };
    const left = { x: 0, y: radius, translationX: -radius, translationY: radius };

    act(() => fireGestureHandler(getByGestureTestId("circle-drag"), [top, top, top, left, left]));
    await advanceTime(0);

    expectKey("A major");
  });

  it.each([
    ["rotateUp", "E minor"],
    ["rotateDown", "D minor"],
  ])("has the screen reader action %s", async (actionName, expectedKey) => {
    await renderCircle({ selection: { key: toKey("Am") } });

    fireEvent(screen.getByRole("button", { name: /^Key: / }), "accessibilityAction", {
      nativeEvent: { actionName },
    });
    await advanceTime(0);

    expectKey(expectedKey);
  });
});

describe("options", () => {
  it.each([
    ["beginner", "Away"],
    ["advanced", "Subdominant"],
  ] as const)("names the colours at %s level", async (level, expectedName) => {
    await renderCircle({ settings: { level } });

    await press("Circle options");

    expect(screen.getByText(expectedName)).toBeOnTheScreen();
  });

  it.each([
    ["Chord size", "Sevenths", "C♯7 V7"],
    ["Key spelling", "G♭", "D♭ V"],
    ["Numbers", "Nashville", "C♯ 5"],
    ["Note names", "German", "H IV"],
  ])("in F♯ major, %s: %s shows %s", async (controlLabel, segmentLabel, expectedText) => {
    await renderCircle({ selection: { key: toKey("F#") } });

    await press("Circle options");
    await selectSegment(controlLabel, segmentLabel);

    expect(listChordButtonTexts()).toContain(expectedText);
  });
});

describe("under a B♭ transposition", () => {
  const state = { settings: { defaultTransposition: "Bb" } } as const;

  it("names the written key and shows a badge", async () => {
    await renderCircle(state);

    expect(screen.getByRole("button", { name: "Key: D major, sounds C" })).toBeOnTheScreen();
    expect(screen.getByText("For B♭")).toBeOnTheScreen();
  });

  it("sounds a written chord at concert pitch", async () => {
    await renderCircle(state);

    await pressElement(getChordButton("A major"));

    expect(screen.getByLabelText("Piano: G, B, D")).toBeOnTheScreen();
  });

  it("selects the concert key of a written wedge", async () => {
    const { stores } = await renderCircle(state);

    await pressElement(getWedge("F major"));

    expect(stores.selection.getState().key).toEqual(toKey("Eb"));
  });
});
