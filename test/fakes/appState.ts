import type { AppStateService } from "@/services/appState";

export type FakeAppState = AppStateService & { setForeground(isForeground: boolean): void };

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(isForeground) {
      for (const listener of listeners) listener(isForeground);
    },
  };
}
