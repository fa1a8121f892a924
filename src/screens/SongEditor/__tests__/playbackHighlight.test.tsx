import { renderEditor } from "@test/editor";
import { longPress, press } from "@test/interactions";
import { createSong } from "@test/songs/createSong";
import { act, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { THEMES } from "@/themes";

const BAR_SECONDS = 2;

function getChips() {
  return screen.getAllByLabelText(/ bar \d+: /);
}

/** The song list stays mounted beneath the editor. */
function getBarList() {
  return screen.UNSAFE_getAllByType(FlatList).at(-1);
}

async function startPlayback(song) {
  const { services } = await renderEditor(song);
  await press("Play");
  const track = await waitFor(() => services.audio.getPlayingTrack());
  act(() => track.reportProgress(0.1));
  return track;
}

test("playing from a bar highlights that bar", async () => {
  const { services } = await renderEditor(createSong("C | Am | F | G"));
  await longPress(/^Verse bar 3/);
  await press("Play from here");
  await waitFor(() => services.audio.getPlayingTrack());
  expect(getChips()[2]).toHaveStyle({ backgroundColor: THEMES.light.harmony.subdominant.solid });
});

test("a passing bar re-renders two chips and not the list", async () => {
  const track = await startPlayback(createSong("C | Am | F | G | C | Am | F | G"));
  // A component that does not render keeps its props object.
  const previousProps = getChips().map((chip) => chip.props);
  const previousListProps = getBarList().props;

  act(() => track.reportProgress(BAR_SECONDS + 0.1));

  const renderedIndexes = getChips().flatMap((chip, index) =>
    chip.props === previousProps[index] ? [] : [index],
  );
  expect(renderedIndexes).toEqual([0, 1]);
  expect(getBarList().props).toBe(previousListProps);
});

test("the list scrolls to a sounding bar that is out of view", async () => {
  const track = await startPlayback(createSong("C | Am | F | G | C | Am | F | G"));
  const scrollToIndex = jest.spyOn(getBarList().instance, "scrollToIndex");

  act(() => track.reportProgress(4 * BAR_SECONDS + 0.1));

  expect(scrollToIndex).toHaveBeenLastCalledWith(expect.objectContaining({ index: 2 }));
});
