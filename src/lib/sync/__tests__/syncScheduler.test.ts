import { getBackoffDelay } from "../backoff";
import {
  DEBOUNCE_MS,
  POLL_INTERVAL_MS,
  STREAMING_POLL_INTERVAL_MS,
  SyncScheduler,
} from "../syncScheduler";

type Stream = { signal: AbortSignal; sendEvent(): void; end(): void };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Returns a scheduler in the foreground whose first round has run and been forgotten. */
async function startScheduler() {
  const streams: Stream[] = [];
  const runRound = jest.fn(async (_signal: AbortSignal) => true);
  const scheduler = new SyncScheduler({
    runRound,
    watchChanges: (signal, sendEvent) =>
      new Promise((end) => streams.push({ signal, sendEvent, end })),
  });
  scheduler.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  runRound.mockClear();
  return { scheduler, runRound, streams };
}

test("a burst of edits runs one round", async () => {
  const { scheduler, runRound } = await startScheduler();
  for (let editIndex = 0; editIndex < 5; editIndex += 1) {
    scheduler.syncAfterEdit();
    await jest.advanceTimersByTimeAsync(DEBOUNCE_MS - 1);
  }
  await jest.advanceTimersByTimeAsync(1);
  expect(runRound).toHaveBeenCalledTimes(1);
});

test("an edit during a round runs another after it", async () => {
  const { scheduler, runRound } = await startScheduler();
  scheduler.syncNow();
  scheduler.syncAfterEdit();
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
  expect(runRound).toHaveBeenCalledTimes(2);
});

test("an incomplete round is followed by another", async () => {
  const { scheduler, runRound } = await startScheduler();
  runRound.mockResolvedValueOnce(false);
  scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
  expect(runRound).toHaveBeenCalledTimes(2);
});

test("an event runs a round at once", async () => {
  const { runRound, streams } = await startScheduler();
  streams[0]!.sendEvent();
  expect(runRound).toHaveBeenCalledTimes(1);
});

test("it polls while the stream is down", async () => {
  const { runRound } = await startScheduler();
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
  expect(runRound).toHaveBeenCalledTimes(3);
});

test("it polls less often while the stream is open", async () => {
  const { runRound, streams } = await startScheduler();
  streams[0]!.sendEvent();
  runRound.mockClear();
  await jest.advanceTimersByTimeAsync(STREAMING_POLL_INTERVAL_MS);
  expect(runRound).toHaveBeenCalledTimes(1);
});

test("a stream that ends is opened again", async () => {
  const { streams } = await startScheduler();
  streams[0]!.end();
  await jest.advanceTimersByTimeAsync(getBackoffDelay(1, 0));
  expect(streams).toHaveLength(2);
});

test("failed rounds back off from 1 s to at most 30 s", async () => {
  const { scheduler, runRound } = await startScheduler();
  const startTime = Date.now();
  const roundSeconds: number[] = [];
  runRound.mockImplementation(async () => {
    roundSeconds.push((Date.now() - startTime) / 1000);
    throw new Error("unreachable");
  });
  scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(100_000);
  expect(roundSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test("jitter shortens the backoff by up to half", () => {
  expect(getBackoffDelay(20, 1)).toBe(15_000);
});

test("leaving the foreground sends the last edit without the debounce", async () => {
  const { scheduler, runRound } = await startScheduler();
  scheduler.syncAfterEdit();
  scheduler.setForeground(false);
  expect(runRound).toHaveBeenCalledTimes(1);
});

test("leaving the foreground closes the stream", async () => {
  const { scheduler, streams } = await startScheduler();
  scheduler.setForeground(false);
  expect(streams.map((stream) => stream.signal.aborted)).toEqual([true]);
});

test("it does not poll in the background", async () => {
  const { scheduler } = await startScheduler();
  scheduler.setForeground(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(jest.getTimerCount()).toBe(0);
});

test("stop aborts the running round and leaves no timer", async () => {
  const { scheduler, runRound } = await startScheduler();
  scheduler.syncNow();
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(runRound.mock.calls[0]![0].aborted).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
