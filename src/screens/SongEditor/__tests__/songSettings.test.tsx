import { readChips, renderEditor } from "@test/editor";
import { choose, enterText, openTab, press, selectSegment } from "@test/interactions";
import { advanceTime } from "@test/renderApp";
import { createSong, toKey } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

describe("title", () => {
  test("is saved trimmed", async () => {
    const { getSong } = await renderEditor(createSong("C"));
    await press(/rename$/);
    await enterText("Title", "  Paper Boats ");
    await press("Save");
    expect(getSong()?.title).toBe("Paper Boats");
  });

  test("becomes an untitled song when cleared", async () => {
    const { getSong } = await renderEditor(createSong("C"));
    await press(/rename$/);
    await enterText("Title", " ");
    await press("Save");
    expect(getSong()?.title).toBe("Untitled song 1");
  });

  test("over 80 characters is explained and cannot be saved", async () => {
    await renderEditor(createSong("C"));
    await press(/rename$/);
    await enterText("Title", "a".repeat(81));
    expect(screen.getByText("Use 80 characters or fewer.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("counts an emoji as one character", async () => {
    const { getSong } = await renderEditor(createSong("C"));
    await press(/rename$/);
    await enterText("Title", "🎸".repeat(80));
    await press("Save");
    expect(getSong()?.title).toBe("🎸".repeat(80));
  });
});

describe("key and mode", () => {
  async function switchToMinor() {
    await renderEditor(createSong("C | Am | G7"));
    await press("Key C major");
    await selectSegment("Mode", "Minor");
  }

  test("converting to minor moves the diatonic chords", async () => {
    await switchToMinor();
    await press(/^Convert to minor/);
    expect(readChips()).toEqual(["Cm i", "A♭ VI", "G7 V7"]);
  });

  test("keeping the chords relabels them", async () => {
    await switchToMinor();
    await press(/^Keep the chords/);
    expect(readChips()).toEqual(["C I", "Am ♯vi", "G7 V7"]);
  });

  test("a key picked under a transposition is a written key", async () => {
    const { getSong } = await renderEditor(createSong("C", { transposition: "Bb" }));
    await press("Key D major, sounds C");
    await choose("G major");
    expect(getSong()?.keyRoot).toBe(toKey("F").root);
  });
});

describe("tempo", () => {
  test("a typed tempo is saved", async () => {
    const { getSong } = await renderEditor(createSong("C"));
    await press("BPM 120");
    await enterText("Beats per minute", "96");
    await advanceTime(1000);
    expect(getSong()?.tempo).toBe(96);
  });

  test.each(["39", "241", "fast"])("%s is refused with the range", async (text) => {
    const { getSong } = await renderEditor(createSong("C"));
    await press("BPM 120");
    await enterText("Beats per minute", text);
    await advanceTime(1000);
    expect(screen.getByText("Choose a tempo from 40 to 240.")).toBeOnTheScreen();
    expect(getSong()?.tempo).toBe(120);
  });

  test("a run of steps is one edit", async () => {
    const { getSong } = await renderEditor(createSong("C"));
    await press("BPM 120");
    await press("Faster");
    await press("Faster");
    await advanceTime(1000);
    expect(getSong()).toMatchObject({ tempo: 122, revision: 2 });
  });

  test("two taps 750 ms apart give 80 BPM", async () => {
    let now = 0;
    const { getSong } = await renderEditor(createSong("C"), {
      services: { clock: { now: () => now } },
    });
    await press("BPM 120");
    await press("Tap the beat");
    now += 750;
    await press("Tap the beat");
    await advanceTime(1000);
    expect(getSong()?.tempo).toBe(80);
  });
});

describe("time signature", () => {
  test("changes at once when every bar fits", async () => {
    const { getSong } = await renderEditor(createSong("C G"));
    await press("Time signature 4/4");
    await choose(/^7\/8/);
    expect(getSong()?.timeSignature).toBe("7/8");
  });

  test("stays until the user accepts losing a chord", async () => {
    const { getSong } = await renderEditor(createSong("C Am F G"));
    await press("Time signature 4/4");
    await choose(/^3\/4/);
    expect(getSong()?.timeSignature).toBe("4/4");
    await press("Change time signature");
    expect(readChips()).toEqual(["C I", "Am vi", "F IV"]);
  });
});

test("opening a song moves the Circle to its key", async () => {
  await renderEditor(createSong("G", { key: toKey("G") }));
  await press("Back");
  await openTab("Circle");
  expect(screen.getByRole("button", { name: "Key: G major, 1 sharp" })).toBeOnTheScreen();
});
