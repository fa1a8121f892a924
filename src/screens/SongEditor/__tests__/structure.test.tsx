import { readChips, renderEditor } from "@test/editor";
import { enterText, longPress, openTab, press } from "@test/interactions";
import { advanceTime, renderApp } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { act, screen } from "@testing-library/react-native";

const TWO_SECTIONS = createSong({ Verse: "C", Chorus: "G" });

function listSectionNames(song) {
  return song.sections.map(({ name }) => name);
}

describe("sections", () => {
  test("a suggested name adds a section in one tap", async () => {
    const { getSong } = await renderEditor(createSong("C"));
    await press("Add section");
    await press("Bridge");
    expect(listSectionNames(getSong())).toEqual(["Verse", "Bridge"]);
  });

  test("a section can be renamed", async () => {
    const { getSong } = await renderEditor(TWO_SECTIONS);
    await press("More for Chorus");
    await press("Rename");
    await enterText("Name", "Refrain");
    await press("Save");
    expect(listSectionNames(getSong())).toEqual(["Verse", "Refrain"]);
  });

  test.each([
    ["Duplicate", ["Verse", "Verse", "Chorus"]],
    ["Move down", ["Chorus", "Verse"]],
    ["Remove section", ["Chorus"]],
  ])("%s on the verse gives %j", async (action, expectedNames) => {
    const { getSong } = await renderEditor(TWO_SECTIONS);
    await press("More for Verse");
    await press(action);
    expect(listSectionNames(getSong())).toEqual(expectedNames);
  });

  test("removing the only section is refused with the reason", async () => {
    await renderEditor(createSong("C"));
    await press("More for Verse");
    await press("Remove section");
    expect(screen.getByText("A song needs at least one section.")).toBeOnTheScreen();
  });

  test("a 21st section is refused with the limit", async () => {
    const charts = Object.fromEntries(
      Array.from({ length: 20 }, (_, index) => [`Part ${index}`, "C"]),
    );
    await renderEditor(createSong(charts));
    await press("More for Part 0");
    await press("Duplicate");
    expect(screen.getByText("A song can have up to 20 sections.")).toBeOnTheScreen();
  });
});

describe("bars", () => {
  test.each([
    ["Insert a bar before", ["N.C.", "C I", "G V"]],
    ["Insert a bar after", ["C I", "N.C.", "G V"]],
    ["Clear bar", ["N.C.", "G V"]],
    ["Remove bar", ["G V"]],
  ])("%s on the first bar gives %j", async (action, expectedChips) => {
    await renderEditor(createSong("C | G"));
    await longPress(/^Verse bar 1/);
    await press(action);
    expect(readChips()).toEqual(expectedChips);
  });

  test("one chord of a split bar can be removed", async () => {
    await renderEditor(createSong("C G"));
    await longPress(/^Verse bar 1: G major/);
    await press("Remove G");
    expect(readChips()).toEqual(["C I"]);
  });

  test("a 17th bar is refused with the limit", async () => {
    await renderEditor(createSong("|".repeat(15)));
    await press("Add a bar to Verse");
    expect(screen.getByText(/^A section can have up to 16 bars/)).toBeOnTheScreen();
  });
});

describe("history and storage", () => {
  test("undo reverts an edit", async () => {
    await renderEditor(createSong("C"));
    await press("Add a bar to Verse");
    await press("Undo");
    expect(readChips()).toEqual(["C I"]);
  });

  test("redo applies it again", async () => {
    await renderEditor(createSong("C"));
    await press("Add a bar to Verse");
    await press("Undo");
    await press("Redo");
    expect(readChips()).toEqual(["C I", "N.C."]);
  });

  test("a failed save is shown until a retry succeeds", async () => {
    const { services } = await renderEditor(createSong("C"));
    services.storage.failsWrites = true;
    await press("Add a bar to Verse");
    expect(screen.getByText(/^Couldn't save your latest changes/)).toBeOnTheScreen();

    services.storage.failsWrites = false;
    await press("Retry");
    expect(screen.queryByText(/^Couldn't save your latest changes/)).toBeNull();
  });

  test("a song deleted while open is explained", async () => {
    const { stores } = await renderEditor(TWO_SECTIONS);
    act(() => stores.songs.getState().deleteSong(TWO_SECTIONS.id));
    await advanceTime(0);
    expect(screen.getByText("This song is gone")).toBeOnTheScreen();
  });

  test("a deleted song that was opened from the Circle leads back to the song list", async () => {
    const { stores } = await renderApp({
      songs: [TWO_SECTIONS],
      selection: { openSongId: TWO_SECTIONS.id },
    });
    await openTab("Circle");
    await press(/^Open Harbour Lights/);
    act(() => stores.songs.getState().deleteSong(TWO_SECTIONS.id));

    await press("Back to my songs");

    expect(screen.getByRole("tab", { name: "Songs" })).toBeSelected();
  });
});
