import { press } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { createInMemoryClient } from "@test/sync/inMemoryClient";
import { InMemoryServer } from "@test/sync/inMemoryServer";
import { renderSignedInApp, renderSyncApp } from "@test/sync/renderSyncApp";
import { screen } from "@testing-library/react-native";

test("the song list shows no status while sync is off", async () => {
  await renderSyncApp();
  expect(screen.queryByRole("button", { name: /Sync/ })).toBeNull();
});

test("an empty song list leads to sign-in", async () => {
  await renderApp({ services: { syncClient: createInMemoryClient(new InMemoryServer()) } });
  await press("Songs on another device? Sign in");
  expect(screen.getByRole("heading", { name: "Sync your songs" })).toBeOnTheScreen();
});

test("the status opens the account", async () => {
  await renderSignedInApp();
  await press("Synced");
  expect(screen.getByRole("heading", { name: "Sync" })).toBeOnTheScreen();
});

test("Back from the account leads to Settings", async () => {
  await renderSignedInApp();
  await press("Synced");
  await press("Back");
  expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
});
