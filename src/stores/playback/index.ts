import * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { planLoop, renderClip, type Cue, type PlanOptions } from "@/lib/audio";
import type { Instrument } from "@/lib/instruments";
import { listSongChords, type BarPosition, type Song } from "@/lib/song";
import { voiceChord } from "@/lib/theory";
import type { AppStateService } from "@/services/appState";
import type { AudioService } from "@/services/audio";
import type { Clock } from "@/services/clock";
import type { KeyValueStorage } from "@/services/storage";
import type { VolumeService } from "@/services/volume";
import { createPersistedRecord } from "@/stores/persistedRecord";

import { createSampleLoader } from "./sampleLoader";
import { createSequenceRequest } from "./sequenceRequest";
import { createSongSession, type SongSession } from "./songSession";
import type { PlaybackState, Transport } from "./state";
import { consumeInTimeSlices } from "./timeSlicing";
import { createTrackPlayer } from "./trackPlayer";

export type { PlaybackState } from "./state";

type PlaybackDependencies = {
  audio: AudioService;
  volume: VolumeService;
  storage: KeyValueStorage;
  appState: AppStateService;
  clock: Clock;
};

const preferencesSchema = z.object({
  hasCountIn: z.boolean(),
  hasMetronome: z.boolean(),
  isScaleShown: z.boolean(),
  hasShownMutedHint: z.boolean(),
});

const STOPPED: Transport = {
  status: "stopped",
  songId: null,
  startPosition: null,
  position: null,
  chordTiming: null,
  countInNumber: null,
  sequenceIndex: null,
};
const DEFAULT_SONG_OPTIONS = { speedPercent: 100, loopSectionId: null, scaleType: null };
const PREVIEW_OPTIONS: PlanOptions = { ...DEFAULT_SONG_OPTIONS, hasMetronome: false };

export function createPlaybackStore(dependencies: PlaybackDependencies): StoreApi<PlaybackState> {
  const { audio, volume, storage, appState, clock } = dependencies;
  const preferences = createPersistedRecord(storage, "playback", preferencesSchema);
  const sampleLoader = createSampleLoader(audio);

  return createStore<PlaybackState>((set, get) => {
    let playing: { song: Song; session: SongSession; isPreview: boolean } | null = null;
    let hasShownMutedHint = false;

    const trackPlayer = createTrackPlayer({
      audio,
      clock,
      onEnd(reason) {
        stopTrack();
        if (reason === "failed") set({ notice: "failed" });
      },
    });

    function stopTrack(): void {
      trackPlayer.stop();
      playing = null;
      set(STOPPED);
    }

    function stop(): void {
      stopTrack();
      audio.stopClips();
    }

    function savePreferences(): void {
      const { hasCountIn, hasMetronome, isScaleShown } = get();
      preferences
        .write({ hasCountIn, hasMetronome, isScaleShown, hasShownMutedHint })
        .catch(() => set({ notice: "saveFailed" }));
    }

    async function showMutedHintOnce(): Promise<void> {
      if (hasShownMutedHint || !(await volume.isMuted())) return;
      hasShownMutedHint = true;
      set({ notice: "muted" });
      savePreferences();
    }

    function showCue(cue: Cue, elapsedSeconds: number): void {
      const { position } = get();
      set({
        status: "playing",
        position: shallow(position, cue.position) ? position : cue.position,
        countInNumber: cue.countInNumber,
        chordTiming: {
          startMs: clock.now() - elapsedSeconds * 1000,
          durationMs: (cue.endSeconds - cue.startSeconds) * 1000,
        },
      });
    }

    /** Brings the sound in line with the playing song and the practice options. */
    function refreshLoop(): void {
      if (!playing) return;
      if (listSongChords(playing.song).length === 0) {
        stopTrack();
        set({ notice: "noChords" });
        return;
      }
      playing.session.playLoop(planLoop(playing.song, playing.isPreview ? PREVIEW_OPTIONS : get()));
    }

    function startSong(song: Song, isPreview: boolean, startPosition: BarPosition | null): void {
      trackPlayer.stop();
      const session = createSongSession({
        trackPlayer,
        sampleLoader,
        startPosition,
        hasCountIn: !isPreview && get().hasCountIn,
        onCue: showCue,
      });
      playing = { song, session, isPreview };
      set({ ...STOPPED, status: "preparing", songId: song.id, startPosition });
      refreshLoop();
      if (playing) void showMutedHintOnce();
    }

    async function playClip(notes: readonly number[], instrument: Instrument): Promise<void> {
      try {
        await audio.playClip(renderClip(await sampleLoader.loadBank(instrument), notes));
        await showMutedHintOnce();
      } catch {
        set({ notice: "failed" });
      }
    }

    // Both platforms would resume a paused player on the return to the foreground.
    appState.subscribe((isForeground) => {
      if (!isForeground) stop();
    });

    return {
      ...STOPPED,
      ...DEFAULT_SONG_OPTIONS,
      hasCountIn: false,
      hasMetronome: true,
      isScaleShown: false,
      notice: null,

      async load() {
        const stored = await preferences.read();
        if (!stored) return;
        const { hasCountIn, hasMetronome, isScaleShown } = stored;
        hasShownMutedHint = stored.hasShownMutedHint;
        set({ hasCountIn, hasMetronome, isScaleShown });
      },

      playSong(song, from) {
        // Starting outside the looped section moves the loop there.
        if (from && get().loopSectionId !== null) set({ loopSectionId: from.sectionId });
        startSong(song, false, from ?? null);
      },

      previewSong: (song) => startSong(song, true, null),

      updateSong(song) {
        // Section ids are reused, so a removed section must not stay selected.
        const { loopSectionId } = get();
        if (loopSectionId !== null && !song.sections.some(({ id }) => id === loopSectionId)) {
          set({ loopSectionId: null });
        }
        if (playing?.song.id !== song.id) return;
        playing.song = song;
        refreshLoop();
      },

      warmCache(song) {
        let isCancelled = false;
        sampleLoader
          .loadSongRenderer()
          .then((renderer) =>
            consumeInTimeSlices(renderer.warmCache(planLoop(song, get())), {
              clock,
              isCancelled: () => isCancelled,
            }),
          )
          // Play repeats the work and reports the failure.
          .catch(() => undefined);
        return () => {
          isCancelled = true;
        };
      },

      closeSong(songId) {
        if (playing?.song.id === songId) stop();
        set(DEFAULT_SONG_OPTIONS);
      },

      stop,

      playChord(chord, voicing = voiceChord(chord, null)) {
        void playClip([voicing.bass, ...voicing.notes], "piano");
      },

      playNote: (midi, instrument) => void playClip([midi], instrument),

      playNotes: (notes, instrument) => void playClip(notes, instrument),

      playSequence(steps, instrument) {
        stopTrack();
        if (steps.length === 0) return;
        set({ sequenceIndex: 0 });
        trackPlayer.play(
          createSequenceRequest({
            steps,
            loadBank: () => sampleLoader.loadBank(instrument),
            onStep: (sequenceIndex) => set({ sequenceIndex }),
          }),
        );
        void showMutedHintOnce();
      },

      setPracticeOptions(patch) {
        set(patch);
        savePreferences();
        refreshLoop();
      },

      dismissNotice: () => set({ notice: null }),
    };
  });
}
