import { renderApp } from "../renderApp";
// What a device stored under format version 1. It never changes: a new format adds a file.
import version1 from "./version1.json";

const SONG_ID = "6f1c2a9e-52d3-4b7a-9c40-1d8e5b3f7a21";

async function launchOnVersion1() {
  const entries = Object.entries(version1).map(([key, record]) => [key, JSON.stringify(record)]);
  return (await renderApp({ storageItems: Object.fromEntries(entries) })).stores;
}

test("a version 1 song opens whole", async () => {
  const { songs } = await launchOnVersion1();
  expect(songs.getState().songs[SONG_ID]).toEqual(version1[`song.${SONG_ID}`].song);
});

test.each(["settings", "selection", "tunings"])(
  "the version 1 %s record opens whole",
  async (name) => {
    const stores = await launchOnVersion1();
    const { formatVersion: _formatVersion, ...fields } = version1[name];
    expect(stores[name].getState()).toMatchObject(fields);
  },
);
