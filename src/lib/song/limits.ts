/** Text lengths count Unicode code points. The server enforces the same values. */
export const SONG_LIMITS = {
  minTitleLength: 1,
  maxTitleLength: 80,
  minTempo: 40,
  maxTempo: 240,
  minCapoFret: 0,
  maxCapoFret: 11,
  minSections: 1,
  maxSections: 20,
  minSectionNameLength: 1,
  maxSectionNameLength: 30,
  maxLyricsLength: 2000,
  minBars: 1,
  maxBars: 16,
  maxChordsPerBar: 4,
} as const;

export type SongLimit = keyof typeof SONG_LIMITS;

/** Thrown by an edit whose result would break the limit named by `limit`. */
export class SongLimitError extends Error {
  readonly limit: SongLimit;

  constructor(limit: SongLimit, value: number) {
    super(`Value ${value} violates song limit ${limit}`);
    this.name = "SongLimitError";
    this.limit = limit;
  }
}

export function assertWithinLimits(value: number, minLimit: SongLimit, maxLimit: SongLimit): void {
  if (!Number.isInteger(value)) {
    throw new RangeError(`The value for ${maxLimit} must be an integer, got ${value}`);
  }
  if (value < SONG_LIMITS[minLimit]) throw new SongLimitError(minLimit, value);
  if (value > SONG_LIMITS[maxLimit]) throw new SongLimitError(maxLimit, value);
}
