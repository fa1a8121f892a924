import type { NoteName, NoteNameSystem } from "@/lib/theory";

import { type Scale, SCALES } from "./catalog";
import { normalizeScaleName } from "./normalization";

/** `alias` is the alias that matched, or null when the name did. */
export type ScaleSearchResult = { scale: Scale; alias: string | null };

type SearchText = { words: string[]; joinedWords: string };

const STOP_WORDS = ["scale", "scales", "mode", "modes", "the"];
/** A note name followed by a word. "f#" alone is a root too, but "f" and "ab" begin scale names. */
const LEADING_ROOT = /^([a-h]) ?([#b]?)(?: (?=[a-z])|(?<=#)$)/;
/** Shorter fragments match the start of a word only. */
const MIN_INFIX_LENGTH = 4;

function toSearchText(normalizedText: string): SearchText {
  const words = normalizedText.split(" ").filter((word) => word && !STOP_WORDS.includes(word));
  return { words, joinedWords: words.join("") };
}

let searchIndex: (ScaleSearchResult & SearchText)[][] | null = null;

/** One list a scale: its name, then its aliases. Built on first use, to keep it out of start-up. */
function getSearchIndex(): (ScaleSearchResult & SearchText)[][] {
  searchIndex ??= SCALES.map((scale) =>
    [null, ...scale.aliases].map((alias) => ({
      scale,
      alias,
      ...toSearchText(normalizeScaleName(alias ?? scale.name)),
    })),
  );
  return searchIndex;
}

/** Lower is better; Infinity means no match. Ranks are two apart, so that an alias can add one. */
function rankName(name: SearchText, query: SearchText): number {
  if (name.joinedWords === query.joinedWords) return 0;
  if (name.joinedWords.startsWith(query.joinedWords)) return 2;
  if (query.words.every((prefix) => name.words.some((word) => word.startsWith(prefix)))) return 2;
  const isInfix =
    query.joinedWords.length >= MIN_INFIX_LENGTH && name.joinedWords.includes(query.joinedWords);
  return isInfix ? 4 : Infinity;
}

function findMatches(query: SearchText): ScaleSearchResult[] {
  const rankedMatches: (ScaleSearchResult & { rank: number })[] = [];
  for (const names of getSearchIndex()) {
    let bestMatch: (ScaleSearchResult & { rank: number }) | null = null;
    for (const name of names) {
      const rank = rankName(name, query) + (name.alias === null ? 0 : 1);
      if (rank < (bestMatch?.rank ?? Infinity)) {
        bestMatch = { scale: name.scale, alias: name.alias, rank };
      }
    }
    if (bestMatch) rankedMatches.push(bestMatch);
  }
  return rankedMatches
    .sort((a, b) => a.rank - b.rank)
    .map(({ scale, alias }) => ({ scale, alias }));
}

/**
 * The note name that `query` starts with, or null.
 * @example parseQueryRoot("B flat blues", "english") // "Bb"
 */
export function parseQueryRoot(query: string, noteNames: NoteNameSystem): NoteName | null {
  const [, letter, accidental = ""] = LEADING_ROOT.exec(normalizeScaleName(query)) ?? [];
  if (letter === undefined) return null;
  if (letter === "h") return `B${accidental}`;
  if (letter === "b" && accidental === "" && noteNames === "german") return "Bb";
  return letter.toUpperCase() + accidental;
}

/**
 * Searches names and aliases, best match first. Ignores case, accents, punctuation, word order and
 * a leading root. An empty query matches every scale, in catalog order.
 * @example searchScales("aeolian")[0].scale.name // "natural minor"
 */
export function searchScales(query: string): ScaleSearchResult[] {
  return findMatches(toSearchText(normalizeScaleName(query).replace(LEADING_ROOT, "")));
}
