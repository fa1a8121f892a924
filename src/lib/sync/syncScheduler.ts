import { getBackoffDelay } from "./backoff";

export const DEBOUNCE_MS = 300;
export const POLL_INTERVAL_MS = 15_000;
export const STREAMING_POLL_INTERVAL_MS = 120_000;

export type SyncSchedulerDependencies = {
  /** Resolves to false if another round must follow, and rejects if the round failed. */
  runRound(signal: AbortSignal): Promise<boolean>;
  watchChanges(signal: AbortSignal, onEvent: () => void): Promise<void>;
};

type Timer = ReturnType<typeof setTimeout>;

/** Decides when sync rounds run, and keeps the event stream open. It cannot restart after stop. */
export class SyncScheduler {
  private readonly controller = new AbortController();
  private streamController: AbortController | null = null;
  private roundTimer: Timer | undefined;
  private streamTimer: Timer | undefined;
  private isForeground = false;
  private isRoundRunning = false;
  private isRoundRequested = false;
  private isStreamOpen = false;
  private roundFailureCount = 0;
  private streamFailureCount = 0;

  constructor(private readonly dependencies: SyncSchedulerDependencies) {}

  syncNow(): void {
    void this.runRound();
  }

  syncAfterEdit(): void {
    if (this.isRoundRunning) this.isRoundRequested = true;
    else this.scheduleRound(DEBOUNCE_MS);
  }

  /** Syncs in both cases: on leaving the foreground, the last edits may still be unsent. */
  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.closeStream();
    if (isForeground) void this.openStream();
    this.syncNow();
  }

  stop(): void {
    this.controller.abort();
    clearTimeout(this.roundTimer);
    this.closeStream();
  }

  private scheduleRound(delayMs: number): void {
    clearTimeout(this.roundTimer);
    if (this.controller.signal.aborted) return;
    this.roundTimer = setTimeout(() => this.syncNow(), delayMs);
  }

  private async runRound(): Promise<void> {
    clearTimeout(this.roundTimer);
    if (this.isRoundRunning) {
      this.isRoundRequested = true;
      return;
    }
    this.isRoundRunning = true;
    this.isRoundRequested = false;
    try {
      const isComplete = await this.dependencies.runRound(this.controller.signal);
      this.roundFailureCount = 0;
      const isUpToDate = isComplete && !this.isRoundRequested;
      if (!isUpToDate) this.scheduleRound(DEBOUNCE_MS);
      else if (this.isForeground) this.scheduleRound(this.getPollInterval());
    } catch {
      this.roundFailureCount += 1;
      this.scheduleRound(getBackoffDelay(this.roundFailureCount, Math.random()));
    } finally {
      this.isRoundRunning = false;
    }
  }

  private getPollInterval(): number {
    return this.isStreamOpen ? STREAMING_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  }

  private async openStream(): Promise<void> {
    const controller = new AbortController();
    this.streamController = controller;
    const handleEvent = (): void => {
      this.isStreamOpen = true;
      this.streamFailureCount = 0;
      this.syncNow();
    };
    // A stream that fails is treated like one that ends: polling reports any lasting error.
    await this.dependencies.watchChanges(controller.signal, handleEvent).catch(() => undefined);
    if (controller.signal.aborted) return;

    if (this.isStreamOpen) {
      this.isStreamOpen = false;
      this.syncNow();
    }
    this.streamFailureCount += 1;
    const delayMs = getBackoffDelay(this.streamFailureCount, Math.random());
    this.streamTimer = setTimeout(() => void this.openStream(), delayMs);
  }

  private closeStream(): void {
    clearTimeout(this.streamTimer);
    this.streamController?.abort();
    this.isStreamOpen = false;
  }
}
