import { readChips, renderEditor } from "@test/editor";
import { choose, press } from "@test/interactions";
import { createSong, toKey } from "@test/songs/createSong";
import { screen, waitFor } from "@testing-library/react-native";

async function openFirstBar(song, options) {
  const editor = await renderEditor(song, options);
  await press(/^Verse bar 1/);
  return editor;
}

test("a chord of the key and Next fill two bars without closing the sheet", async () => {
  await openFirstBar(createSong("|"));
  await press("F major, four");
  await press("Next chord");
  await press("G major, five");
  expect(readChips()).toEqual(["F IV", "G V"]);
});

test("Previous crosses into the section before", async () => {
  await renderEditor(createSong({ Verse: "C | F", Chorus: "G" }));
  await press(/^Chorus bar 1/);
  await press("Previous chord");
  expect(screen.getByText("Verse · bar 2")).toBeOnTheScreen();
});

test("at the last bar the sheet adds a bar and moves into it", async () => {
  await openFirstBar(createSong("C"));
  await press("Add a bar");
  await press("G major, five");
  expect(readChips()).toEqual(["C I", "G V"]);
});

test("a choice sounds", async () => {
  const { services } = await openFirstBar(createSong("C"));
  await press("F major, four");
  await waitFor(() => expect(services.audio.clips).toHaveLength(1));
});

test("a root and a quality build a chord", async () => {
  await openFirstBar(createSong("C"));
  await choose("B flat");
  await choose("minor seven");
  expect(readChips()).toEqual(["B♭m7 ♭vii7"]);
});

test("a bass note makes a slash chord", async () => {
  await openFirstBar(createSong("E"));
  await press("Bass E");
  await choose("G sharp");
  expect(readChips()).toEqual(["E/G♯ III"]);
});

test("Split bar adds the next choice to the same bar", async () => {
  const { getSong } = await openFirstBar(createSong("C"));
  await press("Split bar");
  await press("G major, five");
  expect(getSong()?.sections[0].chordSlots).toMatchObject([
    { barIndex: 0, startPulse: 0, root: 0 },
    { barIndex: 0, startPulse: 2, root: 7 },
  ]);
});

test("a fourth chord in 3/4 is refused with the limit", async () => {
  await renderEditor(createSong("C F G", { timeSignature: "3/4" }));
  await press(/^Verse bar 1: C major/);
  await press("Split bar");
  expect(screen.getByText("A bar can hold up to 3 chords.")).toBeOnTheScreen();
});

test("a secondary dominant names its target", async () => {
  await openFirstBar(createSong("B7", { key: toKey("G") }));
  expect(screen.getByText("Verse · bar 1 · pulls towards Em")).toBeOnTheScreen();
});

test("under a transposition a written root is stored at concert pitch", async () => {
  const { getSong } = await openFirstBar(createSong("C", { transposition: "Bb" }));
  await choose("G");
  expect(getSong()?.sections[0].chordSlots[0].root).toBe(5);
});

test("a beginner reaches the other qualities through More", async () => {
  await openFirstBar(createSong("C"));
  await choose("More qualities");
  await choose("thirteen");
  expect(readChips()).toEqual(["C13 I13"]);
});

test("an advanced user sees every quality at once", async () => {
  await openFirstBar(createSong("C"), { settings: { level: "advanced" } });
  expect(await screen.findByRole("radio", { name: "thirteen" })).toBeOnTheScreen();
});

test("a song of seventh chords is offered the key's sevenths", async () => {
  await openFirstBar(createSong("Cmaj7 | Am7"));
  expect(await screen.findByRole("button", { name: "D minor seven, two" })).toBeOnTheScreen();
});
