import { createStore, type StoreApi } from "zustand/vanilla";

import { buildSong, type Song, type SongDraft, toTombstone } from "@/lib/song";
import {
  SongRepository,
  type SongRepositoryDependencies,
  type SongRepositoryEvent,
} from "@/lib/sync";

const MAX_UNDO_STEPS = 100;
const SAVE_RETRY_DELAY_MS = 5000;

type SongHistory = { undoStack: Song[]; redoStack: Song[] };

const EMPTY_HISTORY: SongHistory = { undoStack: [], redoStack: [] };

export type SongsState = {
  /** The live songs by id. While `loadStatus` is "loading", only the most recently edited ones. */
  songs: Record<string, Song>;
  loadStatus: "loading" | "loaded" | "failed";
  /** The number of stored songs that are damaged or were written by a newer app version. */
  unreadableCount: number;
  /** True while a change exists in memory only, because its write failed. */
  hasSaveError: boolean;
  /** The songs that the sync server refused to store. */
  refusedSongIds: string[];
  history: Record<string, SongHistory>;
  /** The storage layer under this store, which the sync store shares. */
  repository: SongRepository;
  /** Resolves once the most recently edited songs are in `songs`. Call it again after a failure. */
  load(): Promise<void>;
  retrySave(): void;
  createSong(draft: SongDraft): Song;
  /** Does nothing if `edit` returns its argument. An error thrown by `edit` reaches the caller. */
  editSong(songId: string, edit: (song: Song) => Song): void;
  deleteSong(songId: string): void;
  undo(songId: string): void;
  redo(songId: string): void;
};

export function createSongsStore(dependencies: SongRepositoryDependencies): StoreApi<SongsState> {
  const repository = new SongRepository(dependencies);
  let saveRetryTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SongsState>((set, get) => {
    function copySongsFromRepository(songIds: string[], isPulled: boolean): void {
      const songs = { ...get().songs };
      const history = { ...get().history };
      for (const songId of songIds) {
        const song = repository.getLiveSong(songId);
        if (song) songs[songId] = song;
        else delete songs[songId];
        // An undo step from before a pull would revert the other device's change.
        if (isPulled || !song) delete history[songId];
      }
      set({ songs, history, unreadableCount: repository.countUnreadableSongs() });
    }

    function handleFlush(isSaved: boolean): void {
      clearTimeout(saveRetryTimer);
      if (!isSaved) saveRetryTimer = setTimeout(get().retrySave, SAVE_RETRY_DELAY_MS);
      if (get().hasSaveError === isSaved) set({ hasSaveError: !isSaved });
    }

    function handleRepositoryEvent(event: SongRepositoryEvent): void {
      if (event.type === "flushed") {
        handleFlush(event.isSaved);
      } else if (event.type === "refusalsChanged") {
        set({ refusedSongIds: repository.listRefusedSongIds() });
      } else {
        copySongsFromRepository(event.songIds, event.type === "pulled");
      }
    }

    function getHistory(songId: string): SongHistory {
      return get().history[songId] ?? EMPTY_HISTORY;
    }

    function saveWithHistory(song: Song, songHistory: SongHistory): void {
      set({ history: { ...get().history, [song.id]: songHistory } });
      repository.saveEdit(song);
    }

    repository.subscribe(handleRepositoryEvent);

    return {
      songs: {},
      loadStatus: "loading",
      unreadableCount: 0,
      hasSaveError: false,
      refusedSongIds: [],
      history: {},
      repository,

      async load() {
        set({ loadStatus: "loading" });
        const allBatches = repository.load().then(
          () => set({ loadStatus: "loaded" }),
          () => set({ loadStatus: "failed" }),
        );
        await Promise.race([waitForFirstBatch(repository), allBatches]);
      },

      retrySave() {
        void repository.flush();
      },

      createSong(draft) {
        const { createId, clock } = dependencies;
        return repository.saveEdit(buildSong(draft, { id: createId(), now: clock.now() }));
      },

      editSong(songId, edit) {
        const song = get().songs[songId];
        if (!song) return;
        const editedSong = edit(song);
        if (editedSong === song) return;
        const undoStack = [...getHistory(songId).undoStack, song].slice(-MAX_UNDO_STEPS);
        saveWithHistory(editedSong, { undoStack, redoStack: [] });
      },

      deleteSong(songId) {
        const song = get().songs[songId];
        if (song) repository.saveEdit(toTombstone(song));
      },

      undo(songId) {
        const song = get().songs[songId];
        const { undoStack, redoStack } = getHistory(songId);
        const previousSong = undoStack.at(-1);
        if (!song || !previousSong) return;
        saveWithHistory(previousSong, {
          undoStack: undoStack.slice(0, -1),
          redoStack: [...redoStack, song],
        });
      },

      redo(songId) {
        const song = get().songs[songId];
        const { undoStack, redoStack } = getHistory(songId);
        const nextSong = redoStack.at(-1);
        if (!song || !nextSong) return;
        saveWithHistory(nextSong, {
          undoStack: [...undoStack, song],
          redoStack: redoStack.slice(0, -1),
        });
      },
    };
  });
}

/** Resolves in a later task than the batch, so a single-batch load has finished by then. */
function waitForFirstBatch(repository: SongRepository): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = repository.subscribe((event) => {
      if (event.type !== "loaded") return;
      unsubscribe();
      setTimeout(resolve, 0);
    });
  });
}
