import { createStore, type StoreApi } from "zustand/vanilla";

import {
  isUnauthorized,
  type Session,
  type SyncClient,
  SyncEngine,
  SyncError,
  type SyncProgress,
  SyncScheduler,
} from "@/lib/sync";
import type { AppStateService } from "@/services/appState";
import type { KeyValueStorage, SecureStorage } from "@/services/storage";

import { type Account, createAccountStorage } from "./accountStorage";
import type { SettingsState } from "./settings";
import type { SongsState } from "./songs";

export type SyncStatus = "off" | "synced" | "syncing" | "notSignedIn";

export type SyncState = {
  /** False when the build has no server address. */
  isAvailable: boolean;
  isEnabled: boolean;
  isSignedIn: boolean;
  account: Account | null;
  /** The number of songs with an edit that the server has not acknowledged. */
  pendingCount: number;
  /** The number of the account's songs that this app version cannot read. */
  skippedCount: number;
  /** "incomplete" until a round has both pushed and pulled everything. */
  lastRound: "incomplete" | "complete" | "failed";
  progress: SyncProgress | null;
  /** Call it after the settings store has loaded. */
  load(): Promise<void>;
  setEnabled(isEnabled: boolean): void;
  syncNow(): void;
  requestCode(email: string): Promise<void>;
  /** Returns a session to pass to `signIn` or `discardSession`. */
  verifyCode(email: string, code: string): Promise<Session>;
  /** Turns sync on. With a new account, every local song is pushed to it. */
  signIn(email: string, session: Session): Promise<void>;
  discardSession(session: Session): void;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
};

type SyncStoreDependencies = {
  syncClient: SyncClient | null;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  appState: AppStateService;
  songsStore: StoreApi<SongsState>;
  settingsStore: StoreApi<SettingsState>;
};

export function selectSyncStatus(state: SyncState): SyncStatus {
  if (!state.isAvailable || !state.isEnabled) return "off";
  if (!state.isSignedIn) return "notSignedIn";
  const isUpToDate =
    state.lastRound === "complete" && state.pendingCount === 0 && state.skippedCount === 0;
  return isUpToDate && state.progress === null ? "synced" : "syncing";
}

export function createSyncStore(dependencies: SyncStoreDependencies): StoreApi<SyncState> {
  const { syncClient, storage, secureStorage, appState, songsStore, settingsStore } = dependencies;
  const { repository } = songsStore.getState();
  const engine = new SyncEngine(repository, storage);
  const accountStorage = createAccountStorage(storage, secureStorage);
  let activeSession: Session | null = null;
  let scheduler: SyncScheduler | null = null;

  return createStore<SyncState>()((set, get) => {
    function getClient(): SyncClient {
      if (!syncClient) throw new Error("Sync is unavailable: syncClient is null");
      return syncClient;
    }

    async function runRound({ token, accountId }: Session, signal: AbortSignal): Promise<boolean> {
      const setUnlessStopped = (patch: Partial<SyncState>): void => {
        if (!signal.aborted) set(patch);
      };
      try {
        const isComplete = await engine.runRound({
          accountId,
          pushSong: (change) => getClient().pushSong({ token, signal }, change),
          pullSongs: (position) => getClient().pullSongs({ token, signal }, position),
          onProgress: (progress) => setUnlessStopped({ progress }),
          onPullComplete: (skippedCount) => setUnlessStopped({ skippedCount }),
        });
        setUnlessStopped({ lastRound: isComplete ? "complete" : "incomplete", progress: null });
        return isComplete;
      } catch (error) {
        setUnlessStopped({ lastRound: "failed", progress: null });
        if (isUnauthorized(error) && !signal.aborted) await expireSession();
        throw error;
      }
    }

    /** Sync runs only while it is enabled and there is a session. */
    function restartScheduler(): void {
      scheduler?.stop();
      scheduler = null;
      repository.clearRefusals();
      const session = activeSession;
      const isEnabled = settingsStore.getState().syncEnabled;
      set({
        isEnabled,
        isSignedIn: session !== null,
        lastRound: "incomplete",
        progress: null,
        skippedCount: 0,
      });
      if (!syncClient || !isEnabled || !session) return;

      scheduler = new SyncScheduler({
        runRound: (signal) => runRound(session, signal),
        watchChanges: (signal, onEvent) =>
          syncClient.watchChanges({ token: session.token, signal }, onEvent),
      });
      scheduler.setForeground(true);
    }

    async function expireSession(): Promise<void> {
      activeSession = null;
      restartScheduler();
      // The server has ended this session, so a token that stays in storage grants nothing.
      await accountStorage.removeSession().catch(() => undefined);
    }

    repository.subscribe((event) => {
      const pendingCount = repository.listPendingRecords().length;
      if (pendingCount !== get().pendingCount) set({ pendingCount });
      if (event.type === "edited") scheduler?.syncAfterEdit();
    });
    appState.subscribe((isForeground) => scheduler?.setForeground(isForeground));

    return {
      isAvailable: syncClient !== null,
      isEnabled: false,
      isSignedIn: false,
      account: null,
      pendingCount: 0,
      skippedCount: 0,
      lastRound: "incomplete",
      progress: null,

      async load() {
        const { account, session } = await accountStorage.read();
        activeSession = session;
        set({ account });
        restartScheduler();
      },

      setEnabled(isEnabled) {
        settingsStore.getState().updateSettings({ syncEnabled: isEnabled });
        restartScheduler();
      },

      syncNow() {
        set({ lastRound: "incomplete" });
        scheduler?.syncNow();
      },

      requestCode: (email) => getClient().requestCode(email),
      verifyCode: (email, code) => getClient().verifyCode(email, code),

      async signIn(email, session) {
        const account = { accountId: session.accountId, email };
        await accountStorage.write(account, session);
        activeSession = session;
        set({ account });
        get().setEnabled(true);
      },

      discardSession({ token }) {
        // Without a connection the server keeps the session, whose token nobody holds any longer.
        getClient()
          .endSession({ token })
          .catch(() => undefined);
      },

      async signOut() {
        const session = activeSession;
        await accountStorage.removeSession();
        activeSession = null;
        get().setEnabled(false);
        if (session) get().discardSession(session);
      },

      async deleteAccount() {
        if (!activeSession) throw new SyncError("unauthorized");
        try {
          await getClient().deleteAccount({ token: activeSession.token });
        } catch (error) {
          if (isUnauthorized(error)) await expireSession();
          throw error;
        }
        await expireSession();
        get().setEnabled(false);
        set({ account: null });
        await accountStorage.removeAccount();
      },
    };
  });
}
