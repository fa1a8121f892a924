import { runSimulation } from "./runSimulation";

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 200);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.each(SEEDS)("seed %i: three devices end equal and lose no edit", async (seed) => {
  const { serverSongs, songsByDevice, lostEdits } = await runSimulation(seed, {
    deviceCount: 3,
    canSecureWritesFail: true,
  });

  expect(songsByDevice).toEqual([serverSongs, serverSongs, serverSongs]);
  expect(lostEdits).toEqual([]);
});

// A launch that cannot write secure storage takes a new device id, and so is a second device.
test.each(SEEDS)("seed %i: one device alone makes no conflict copy", async (seed) => {
  const { serverSongs } = await runSimulation(seed, { deviceCount: 1, canSecureWritesFail: false });

  expect(serverSongs.filter((song) => song.conflictSourceSongId !== null)).toEqual([]);
});
