import { assertWithinLimits, SONG_LIMITS, type SongLimit, SongLimitError } from "./limits";

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts between code points, so a surrogate pair is never split. */
export function truncateText(text: string, maxCodePoints: number): string {
  return Array.from(text).slice(0, maxCodePoints).join("");
}

/** Removes NUL and unpaired surrogates, which the server cannot store. */
function removeInvalidCodePoints(text: string): string {
  return text.replaceAll("\0", "").replace(/[\uD800-\uDFFF]/gu, "");
}

function normalizeLine(text: string, minLimit: SongLimit, maxLimit: SongLimit): string {
  const line = removeInvalidCodePoints(text)
    .replace(/[\t\r\n]+/g, " ")
    .trim();
  assertWithinLimits(countCodePoints(line), minLimit, maxLimit);
  return line;
}

export function normalizeTitle(title: string): string {
  return normalizeLine(title, "minTitleLength", "maxTitleLength");
}

export function normalizeSectionName(name: string): string {
  return normalizeLine(name, "minSectionNameLength", "maxSectionNameLength");
}

export function normalizeLyrics(lyrics: string): string {
  const text = removeInvalidCodePoints(lyrics).replace(/\r\n?/g, "\n");
  const length = countCodePoints(text);
  if (length > SONG_LIMITS.maxLyricsLength) throw new SongLimitError("maxLyricsLength", length);
  return text;
}
