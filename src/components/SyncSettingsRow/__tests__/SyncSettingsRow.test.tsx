import { openTab } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { renderSignedInApp, setSettingsSyncSwitch } from "@test/sync/renderSyncApp";
import { screen } from "@testing-library/react-native";

test("without a server, it says that sync is unavailable", async () => {
  await renderApp();
  await openTab("Settings");
  expect(screen.getByText(/Sync isn't available/)).toBeOnTheScreen();
  expect(screen.queryByRole("switch", { name: "Sync" })).toBeNull();
});

test("the switch turns sync off", async () => {
  await renderSignedInApp();
  await setSettingsSyncSwitch(false);
  expect(screen.getByText("Sync off")).toBeOnTheScreen();
});

test("the switch turns sync on again without a new sign-in", async () => {
  await renderSignedInApp();
  await setSettingsSyncSwitch(false);
  await setSettingsSyncSwitch(true);
  expect(screen.getByText("Synced")).toBeOnTheScreen();
});
