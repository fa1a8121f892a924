import type { Chord } from "@/lib/theory/chords";
import { createKey, type Key } from "@/lib/theory/keys";
import { toPitchClass } from "@/lib/theory/notes";
import {
  type ChordToken,
  getTriadSuffix,
  MAX_CORPUS_CONTEXT_LENGTH,
  removeRepeatedTriads,
  toChordToken,
  type TokenCounts,
  type TransitionTable,
} from "@/lib/theory/suggestionsModel";

import { type CorpusSong, getHarteTriad, listCorpusChords } from "../corpus";

export type Progression = {
  key: Key;
  /** The chords as played, which is all that the app knows of a song that modulates. */
  chords: Chord[];
  /** The same chords with every modulation transposed back to `key`, for counting. */
  unmodulatedChords: Chord[];
};

type CountsByContext = Record<string, TokenCounts>;
type Transition = [context: string, token: ChordToken];

/** A context of two or more chords is kept when its counts add up to this. */
const MIN_CONTEXT_COUNT = 6;

/** Reduces each song to its changes of triad. Omits the songs whose mode is unknown. */
export function toProgressions(songs: readonly CorpusSong[]): Progression[] {
  return songs.flatMap((song) => {
    if (song.mode === null) return [];
    const chords: Chord[] = [];
    const unmodulatedChords: Chord[] = [];
    for (const harteChord of listCorpusChords(song)) {
      const chord: Chord = {
        root: harteChord.root,
        quality: getHarteTriad(harteChord),
        bass: null,
      };
      chords.push(chord);
      unmodulatedChords.push({
        ...chord,
        root: toPitchClass(chord.root + song.tonic - harteChord.tonic),
      });
    }
    return {
      key: createKey(song.tonic, song.mode),
      chords: removeRepeatedTriads(chords),
      unmodulatedChords: removeRepeatedTriads(unmodulatedChords),
    };
  });
}

function listProgressionTransitions({ key, unmodulatedChords }: Progression): Transition[] {
  const tokens = unmodulatedChords.map((chord) => toChordToken(chord, key.root));
  return tokens.flatMap((token, index) =>
    Array.from(
      { length: Math.min(index, MAX_CORPUS_CONTEXT_LENGTH) + 1 },
      (_, length): Transition => [tokens.slice(index - length, index).join(" "), token],
    ),
  );
}

function listRootMotions({ chords }: Progression): Transition[] {
  return chords.flatMap((chord, index): Transition[] => {
    const previousChord = chords[index - 1];
    if (!previousChord) return [];
    return [[getTriadSuffix(previousChord), toChordToken(chord, previousChord.root)]];
  });
}

/** Counts, for each transition, the songs that have it, and omits rare long contexts. */
function countSongs(transitionsBySong: Transition[][]): CountsByContext {
  const countsByContext: CountsByContext = {};
  for (const transitions of transitionsBySong) {
    const distinctTransitions = new Map(transitions.map((entry) => [entry.join(), entry]));
    for (const [context, token] of distinctTransitions.values()) {
      const counts = (countsByContext[context] ??= {});
      counts[token] = (counts[token] ?? 0) + 1;
    }
  }
  return Object.fromEntries(
    Object.entries(countsByContext).filter(
      ([context, counts]) =>
        !context.includes(" ") ||
        Object.values(counts).reduce((sum, count) => sum + count) >= MIN_CONTEXT_COUNT,
    ),
  );
}

export function buildTransitionTable(progressions: readonly Progression[]): TransitionTable {
  const countMode = (mode: Key["mode"]): CountsByContext =>
    countSongs(progressions.filter(({ key }) => key.mode === mode).map(listProgressionTransitions));
  return {
    progressions: { major: countMode("major"), minor: countMode("minor") },
    rootMotions: countSongs(progressions.map(listRootMotions)),
  };
}
