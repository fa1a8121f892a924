import { press } from "@test/interactions";
import { renderSignedInApp, renderSyncApp } from "@test/sync/renderSyncApp";
import { screen } from "@testing-library/react-native";

test("the song list shows no status while sync is off", async () => {
  await renderSyncApp();
  expect(screen.queryByRole("button", { name: /Sync/ })).toBeNull();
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
