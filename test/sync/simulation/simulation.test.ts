import { runSimulation } from "./runSimulation";

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 200);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

test.each(SEEDS)("seed %i: three devices end equal and lose no edit", async (seed) => {
  const { serverSongs, songsByDevice, lostEdits } = await runSimulation(seed, 3);

  expect(songsByDevice).toEqual([serverSongs, serverSongs, serverSongs]);
  expect(lostEdits).toEqual([]);
});

test.each(SEEDS)("seed %i: one device alone makes no conflict copy", async (seed) => {
  const { serverSongs } = await runSimulation(seed, 1);

  expect(serverSongs.filter((song) => song.conflictSourceSongId !== null)).toEqual([]);
});
