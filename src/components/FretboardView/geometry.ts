import { sizes } from "@/themes";

/** The open strings and twelve frets. */
const OCTAVE_COLUMN_COUNT = 13;
const FRET_NUMBER_HEIGHT = 20;
/** Keeps the open-string markers clear of the screen's edge. */
const EDGE_PADDING = 8;
const REGULAR_FRET_WIDTH = 46;
const COMPACT_FRET_WIDTH = 30;
const COMPACT_STRING_SPACING = 23;
const MAX_STRING_SPACING = 68;

type GeometryOptions = {
  stringCount: number;
  maxFret: number;
  viewportWidth: number;
  isLeftHanded: boolean;
  isScrollable: boolean;
  isCompact: boolean;
  expandedHeight: number | undefined;
};

export type FretboardGeometry = {
  width: number;
  height: number;
  boardHeight: number;
  fretWidth: number;
  stringSpacing: number;
  markerSize: number;
  /** The highest fret drawn. */
  lastFret: number;
  /** The centre of a fret's column. Fret 0 is beyond the nut, which is at fret 0.5. */
  getX(fret: number): number;
  /** String 0 is at the bottom. */
  getY(stringIndex: number): number;
};

function getStringSpacing({ stringCount, isCompact, expandedHeight }: GeometryOptions): number {
  if (expandedHeight !== undefined) {
    return Math.min(MAX_STRING_SPACING, (expandedHeight - FRET_NUMBER_HEIGHT) / stringCount);
  }
  if (isCompact) return stringCount > 4 ? COMPACT_STRING_SPACING : COMPACT_FRET_WIDTH;
  return stringCount > 4 ? sizes.touchTarget : 52;
}

function getColumns(options: GeometryOptions): { fretWidth: number; lastFret: number } {
  const { maxFret, viewportWidth, isScrollable, isCompact, expandedHeight } = options;
  const minFretWidth = isCompact ? COMPACT_FRET_WIDTH : REGULAR_FRET_WIDTH;
  if (!isScrollable) {
    const columnCount = Math.min(Math.floor(viewportWidth / minFretWidth), OCTAVE_COLUMN_COUNT);
    return { fretWidth: viewportWidth / columnCount, lastFret: columnCount - 1 };
  }
  const octaveFretWidth = (viewportWidth - 2 * EDGE_PADDING) / OCTAVE_COLUMN_COUNT;
  const fretWidth =
    expandedHeight === undefined ? Math.max(minFretWidth, octaveFretWidth) : octaveFretWidth;
  return { fretWidth, lastFret: maxFret };
}

export function createFretboardGeometry(options: GeometryOptions): FretboardGeometry {
  const { stringCount, isLeftHanded, isScrollable, isCompact } = options;
  const { fretWidth, lastFret } = getColumns(options);
  const stringSpacing = getStringSpacing(options);
  const padding = isScrollable ? EDGE_PADDING : 0;
  const width = (lastFret + 1) * fretWidth + 2 * padding;
  const boardHeight = stringCount * stringSpacing;
  return {
    width,
    height: boardHeight + FRET_NUMBER_HEIGHT,
    boardHeight,
    fretWidth,
    stringSpacing,
    markerSize: Math.round(Math.min(fretWidth, stringSpacing) * (isCompact ? 0.84 : 0.7)),
    lastFret,
    getX(fret) {
      const x = padding + (fret + 0.5) * fretWidth;
      return isLeftHanded ? width - x : x;
    },
    getY: (stringIndex) => boardHeight - (stringIndex + 0.5) * stringSpacing,
  };
}
