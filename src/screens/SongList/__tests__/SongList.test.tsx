import { createDemoSongs } from "@dev/demoSongs";
import { readChips } from "@test/editor";
import { enterText, press } from "@test/interactions";
import { advanceTime, renderApp, TEST_NOW } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { screen } from "@testing-library/react-native";

const songs = createDemoSongs(TEST_NOW);

function listTitles() {
  return screen
    .queryAllByRole("button", { name: /^More for / })
    .map((button) => button.props.accessibilityLabel.replace("More for ", ""));
}

async function createBlankSong() {
  await press("New song");
  await press(/^Blank song/);
}

test("songs are listed newest first", async () => {
  await renderApp({ songs: [...songs].reverse() });
  expect(listTitles()).toEqual([
    "Harbour Lights",
    "Late Bus Blues",
    "Paper Boats",
    "Lesson 4: ii–V–I",
  ]);
});

test("a card shows the key, the meter and the last edit", async () => {
  await renderApp({ songs });
  expect(screen.getByText("G major · 4/4 · 2 minutes ago")).toBeOnTheScreen();
});

test("search narrows the list", async () => {
  await renderApp({ songs });
  await enterText("Search songs", "bus");
  expect(listTitles()).toEqual(["Late Bus Blues"]);
});

test("a search without results offers the way back", async () => {
  await renderApp({ songs });
  await enterText("Search songs", "zebra");
  await press("Show all songs");
  expect(listTitles()).toHaveLength(4);
});

test("a blank song opens as eight empty bars", async () => {
  await renderApp();
  await createBlankSong();
  expect(readChips()).toEqual(Array(8).fill("N.C."));
});

test("a blank song takes the default transposition", async () => {
  await renderApp({ settings: { defaultTransposition: "Eb" } });
  await createBlankSong();
  expect(screen.getByText("A major, sounds C")).toBeOnTheScreen();
});

test("a blank song takes the first free number, and is listed on return", async () => {
  await renderApp({ songs: [createSong("C", { title: "Untitled song 1" })] });
  await createBlankSong();
  await press("Back");
  expect(listTitles()).toEqual(["Untitled song 2", "Untitled song 1"]);
});

test("a duplicate of an 80-character title stays within the limit", async () => {
  await renderApp({ songs: [createSong("C", { title: "a".repeat(80) })] });
  await press(/^More for/);
  await press("Duplicate");
  expect(listTitles()[0]).toBe(`${"a".repeat(75)} copy`);
});

test("a renamed song keeps its title after a relaunch", async () => {
  const { services } = await renderApp({ songs: [createSong("C")] });
  await press("More for Harbour Lights");
  await press("Rename");
  await enterText("Title", "Low Tide");
  await press("Save");
  screen.unmount();

  await renderApp({ services });
  expect(listTitles()).toEqual(["Low Tide"]);
});

test.each([
  ["Cancel", ["Harbour Lights"]],
  ["Delete song", []],
])("answering Delete with %s leaves %j", async (answer, expectedTitles) => {
  await renderApp({ songs: [createSong("C")] });
  await press("More for Harbour Lights");
  await press("Delete");
  await press(answer);
  expect(listTitles()).toEqual(expectedTitles);
});

test("a damaged record is reported and the other songs are listed", async () => {
  await renderApp({ songs, storageItems: { "song.damaged": "{" } });
  await advanceTime(100);
  expect(screen.getByText(/^1 song can't be opened/)).toBeOnTheScreen();
  expect(listTitles()).toHaveLength(4);
});

test("a conflict copy loses its badge when kept as its own song", async () => {
  await renderApp({ songs: [{ ...songs[0], conflictSourceSongId: songs[1].id }] });
  expect(screen.getByText("Conflict copy")).toBeOnTheScreen();
  await press("More for Harbour Lights");
  await press("Keep as its own song");
  expect(screen.queryByText("Conflict copy")).toBeNull();
});
