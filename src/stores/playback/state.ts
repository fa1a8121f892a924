import type { Instrument } from "@/lib/instruments";
import type { SongScaleType } from "@/lib/scales";
import type { BarPosition, ChordPosition, Song } from "@/lib/song";
import type { Chord, Voicing } from "@/lib/theory";

type PlaybackNotice = "muted" | "failed" | "noChords" | "saveFailed";

export type PracticeOptions = {
  hasCountIn: boolean;
  hasMetronome: boolean;
  isScaleShown: boolean;
  /** Reset by `closeSong`; the other options above are stored. */
  speedPercent: number;
  /** Null loops the whole song. Reset by `closeSong`. */
  loopSectionId: string | null;
  /** Null shows the scale that suits the song. Reset by `closeSong`. */
  scaleType: SongScaleType | null;
};

export type Transport = {
  /** The status of song playback. Taps and sequences leave it at "stopped". */
  status: "stopped" | "preparing" | "playing";
  songId: string | null;
  /** The bar that `playSong` was asked to start from. */
  startPosition: BarPosition | null;
  /** Keeps its identity until the chord or bar changes. Null during the count-in. */
  position: ChordPosition | null;
  /** When the sounding chord started, on the `Clock`, and how long it lasts. */
  chordTiming: { startMs: number; durationMs: number } | null;
  /** The 1-based pulse during the count-in. */
  countInNumber: number | null;
  /** The sounding step of `playSequence`. */
  sequenceIndex: number | null;
};

type PlaybackActions = {
  load(): Promise<void>;
  /** Loops `song` under the practice options, from its first bar or from `from`. */
  playSong(song: Song, from?: BarPosition): void;
  /** Loops `song` as written: no count-in, metronome or practice speed. */
  previewSong(song: Song): void;
  /** If `song` is playing, continues with its new content from the same position. */
  updateSong(song: Song): void;
  /** Renders the bars of `song` ahead of Play. Returns a function that cancels the work. */
  warmCache(song: Song): () => void;
  /** Stops `song` if it is playing, and resets the speed, the loop range and the scale type. */
  closeSong(songId: string): void;
  stop(): void;
  playChord(chord: Chord, voicing?: Voicing): void;
  playNote(midi: number, instrument: Instrument): void;
  /** Strikes MIDI notes together, without stopping a playing song. */
  playNotes(notes: readonly number[], instrument: Instrument): void;
  /** Plays evenly spaced steps once, each a list of MIDI notes. Stops a playing song. */
  playSequence(steps: readonly (readonly number[])[], instrument: Instrument): void;
  setPracticeOptions(patch: Partial<PracticeOptions>): void;
  dismissNotice(): void;
};

export type PlaybackState = Transport &
  PracticeOptions &
  PlaybackActions & { notice: PlaybackNotice | null };
