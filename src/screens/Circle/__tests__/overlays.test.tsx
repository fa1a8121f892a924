import { getWedge, listChordButtonTexts, renderCircle } from "@test/circleInteractions";
import { choose } from "@test/interactions";
import { createSong, toKey } from "@test/songs/createSong";
import { screen, within } from "@testing-library/react-native";

const song = createSong("C | Am | C | E7 | Am");
const withOpenSong = { songs: [song], selection: { openSongId: song.id } };

function countArrows() {
  return screen.queryAllByTestId("circle-arrow", { includeHiddenElements: true }).length;
}

it.each([
  ["Borrowed", "C", "Cm i,D° ii°,E♭ ♭III,Fm iv,Gm v,A♭ ♭VI,B♭ ♭VII"],
  ["Dominants", "C", "G7 to C,A7 to Dm,B7 to Em,C7 to F,D7 to G,E7 to Am"],
  ["Related keys", "Db", "D♭ Home,G♭ 5th down,A♭ 5th up,B♭m Relative,C♯m Parallel"],
  ["Path", "C", "C I,Am vi,C I,E7 III7,Am vi"],
])("%s in %s changes the chord buttons", async (overlayName, keyName, expectedTexts) => {
  await renderCircle({ songs: [song], selection: { openSongId: song.id, key: toKey(keyName) } });

  await choose(overlayName);

  expect(listChordButtonTexts().join()).toBe(expectedTexts);
});

it("draws an arrow for each dominant", async () => {
  await renderCircle();

  await choose("Dominants");

  expect(countArrows()).toBe(6);
});

it("draws an arrow for each different move of the open song", async () => {
  await renderCircle(withOpenSong);

  await choose("Path");

  expect(countArrows()).toBe(4);
});

it("says how to get a path when no song is open", async () => {
  await renderCircle();

  await choose("Path");

  expect(screen.getByText("Add chords to a song and its path appears here.")).toBeOnTheScreen();
});

it("marks the open song's next chords on the circle", async () => {
  await renderCircle(withOpenSong);

  await choose("Next");

  expect(getWedge("C major")).toHaveAccessibleName("C major, one, suggested");
  expect(getWedge("A minor")).toHaveAccessibleName("A minor, six");
});

it("gives each suggestion a reason", async () => {
  await renderCircle(withOpenSong);

  await choose("Next");

  const suggestions = within(screen.getByLabelText("Chords")).getAllByRole("button");
  expect(suggestions).toHaveLength(5);
  expect(suggestions[0]).toHaveAccessibleName("C major, one, As before");
});

it.each([
  ["beginner", "Next"],
  ["intermediate", "Borrowed"],
  ["advanced", "Dominants"],
] as const)("offers a user at %s level %s after In key", async (level, expectedName) => {
  await renderCircle({ settings: { level } });

  const overlays = within(screen.getByLabelText("Show on the circle")).getAllByRole("radio");
  expect(overlays[1]).toHaveAccessibleName(expectedName);
});

it.each([
  ["beginner", "Chords from C minor. Try one for a change of mood."],
  ["advanced", "Modal mixture from the parallel key, C minor."],
] as const)("explains an overlay at %s level", async (level, expectedText) => {
  await renderCircle({ settings: { level } });

  await choose("Borrowed");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
