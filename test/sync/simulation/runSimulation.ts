import { createSong } from "@test/songs/createSong";

import { type Song, toTombstone } from "@/lib/song";

import { Device } from "./device";
import { EditLog } from "./editLog";
import { DAY_MS, World } from "./world";

const STEP_COUNT = 600;
const SETTLE_PASS_COUNT = 6;
const EMAIL = "writer@example.com";
const OTHER_EMAIL = "band@example.com";

type SimulationResult = {
  serverSongs: Song[];
  /** Read from storage after a last restart. */
  songsByDevice: Song[][];
  lostEdits: string[];
};

type Action = { weight: number; run(device: Device): void };

function createUserActions(world: World, editLog: EditLog): Action[] {
  function saveEdit(device: Device, song: Song): void {
    device.getRepository()?.saveEdit(editLog.labelEdit(song));
  }

  function editRandomSong(device: Device, edit: (song: Song) => Song): void {
    const song = world.random.pickItem(device.listSongs());
    if (song) saveEdit(device, edit(song));
  }

  function createNewSong(device: Device): void {
    if (device.listSongs().length < 4) saveEdit(device, createSong("C", { id: world.createId() }));
  }

  function signIn(device: Device): void {
    const email = world.random.nextBoolean(0.3) ? OTHER_EMAIL : EMAIL;
    device.session = world.server.createSession(email);
  }

  return [
    { weight: 6, run: createNewSong },
    { weight: 16, run: (device) => editRandomSong(device, (song) => song) },
    { weight: 4, run: (device) => editRandomSong(device, toTombstone) },
    { weight: 50, run: (device) => device.startRound() },
    { weight: 2, run: signIn },
  ];
}

function createFaultActions(world: World): Action[] {
  const { server, random } = world;
  let backup = server.createBackup();

  function skip31Days(): void {
    world.time += 31 * DAY_MS;
    server.purgeTombstones();
  }

  return [
    { weight: 5, run: (device) => (device.isOnline = random.nextBoolean(0.7)) },
    { weight: 4, run: (device) => device.restartApp() },
    { weight: 4, run: () => random.pickItem(world.duplicateRequests)?.() },
    { weight: 2, run: () => (backup = server.createBackup()) },
    { weight: 1, run: () => server.restoreBackup(backup) },
    { weight: 2, run: skip31Days },
  ];
}

/** Ends the faults, then syncs every device with one account. */
async function settleDevices(world: World, devices: readonly Device[]): Promise<void> {
  world.hasFaults = false;
  await world.eventLoop.runUntilIdle();
  for (const device of devices) {
    device.isOnline = true;
    device.session = world.server.createSession(EMAIL);
  }
  for (let passIndex = 0; passIndex < SETTLE_PASS_COUNT; passIndex += 1) {
    for (const device of devices) device.startRound();
    await world.eventLoop.runUntilIdle();
  }
  for (const device of devices) device.restartApp();
  await world.eventLoop.runUntilIdle();
}

function sortSongs(songs: Song[]): Song[] {
  return songs.sort((first, second) => first.id.localeCompare(second.id));
}

/** Runs random edits and faults. The same `seed` gives the same run. */
export async function runSimulation(seed: number, deviceCount: number): Promise<SimulationResult> {
  const world = new World(seed);
  const editLog = new EditLog();
  const { token } = world.server.createSession(EMAIL);
  world.server.createSession(OTHER_EMAIL);
  const devices = Array.from(
    { length: deviceCount },
    (_, index) =>
      new Device(world, {
        email: EMAIL,
        clockOffsetMs: (index - 1) * DAY_MS,
        onStored: (value) => editLog.recordStoredValue(value),
      }),
  );
  const weightedActions = [
    ...createUserActions(world, editLog),
    ...createFaultActions(world),
  ].flatMap((action) => Array<Action>(action.weight).fill(action));

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    world.time += 1000;
    const device = world.random.pickItem(devices);
    if (device && world.random.nextBoolean(0.3))
      world.random.pickItem(weightedActions)?.run(device);
    await world.eventLoop.runRandomTask();
  }
  await settleDevices(world, devices);

  const serverSongs = sortSongs(world.server.listSongs(token));
  return {
    serverSongs,
    songsByDevice: devices.map((device) => sortSongs(device.listSongs())),
    lostEdits: editLog.listLostEdits(serverSongs),
  };
}
