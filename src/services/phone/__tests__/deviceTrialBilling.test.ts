import { createFakeStorage } from "@test/fakes/storage";

import { DAY_MS } from "@/lib/entitlement";
import { BillingRefusedError } from "@/services/billing";

import { DeviceTrialBilling } from "../deviceTrialBilling";

const STARTED_AT = Date.UTC(2027, 0, 1);
const EXPIRES_AT = STARTED_AT + 7 * DAY_MS;

function createDevice() {
  const secureStorage = createFakeStorage();
  const clock = { now: jest.fn(() => STARTED_AT) };
  return { secureStorage, clock, billing: new DeviceTrialBilling({ secureStorage, clock }) };
}

async function createDeviceInTrial() {
  const device = createDevice();
  await device.billing.startTrial("device-trial");
  return device;
}

it("has one plan: 7 days, with no price", async () => {
  expect(await createDevice().billing.getPlans()).toEqual([
    { id: "device-trial", trialDays: 7, price: null },
  ]);
});

it("is inactive before the trial starts", async () => {
  expect(await createDevice().billing.getEntitlement()).toMatchObject({ active: false });
});

it.each([
  ["1 ms before the start", STARTED_AT - 1, false],
  ["the start", STARTED_AT, true],
  ["1 ms before the end", EXPIRES_AT - 1, true],
  ["the end", EXPIRES_AT, false],
])("reports the trial at %s", async (_name, now, expectedActive) => {
  const { billing, clock } = await createDeviceInTrial();
  clock.now.mockReturnValue(now);

  expect(await billing.getEntitlement()).toMatchObject({
    active: expectedActive,
    expiresAt: EXPIRES_AT,
  });
});

it("restores the trial from secure storage", async () => {
  const { secureStorage, clock } = await createDeviceInTrial();

  expect(await new DeviceTrialBilling({ secureStorage, clock }).restore()).toMatchObject({
    active: true,
    inTrial: true,
  });
});

it("refuses a second trial", async () => {
  const { billing, clock } = await createDeviceInTrial();
  clock.now.mockReturnValue(EXPIRES_AT);

  await expect(billing.startTrial("device-trial")).rejects.toThrow(BillingRefusedError);
});

it("grants nothing when the trial cannot be recorded", async () => {
  const { billing, secureStorage } = createDevice();
  secureStorage.failsWrites = true;

  await expect(billing.startTrial("device-trial")).rejects.toThrow("failsWrites");
});

it("leaves a record of a newer format untouched", async () => {
  const { billing, secureStorage } = createDevice();
  secureStorage.items.set("deviceTrial", '{"formatVersion":2}');

  await expect(billing.startTrial("device-trial")).rejects.toThrow("formatVersion");
  expect(secureStorage.items.get("deviceTrial")).toBe('{"formatVersion":2}');
});

it("has nothing to manage", async () => {
  expect(await createDevice().billing.manage()).toBe("nothingBilled");
});
