import { countCodePoints, SONG_LIMITS } from "@/lib/song";

import type { NumberedItem } from "./types";

/** More lines of text than this before the music are a verse and not credits. */
const MAX_PREAMBLE_LINE_COUNT = 3;
const SITE_SUFFIX_PATTERN = / chords(?: by .*)?$/i;

/**
 * A chart from a chord site opens with its title and credits as bare text. Turns the first such
 * line into the title, and the others into notices.
 */
export function readPreamble(items: readonly NumberedItem[]): readonly NumberedItem[] {
  const musicIndex = items.findIndex(({ type }) => !["lyrics", "field", "notice"].includes(type));
  const musicItem = items[musicIndex];
  const hasTitle = items.some((item) => item.type === "field" && item.name === "title");
  const hasChords = items.some(({ type }) => type === "chords");
  if (!musicItem || hasTitle || !hasChords) return items;

  const textLines = items.slice(0, musicIndex).filter((item) => item.type === "lyrics");
  const [titleLine] = textLines;
  // Text right before inline chords, or before an environment, is a lyric line without chords.
  const isBeforeChart =
    musicItem.type === "heading" || (musicItem.type === "chords" && !musicItem.isInline);
  if (!titleLine || !isBeforeChart || textLines.length > MAX_PREAMBLE_LINE_COUNT) return items;
  if (countCodePoints(titleLine.text) > SONG_LIMITS.maxTitleLength) return items;

  return items.flatMap((item, index): NumberedItem[] => {
    if (index >= musicIndex || item.type !== "lyrics") return [item];
    const { lineNumber, text } = item;
    if (item !== titleLine) {
      return musicItem.type === "heading"
        ? [{ type: "notice", code: "skippedText", lineNumber, text }]
        : [item];
    }
    return [
      { type: "field", name: "title", lineNumber, value: text.replace(SITE_SUFFIX_PATTERN, "") },
      { type: "notice", code: "titleFromFirstLine", lineNumber, text },
    ];
  });
}
