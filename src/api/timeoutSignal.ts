type TimeoutSignal = { signal: AbortSignal; restart(): void; dispose(): void };

/** Returns a signal that aborts after `timeoutMs`, or earlier with `parentSignal`. */
export function createTimeoutSignal(timeoutMs: number, parentSignal?: AbortSignal): TimeoutSignal {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  if (parentSignal?.aborted) abort();
  parentSignal?.addEventListener("abort", abort);

  return {
    signal: controller.signal,
    restart() {
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs);
    },
    dispose() {
      clearTimeout(timer);
      parentSignal?.removeEventListener("abort", abort);
    },
  };
}
