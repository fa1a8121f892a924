import { renderEditor } from "@test/editor";
import { createFakeVolume } from "@test/fakes/volume";
import { press } from "@test/interactions";
import { createSong } from "@test/songs/createSong";
import { act, screen } from "@testing-library/react-native";

const mockWakeLocks = new Set<string>();

jest.mock("expo-keep-awake", () => ({
  useKeepAwake(tag: string) {
    jest.requireActual("react").useEffect(() => {
      mockWakeLocks.add(tag);
      return () => mockWakeLocks.delete(tag);
    }, [tag]);
  },
}));

async function playSong(chart = "C | G", options: Parameters<typeof renderEditor>[1] = {}) {
  const app = await renderEditor(createSong(chart), options);
  await press("Play");
  return app;
}

it("tells the user to add a chord to an empty song", async () => {
  await playSong(" | ");
  expect(await screen.findByText(/^Nothing to play yet/)).toBeOnTheScreen();
});

it("tells the user that the volume is off", async () => {
  await playSong("C | G", { services: { volume: createFakeVolume({ isMuted: true }) } });
  expect(await screen.findByText(/^Your volume is off/)).toBeOnTheScreen();
});

it("tells the user when the player fails", async () => {
  const { services } = await playSong();
  act(() => services.audio.getPlayingTrack().reportEnd("failed"));
  expect(await screen.findByText(/^Couldn't play the sound/)).toBeOnTheScreen();
});

it("keeps the screen awake only while the song plays", async () => {
  await playSong();
  expect(mockWakeLocks).toContain("playback");
  await press("Stop");
  expect(mockWakeLocks).not.toContain("playback");
});
