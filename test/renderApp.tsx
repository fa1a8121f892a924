import { randomUUID } from "node:crypto";

import { createFakeBilling, type FakeBilling } from "@dev/fakeBilling";
import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { useStores } from "@/hooks/useStores";
import type { Services } from "@/services";
import type { Stores } from "@/stores";

import { createFakeAppState, type FakeAppState } from "./fakes/appState";
import { createFakeAudio, type FakeAudio } from "./fakes/audio";
import { createFakeClipboard } from "./fakes/clipboard";
import { createFakeFiles, type FakeFiles } from "./fakes/files";
import { createFakeOrientation } from "./fakes/orientation";
import { createFakeStorage, type FakeStorage } from "./fakes/storage";
import { createFakeVolume } from "./fakes/volume";
import { type InitialState, toStorageItems } from "./initialState";

type TestServices = Services & {
  appState: FakeAppState;
  audio: FakeAudio;
  billing: FakeBilling;
  files: FakeFiles;
  secureStorage: FakeStorage;
  storage: FakeStorage;
};

type RenderAppOptions = InitialState & {
  /** Replaces fakes. Pass an earlier render's `services` to relaunch the app on the same device. */
  services?: Partial<TestServices>;
};

export type RenderedApp = { services: TestServices; stores: Stores };

/** The clock's value in tests, unless a test hands in its own. */
export const TEST_NOW = Date.UTC(2026, 0, 15, 12);

export function createTestServices({ services, ...state }: RenderAppOptions = {}): TestServices {
  const storage = services?.storage ?? createFakeStorage(toStorageItems(state));
  const clock = services?.clock ?? { now: () => TEST_NOW };
  return {
    appState: createFakeAppState(),
    audio: createFakeAudio(),
    billing: services?.billing ?? createFakeBilling({ storage, clock }),
    clipboard: createFakeClipboard(),
    clock,
    createId: randomUUID,
    files: createFakeFiles(),
    orientation: createFakeOrientation(),
    secureStorage: createFakeStorage(),
    serverUrl: null,
    storage,
    syncClient: null,
    volume: createFakeVolume(),
    ...services,
  };
}

/** Runs the timers and promises that fall due in the next `durationMs`, on Jest's fake clock. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real app on fake services and fake timers, and waits for its first screen. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers();
  const services = createTestServices(options);
  const onStores = jest.fn<void, [Stores]>();

  function StoresProbe(): null {
    onStores(useStores());
    return null;
  }

  render(
    <App services={services}>
      <StoresProbe />
    </App>,
  );
  await screen.findAllByRole("heading");
  await advanceTime(0);
  const [stores] = onStores.mock.lastCall ?? [];
  if (!stores) throw new Error("The app did not reach its navigator");
  return { services, stores };
}
