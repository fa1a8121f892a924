import { fireEvent, screen } from "@testing-library/react-native";

import type { Song } from "@/lib/song";

import { openTab } from "../interactions";
import { advanceTime, type RenderedApp, renderApp } from "../renderApp";
import { createSong } from "../songs/createSong";
import { createInMemoryClient, type InMemoryClient } from "./inMemoryClient";
import { InMemoryServer } from "./inMemoryServer";
import { launchDevice, TEST_EMAIL, type TestDevice } from "./testDevice";

export const SYNCED_SONG: Song = createSong("C | Am | F | G", {
  id: "7a1e5c1e-0000-4000-8000-000000000001",
});

type SyncApp = RenderedApp & { server: InMemoryServer; client: InMemoryClient };

/** Renders the app with one song, connected to an in-memory server and not signed in. */
export async function renderSyncApp(
  services: Partial<RenderedApp["services"]> = {},
): Promise<SyncApp> {
  const server = new InMemoryServer();
  const client = createInMemoryClient(server);
  const app = await renderApp({
    songs: [SYNCED_SONG],
    services: { syncClient: client, clock: { now: () => Date.now() }, ...services },
  });
  return { ...app, server, client };
}

/** Renders the app signed in and synced. `otherDevice` shares its account and has no screens. */
export async function renderSignedInApp(): Promise<SyncApp & { otherDevice: TestDevice }> {
  const app = await renderSyncApp();
  const otherDevice = await launchDevice(app.server);
  void app.stores.sync.getState().signIn(TEST_EMAIL, app.server.createSession(TEST_EMAIL));
  void otherDevice.signIn();
  await advanceTime(2000);
  return { ...app, otherDevice };
}

export async function setSettingsSyncSwitch(isOn: boolean): Promise<void> {
  await openTab("Settings");
  fireEvent(await screen.findByRole("switch", { name: "Sync" }), "valueChange", isOn);
  await advanceTime(0);
}
