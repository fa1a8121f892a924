import { randomUUID } from "node:crypto";

import { createFakeStorage, type FakeStorage } from "@test/fakes/storage";

import { COUNTS_PER_LAUNCH, EditCounter } from "../editCounter";

async function launchCounter(secureStorage: FakeStorage) {
  const counter = new EditCounter(secureStorage, randomUUID);
  await counter.reserveCounts();
  return counter;
}

test("a version keeps the other devices' counts", async () => {
  const counter = await launchCounter(createFakeStorage());
  const { deviceId, vector } = counter.createVersion({ deviceId: "other", vector: { other: 7 } });
  expect(vector).toEqual({ other: 7, [deviceId]: 1 });
});

test("the next launch keeps the device id and continues above the reservation", async () => {
  const secureStorage = createFakeStorage();
  const { deviceId } = (await launchCounter(secureStorage)).createVersion(undefined);
  expect((await launchCounter(secureStorage)).createVersion(undefined)).toEqual({
    deviceId,
    vector: { [deviceId]: COUNTS_PER_LAUNCH + 1 },
  });
});

test("a reservation that cannot be saved is not used", async () => {
  const secureStorage = createFakeStorage();
  const { deviceId } = (await launchCounter(secureStorage)).createVersion(undefined);
  secureStorage.failsWrites = true;
  expect((await launchCounter(secureStorage)).createVersion(undefined).deviceId).not.toBe(deviceId);
});

test("an exhausted reservation continues under a new device id", async () => {
  const counter = await launchCounter(createFakeStorage());
  const deviceIds = Array.from(
    { length: COUNTS_PER_LAUNCH + 1 },
    () => counter.createVersion(undefined).deviceId,
  );
  expect(deviceIds.lastIndexOf(deviceIds[0]!)).toBe(COUNTS_PER_LAUNCH - 1);
});
