import { createFakeStorage } from "@test/fakes/storage";
import { press } from "@test/interactions";
import { createTestServices, TEST_NOW } from "@test/renderApp";
import { createSong } from "@test/songs/createSong";
import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { DAY_MS } from "@/lib/entitlement";
import { DeviceTrialBilling } from "@/services/phone/deviceTrialBilling";

function createDevice() {
  const clock = { now: jest.fn(() => TEST_NOW) };
  return { clock, billing: new DeviceTrialBilling({ secureStorage: createFakeStorage(), clock }) };
}

async function openPaywall({ billing, clock }: ReturnType<typeof createDevice>) {
  jest.useFakeTimers();
  render(
    <App services={{ ...createTestServices({ songs: [createSong("C")] }), billing, clock }} />,
  );
  await press("New song");
}

it("offers the trial without a price", async () => {
  await openPaywall(createDevice());

  expect(screen.getByRole("radio", { name: "Free trial, 7 days of everything" })).toBeChecked();
  expect(screen.getByText(/nothing is billed/)).toBeOnTheScreen();
});

it("says plainly that the trial is over, and offers nothing to start", async () => {
  const device = createDevice();
  await device.billing.startTrial("device-trial");
  device.clock.now.mockReturnValue(TEST_NOW + 7 * DAY_MS);

  await openPaywall(device);

  expect(screen.getByText("Your free trial is over")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Start trial" })).toBeNull();
});
