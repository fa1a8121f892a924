import { randomUUID } from "node:crypto";

import { createFakeStorage, type FakeStorage } from "@test/fakes/storage";

import { COUNTS_PER_RESERVATION, EditCounter, isProvisional } from "../editCounter";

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
    vector: { [deviceId]: COUNTS_PER_RESERVATION + 1 },
  });
});

test("a reservation that cannot be saved is not used", async () => {
  const secureStorage = createFakeStorage();
  secureStorage.failsWrites = true;
  const counter = new EditCounter(secureStorage, randomUUID);
  await expect(counter.reserveCounts()).rejects.toThrow("failsWrites");
  expect(isProvisional(counter.createVersion(undefined))).toBe(true);
});

test("an exhausted reservation is renewed under the same device id", async () => {
  const counter = await launchCounter(createFakeStorage());
  const versions = Array.from({ length: COUNTS_PER_RESERVATION + 1 }, () =>
    counter.createVersion(undefined),
  );
  expect(versions.findIndex(isProvisional)).toBe(COUNTS_PER_RESERVATION);

  await counter.reserveCounts();

  expect(counter.createVersion(undefined).vector).toEqual({
    [versions[0].deviceId]: COUNTS_PER_RESERVATION + 1,
  });
});
