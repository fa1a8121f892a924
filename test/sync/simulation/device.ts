import type { Song } from "@/lib/song";
import { type Session, SongRepository, SyncEngine, SyncError } from "@/lib/sync";
import type { KeyValueStorage } from "@/services/storage";

import type { World } from "./world";

/** One run of the app. After a restart, its unfinished writes and replies never complete. */
type AppProcess = { isAlive: boolean; isLoaded: boolean; isSyncing: boolean };

/** A phone that runs the app's real repository and engine on simulated storage and network. */
export class Device {
  isOnline = true;
  session: Session;
  private readonly items = new Map<string, string>();
  private readonly secureItems = new Map<string, string>();
  private app: { process: AppProcess; repository: SongRepository; engine: SyncEngine };

  constructor(
    private readonly world: World,
    private readonly options: {
      email: string;
      clockOffsetMs: number;
      /** Called with each value that reaches storage. */
      onStored(value: string): void;
    },
  ) {
    this.session = world.server.createSession(options.email);
    this.app = this.launchApp();
  }

  /** Returns null while the app is loading. */
  getRepository(): SongRepository | null {
    return this.app.process.isLoaded ? this.app.repository : null;
  }

  listSongs(): Song[] {
    const { repository } = this.app;
    return repository.listSongIds().flatMap((songId) => repository.getLiveSong(songId) ?? []);
  }

  restartApp(): void {
    this.app.process.isAlive = false;
    this.app = this.launchApp();
  }

  startRound(): void {
    const { process, engine } = this.app;
    const { token, accountId } = this.session;
    const { server } = this.world;
    if (process.isSyncing) return;
    process.isSyncing = true;
    void engine
      .runRound({
        accountId,
        pushSong: (change) => this.sendRequest(process, () => server.pushSong(token, change)),
        pullSongs: (position) => this.sendRequest(process, () => server.pullSongs(token, position)),
        onProgress: () => undefined,
        onPullComplete: () => undefined,
      })
      .catch(() => false)
      .then(() => (process.isSyncing = false));
  }

  private launchApp(): Device["app"] {
    const process = { isAlive: true, isLoaded: false, isSyncing: false };
    const storage = this.createStorage(process, this.items);
    const repository = new SongRepository({
      storage,
      secureStorage: this.createStorage(process, this.secureItems),
      clock: { now: () => this.world.time + this.options.clockOffsetMs },
      createId: () => this.world.createId(),
    });
    void repository.load().then(() => (process.isLoaded = true));
    return { process, repository, engine: new SyncEngine(repository, storage) };
  }

  private createStorage(process: AppProcess, items: Map<string, string>): KeyValueStorage {
    const write = (applyWrite: () => void): Promise<void> =>
      new Promise((resolve, reject) => {
        this.world.eventLoop.addTask(() => {
          if (!process.isAlive) return;
          if (this.world.drawFault()) return reject(new Error("Simulated write failure"));
          applyWrite();
          resolve();
        });
      });

    return {
      getItem: async (key) => items.get(key) ?? null,
      getAllKeys: async () => Array.from(items.keys()),
      multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
      removeItem: (key) => write(() => items.delete(key)),
      setItem: (key, value) =>
        write(() => {
          items.set(key, value);
          this.options.onStored(value);
        }),
    };
  }

  /** The request and its reply are separate tasks, and the network can lose or repeat either. */
  private sendRequest<T>(process: AppProcess, handleRequest: () => T): Promise<T> {
    const { world } = this;
    return new Promise((resolve, reject) => {
      const fail = (): void => reject(new SyncError("unreachable"));
      world.eventLoop.addTask(() => {
        if (world.drawFault()) world.duplicateRequests.push(handleRequest);
        if (!this.isOnline || world.drawFault()) return process.isAlive ? fail() : undefined;
        const reply = handleRequest();
        world.eventLoop.addTask(() => {
          if (!process.isAlive) return;
          if (world.drawFault()) fail();
          else resolve(reply);
        });
      });
    });
  }
}
