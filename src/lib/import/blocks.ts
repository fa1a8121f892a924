import type { ChartNotice, NumberedItem } from "./types";

type BlockLine = Extract<NumberedItem, { type: "chords" | "lyrics" }>;

/** The lines under one heading or in one ChordPro environment. */
export type Block = {
  name: string | null;
  origin: "heading" | "environment" | "reference" | "implicit";
  /** The name that a reference gives to its copy: "Final" in `{chorus: Final}`. */
  label?: string;
  repeatCount: number;
  lineNumber: number;
  lines: BlockLine[];
  lastChordRow?: Extract<BlockLine, { type: "chords" }>;
};

function getFirstWord(name: string | null): string | undefined {
  return name?.toLowerCase().split(" ")[0];
}

function appendLine(block: Block, line: BlockLine): void {
  // A count on a line of its own belongs to the row above it, or else to the heading.
  const [token, ...otherTokens] = line.type === "chords" ? line.tokens : [];
  if (token?.type !== "repeatCount" || otherTokens.length > 0) {
    block.lines.push(line);
    if (line.type === "chords") block.lastChordRow = line;
  } else if (block.lastChordRow) {
    block.lastChordRow.tokens.push(token);
  } else {
    block.repeatCount = token.count;
  }
}

/** Groups a chart's chord rows and lyrics by heading. Collects the items' notices in `notices`. */
export function groupIntoBlocks(items: readonly NumberedItem[], notices: ChartNotice[]): Block[] {
  const blocks: Block[] = [];
  let current: Block | null = null;

  for (const item of items) {
    const { lineNumber } = item;
    const openBlock = (block: Pick<Block, "name" | "origin"> & Partial<Block>): Block => {
      const newBlock = { repeatCount: 1, lineNumber, lines: [], ...block };
      blocks.push(newBlock);
      return newBlock;
    };
    const emptyBlock: Block | null = current?.lines.length === 0 ? current : null;

    switch (item.type) {
      case "heading":
        // A heading at the top of an environment names that environment.
        if (emptyBlock?.origin === "environment") {
          Object.assign(emptyBlock, { name: item.name, repeatCount: item.repeatCount });
        } else {
          current = openBlock({
            name: item.name,
            origin: "heading",
            repeatCount: item.repeatCount,
          });
        }
        break;
      case "environmentStart":
        // So does a heading right before it, unless the two name different parts.
        if (
          emptyBlock &&
          (item.name === null || getFirstWord(item.name) === getFirstWord(emptyBlock.name))
        ) {
          if (item.isLabelled) emptyBlock.name = item.name;
        } else {
          current = openBlock({ name: item.name, origin: "environment" });
        }
        break;
      case "environmentEnd":
        current = null;
        break;
      case "sectionReference":
        openBlock({
          name: item.name,
          origin: "reference",
          label: item.label,
          repeatCount: item.repeatCount,
        });
        current = null;
        break;
      case "chords":
      case "lyrics":
        current ??= openBlock({ name: null, origin: "implicit" });
        appendLine(current, item);
        break;
      case "notice":
        notices.push({ code: item.code, lineNumber, text: item.text });
        break;
      case "field":
        break;
    }
  }
  return blocks;
}
