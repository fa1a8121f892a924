import type { Clock } from "@/services/clock";

/** Leaves part of each 16 ms frame to touches and React. */
const TIME_SLICE_MS = 10;

/**
 * Calls `consume` for each item of a lazy iterable, yielding to the event loop after every time
 * slice. Stops early once `isCancelled` returns true.
 */
export async function consumeInTimeSlices<Item>(
  items: Iterable<Item>,
  options: { clock: Clock; isCancelled: () => boolean; consume?: (item: Item) => void },
): Promise<void> {
  const { clock, isCancelled, consume } = options;
  let sliceStartMs = clock.now();
  for (const item of items) {
    if (isCancelled()) return;
    consume?.(item);
    if (clock.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = clock.now();
    }
  }
}
