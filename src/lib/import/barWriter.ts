import type { Bar } from "@/lib/song";

import { type BarContext, readBar, readCell } from "./readBar";
import type { CellToken, ChartNotice, Token } from "./types";

type WriterOptions = Omit<BarContext, "report"> & {
  /** False where the chart's only bar lines are repeat signs: each chord is then one bar. */
  hasPlainBarLines: boolean;
  maxBarCount: number;
  notices: ChartNotice[];
};

/** Writes rows of tokens out as one list of bars, with every repeat expanded. */
export class BarWriter {
  readonly bars: Bar[] = [];
  private readonly options: WriterOptions;
  private readonly context: BarContext;
  private lineNumber = 0;
  /** Where a closing repeat sign returns to. */
  private repeatStartIndex = 0;
  private openRepeatLineNumber: number | null = null;
  private endingStartIndex: number | null = null;
  /** The bars that the open repeat plays before each of its endings. */
  private barsBeforeEnding: Bar[] = [];
  /** A grid leaves the bar after "%%" blank. */
  private expectsBlankBar = false;

  constructor(options: WriterOptions) {
    this.options = options;
    this.context = {
      ...options,
      report: (notice) => options.notices.push({ ...notice, lineNumber: this.lineNumber }),
    };
  }

  /** Writing stops here, so that nested repeat counts cannot exhaust memory. */
  get isOverLimit(): boolean {
    return this.bars.length > this.options.maxBarCount;
  }

  appendCopies(bars: readonly Bar[], copyCount: number): void {
    for (let index = 0; index < copyCount && bars.length > 0 && !this.isOverLimit; index++) {
      for (const bar of bars) this.bars.push(bar);
    }
  }

  /** A repeat does not reach across sections. */
  endSection(): void {
    this.startRepeat(null);
  }

  writeRow(tokens: readonly Token[], lineNumber: number): void {
    this.lineNumber = lineNumber;
    const isBarred = this.options.hasPlainBarLines && tokens.some(({ type }) => type === "barLine");
    let cells: CellToken[] = [];
    let countStartIndex = this.bars.length;
    let isAfterBarLine = false;

    const flushCells = (isEnclosed: boolean): void => {
      if (isBarred) this.writeBar(cells, isEnclosed);
      else for (const cell of cells) this.writeUnbarredCell(cell);
      cells = [];
    };

    for (const [index, token] of tokens.entries()) {
      if (this.isOverLimit) return;
      const neighbours = [tokens[index - 1], tokens[index + 1]];
      switch (token.type) {
        case "barLine":
          if (isBarred && isSingleBarLine(token) && isSingleBarLine(tokens[index - 1]))
            this.writeBlankBar();
          flushCells(isAfterBarLine);
          if (token.closesRepeat) this.closeRepeat(findRepeatCount(neighbours));
          if (token.opensRepeat) this.startRepeat(lineNumber);
          isAfterBarLine = true;
          break;
        case "repeatCount":
          if (neighbours.some(isClosingRepeat)) break;
          flushCells(false);
          this.repeatBarsFrom(countStartIndex, token.count);
          countStartIndex = this.bars.length;
          break;
        case "ending":
          this.startEnding(token.number);
          break;
        case "annotation":
          this.context.report({ code: "skippedText", text: token.text });
          break;
        default:
          cells.push(token);
      }
    }
    flushCells(false);
  }

  private writeUnbarredCell(cell: CellToken): void {
    if (this.isOverLimit || this.repeatBars(cell)) return;
    const chord = readCell(cell, this.context);
    if (chord) this.bars.push([{ chord, startPulse: 0 }]);
    else if (cell.type === "noChord") this.bars.push([]);
  }

  private writeBar(cells: readonly CellToken[], isEnclosed: boolean): void {
    const [firstCell, ...otherCells] = cells;
    if (!firstCell) return;
    const isBlank = cells.every(({ type }) => type === "hold");
    const isCovered = isBlank && this.expectsBlankBar;
    this.expectsBlankBar = false;
    if (isCovered) return;
    if (otherCells.every(({ type }) => type === "hold") && this.repeatBars(firstCell)) return;

    // Words outside the bar lines are a margin note and not a bar.
    if (!isEnclosed && cells.every(({ type }) => type === "unknown")) {
      for (const cell of cells) readCell(cell, this.context);
      return;
    }
    const heldChord = this.bars.at(-1)?.at(-1)?.chord ?? null;
    this.appendCopies(readBar(cells, heldChord, this.context), 1);
  }

  private writeBlankBar(): void {
    if (!this.expectsBlankBar) this.context.report({ code: "emptyBar", text: "| |" });
    this.writeBar([{ type: "hold", text: "." }], true);
  }

  /** Returns false unless `cell` is a "%" or "%%" with enough bars before it. */
  private repeatBars(cell: CellToken): boolean {
    if (cell.type !== "barRepeat" || this.bars.length < cell.barCount) return false;
    this.appendCopies(this.bars.slice(-cell.barCount), 1);
    this.expectsBlankBar = cell.barCount > 1;
    return true;
  }

  private repeatBarsFrom(startIndex: number, playCount: number): void {
    const bars = this.bars.slice(startIndex);
    if (bars.length === 0) this.context.report({ code: "skippedText", text: `x${playCount}` });
    this.appendCopies(bars, playCount - 1);
  }

  /** `lineNumber` is that of an opening sign. Reports an earlier sign that was never closed. */
  private startRepeat(lineNumber: number | null): void {
    if (this.openRepeatLineNumber !== null) {
      this.options.notices.push({
        code: "unclosedRepeat",
        lineNumber: this.openRepeatLineNumber,
        text: "|:",
      });
    }
    this.repeatStartIndex = this.bars.length;
    this.openRepeatLineNumber = lineNumber;
    this.endingStartIndex = null;
  }

  private startEnding(endingNumber: number): void {
    if (endingNumber === 1) {
      this.barsBeforeEnding = this.bars.slice(this.repeatStartIndex);
    }
    this.endingStartIndex = this.bars.length;
  }

  private closeRepeat(playCount: number): void {
    if (this.endingStartIndex === null) {
      this.appendCopies(this.bars.slice(this.repeatStartIndex), playCount - 1);
    } else {
      const ending = this.bars.slice(this.endingStartIndex);
      this.appendCopies([...this.barsBeforeEnding, ...ending], playCount - 2);
      this.appendCopies(this.barsBeforeEnding, 1);
    }
    this.openRepeatLineNumber = null;
    this.startRepeat(null);
  }
}

function isSingleBarLine(token: Token | undefined): boolean {
  return token?.type === "barLine" && token.isSingle;
}

function isClosingRepeat(token: Token | undefined): boolean {
  return token?.type === "barLine" && token.closesRepeat;
}

/** A closing repeat sign plays twice unless a count stands beside it: ":| x3". */
function findRepeatCount(neighbours: readonly (Token | undefined)[]): number {
  return neighbours.find((token) => token?.type === "repeatCount")?.count ?? 2;
}
