import type { Bar } from "@/lib/song";

import type { BarWriter } from "./barWriter";
import type { Block } from "./blocks";
import { unescapeText } from "./text";
import type { ChartNotice } from "./types";

/** A part of the song at any length. `barIndex` is where a lyric line's chords start. */
export type Passage = {
  name: string | null;
  lineNumber: number;
  bars: Bar[];
  lyricLines: { text: string; barIndex: number }[];
};

function writeBlock(block: Block, writer: BarWriter): Passage {
  const startIndex = writer.bars.length;
  const lyricLines: Passage["lyricLines"] = [];
  let barIndex = 0;
  for (const line of block.lines) {
    if (line.type === "lyrics") {
      lyricLines.push({ text: unescapeText(line.text), barIndex });
    } else {
      barIndex = writer.bars.length - startIndex;
      writer.writeRow(line.tokens, line.lineNumber);
    }
  }
  writer.appendCopies(writer.bars.slice(startIndex), block.repeatCount - 1);
  writer.endSection();
  const { name, lineNumber } = block;
  return { name, lineNumber, bars: writer.bars.slice(startIndex), lyricLines };
}

/** The latest passage called `name`, or else the latest whose name starts so: "Chorus 1". */
function findPassage(passages: readonly Passage[], name: string): Passage | undefined {
  const lowerCaseName = name.toLowerCase();
  const candidates = passages.filter((passage) => passage.bars.length > 0);
  return (
    candidates.findLast((passage) => passage.name?.toLowerCase() === lowerCaseName) ??
    candidates.findLast((passage) => passage.name?.toLowerCase().startsWith(`${lowerCaseName} `))
  );
}

function appendLyrics(passage: Passage, { lyricLines }: Passage): void {
  const barIndex = passage.lyricLines.at(-1)?.barIndex ?? 0;
  if (passage.lyricLines.length > 0) passage.lyricLines.push({ text: "", barIndex });
  for (const { text } of lyricLines) passage.lyricLines.push({ text, barIndex });
}

type PassageOptions = { expandsSectionReferences: boolean; maxSectionCount: number };

/** Writes out each block's bars. Returns null as soon as the chart exceeds `maxSectionCount`. */
export function writePassages(
  blocks: readonly Block[],
  writer: BarWriter,
  { expandsSectionReferences, maxSectionCount }: PassageOptions,
  notices: ChartNotice[],
): Passage[] | null {
  const passages: Passage[] = [];
  for (const block of blocks) {
    const { name, lineNumber } = block;
    const previousPassage = passages.at(-1);

    if (block.lines.length === 0) {
      // An empty heading refers to the earlier section of that name, as `{chorus}` does.
      if (name === null) continue;
      const source = findPassage(passages, name);
      notices.push({ code: source ? "sectionReference" : "skippedText", lineNumber, text: name });
      if (!source || !expandsSectionReferences) continue;
      const startIndex = writer.bars.length;
      writer.appendCopies(source.bars, block.repeatCount);
      writer.endSection();
      passages.push({
        name: block.label ?? source.name,
        lineNumber,
        bars: writer.bars.slice(startIndex),
        lyricLines: [...source.lyricLines],
      });
    } else if (name === null && !block.lastChordRow && previousPassage?.bars.length) {
      appendLyrics(previousPassage, writeBlock(block, writer));
    } else {
      const passage = writeBlock(block, writer);
      if (passage.bars.length + passage.lyricLines.length > 0) passages.push(passage);
    }
    if (writer.isOverLimit || passages.length > maxSectionCount) return null;
  }
  return passages;
}
