const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Combining accents, zero-width characters, the emoji variation selector and apostrophes.
  [/[\u0300-\u036f]|[\u200b-\u200d]|\ufe0f|['’‘`]/g, ""],
  [/𝄫|double[\s-]*flat/g, "bb"],
  [/♭|flat(?:ted|tened)?/g, "b"],
  [/♯|sharp(?:ed|ened)?/g, "#"],
  [/♮/g, " natural "],
  [/[\s\-‐–—_.,;:!?()/"“”]+/g, " "],
  // An accidental and its degree form one word: "lydian#4" and "lydian # 4" give "lydian #4".
  [/(#|bb?) ?(\d+)/g, " $1$2 "],
  [/ +/g, " "],
];

/**
 * Reduces a name or a query to lower-case words without accents or punctuation.
 * @example normalizeScaleName("Mixolydian ♭9") // "mixolydian b9"
 * @example normalizeScaleName(" Hirajōshi ") // "hirajoshi"
 */
export function normalizeScaleName(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize("NFKD").toLowerCase(),
  ).trim();
}
