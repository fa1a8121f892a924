import { getPulseCount, TIME_SIGNATURES, type TimeSignature } from "@/lib/song";

import type { Token } from "./types";

function countCellsOfMarkedBars(tokens: readonly Token[]): number[] {
  const cellCounts: number[] = [];
  let cells: Token[] = [];
  for (const token of tokens) {
    if (token.type === "chord" || token.type === "hold") cells.push(token);
    if (token.type !== "barLine") continue;
    if (cells.some(({ type }) => type === "hold")) cellCounts.push(cells.length);
    cells = [];
  }
  return cellCounts;
}

/** The meter that two or more bars with beat marks agree on: "| C . . | G . . |" is in 3/4. */
export function inferTimeSignature(rows: readonly (readonly Token[])[]): TimeSignature | undefined {
  const cellCounts = rows.flatMap(countCellsOfMarkedBars);
  if (cellCounts.length < 2) return undefined;
  return TIME_SIGNATURES.find((timeSignature) =>
    cellCounts.every((cellCount) => cellCount === getPulseCount(timeSignature)),
  );
}
