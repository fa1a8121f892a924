import { detectBassPitchClass, sliceWav } from "@test/audio/signal";
import { openSong, press } from "@test/interactions";
import { advanceTime } from "@test/renderApp";
import { toKey } from "@test/songs/createSong";
import { renderSignedInApp, SYNCED_SONG } from "@test/sync/renderSyncApp";
import { act } from "@testing-library/react-native";

import { changeKey } from "@/lib/song";
import type { SongsState } from "@/stores/songs";

const POSITION_SECONDS = 2.5;

async function changeRemotelyWhilePlaying(change: (remoteSongs: SongsState) => void) {
  const { services, otherDevice } = await renderSignedInApp();
  const { audio } = services;
  await openSong(SYNCED_SONG.title);
  await press("Play");
  await advanceTime(1000);
  act(() => audio.getPlayingTrack().reportProgress(POSITION_SECONDS));
  change(otherDevice.songs.getState());
  await advanceTime(2000);
  await advanceTime(1000);
  return audio;
}

function transposeToD({ editSong }: SongsState) {
  editSong(SYNCED_SONG.id, (song) => changeKey(song, toKey("D")));
}

it("plays the chords that another device changed", async () => {
  const audio = await changeRemotelyWhilePlaying(transposeToD);
  expect(detectBassPitchClass(sliceWav(audio.getPlayingTrack().getWavBytes(), 0, 1))).toBe(2);
});

it("keeps its position when another device changes the chords", async () => {
  const audio = await changeRemotelyWhilePlaying(transposeToD);
  expect(audio.getPlayingTrack().getPositionSeconds()).toBe(POSITION_SECONDS);
});

it("stops when another device deletes the song", async () => {
  const audio = await changeRemotelyWhilePlaying(({ deleteSong }) => deleteSong(SYNCED_SONG.id));
  expect(audio.tracks.map(({ status }) => status)).toEqual(["released"]);
});
