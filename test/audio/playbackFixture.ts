import { createFakeAppState } from "@test/fakes/appState";
import { createFakeAudio } from "@test/fakes/audio";
import { createFakeStorage } from "@test/fakes/storage";
import { createFakeVolume } from "@test/fakes/volume";
import type { StoreApi } from "zustand/vanilla";

import { createPlaybackStore, type PlaybackState } from "@/stores/playback";

type FixtureServices = {
  audio: ReturnType<typeof createFakeAudio>;
  storage: ReturnType<typeof createFakeStorage>;
  appState: ReturnType<typeof createFakeAppState>;
};

/** Runs every pending promise continuation. Requires Jest's fake timers. */
export async function flushPromises(): Promise<void> {
  await jest.advanceTimersByTimeAsync(0);
}

/** A playback store on fake services. Its clock stands still, so rendering never yields. */
export function createPlaybackFixture({
  isMuted = false,
  storage = createFakeStorage(),
} = {}): FixtureServices & Pick<StoreApi<PlaybackState>, "getState"> {
  const services = { audio: createFakeAudio(), storage, appState: createFakeAppState() };
  const volume = createFakeVolume({ isMuted });
  const { getState } = createPlaybackStore({ ...services, volume, clock: { now: () => 10_000 } });
  return { ...services, getState };
}
