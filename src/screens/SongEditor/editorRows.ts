import { type BarCell, BARS_PER_ROW, layoutBars } from "@/components/BarGrid";
import type { ChordLabel, Notation } from "@/hooks/useNotation";
import { getSectionBars, type Section, SONG_LIMITS } from "@/lib/song";

export type BarsRow = { cells: BarCell[]; labelsByBar: ChordLabel[][] };

/** One item of the editor's virtualised list. */
export type EditorRow = { key: string; section: Section } & (
  | { type: "heading" | "lyrics" }
  | ({ type: "bars" } & BarsRow)
);

type RowOptions = { notation: Notation; rowWidth: number; chipScale: number; isEditable: boolean };

function buildSectionRows(
  section: Section,
  { notation, rowWidth, chipScale, isEditable }: RowOptions,
): EditorRow[] {
  const labelsByBar = getSectionBars(section).map((bar) =>
    bar.map(({ chord }) => notation.describeChord(chord)),
  );
  // The add-bar button fills a gap in the last row; a full row would push it onto a row of its own.
  const hasAddButton =
    isEditable && section.barCount < SONG_LIMITS.maxBars && section.barCount % BARS_PER_ROW !== 0;
  const cellCount = section.barCount + Number(hasAddButton);
  const barRows = layoutBars(labelsByBar, cellCount, rowWidth, chipScale);
  const rows: EditorRow[] = [
    { type: "heading", key: section.id, section },
    ...barRows.map((cells, index): EditorRow => ({
      type: "bars",
      key: `${section.id} ${index}`,
      section,
      cells,
      labelsByBar,
    })),
  ];
  if (section.lyrics !== "") rows.push({ type: "lyrics", key: `${section.id} lyrics`, section });
  return rows;
}

/** Returns a function that lists the rows of `sections`. An unchanged section keeps its row objects. */
export function createRowBuilder(
  options: RowOptions,
): (sections: readonly Section[]) => EditorRow[] {
  const rowsBySection = new WeakMap<Section, EditorRow[]>();
  return (sections) =>
    sections.flatMap((section) => {
      const rows = rowsBySection.get(section) ?? buildSectionRows(section, options);
      rowsBySection.set(section, rows);
      return rows;
    });
}
