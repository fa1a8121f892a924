import type { ChordShape } from "./types";

const STRING_SPACING = 14;
const FRET_SPACING = 17;
const BOX_ROW_COUNT = 4;
/** Holds the fret label on one side, and centres the grid on the other. */
const SIDE_MARGIN = 20;
/** Holds the open and muted marks. */
const TOP_MARGIN = 14;
const BOTTOM_MARGIN = 2;
const MARK_Y = 6;
const MARK_RADIUS = 3;
const DOT_RADIUS = 6;

type Point = { x: number; y: number };
type Line = { x1: number; y1: number; x2: number; y2: number; strokeWidth: number };

/** A vertical chord box in SVG user units. Every `x` and `y` of a circle or label is its centre. */
export type ChordShapeLayout = {
  width: number;
  height: number;
  gridLines: Line[];
  /** The nut, the barre and the crosses over muted strings: draw them with round caps. */
  strokes: Line[];
  openStrings: (Point & { radius: number })[];
  dots: (Point & { radius: number; finger: number })[];
  /** The number of the first fret drawn, or null when the box starts at the nut. */
  fretLabel: (Point & { fret: number }) | null;
};

function createCross(x: number): Line[] {
  return [-MARK_RADIUS, MARK_RADIUS].map((offset) => ({
    x1: x - offset,
    y1: MARK_Y - MARK_RADIUS,
    x2: x + offset,
    y2: MARK_Y + MARK_RADIUS,
    strokeWidth: 1.2,
  }));
}

/** String 0 is on the left, or on the right when `isLeftHanded`. */
export function layoutChordShape(shape: ChordShape, isLeftHanded: boolean): ChordShapeLayout {
  const { frets, fingers, barre } = shape;
  const frettedFrets = frets.flatMap((fret) => (fret ? [fret] : []));
  const firstFret = Math.max(0, ...frettedFrets) > BOX_ROW_COUNT ? Math.min(...frettedFrets) : 1;
  const left = SIDE_MARGIN;
  const right = left + (frets.length - 1) * STRING_SPACING;
  const bottom = TOP_MARGIN + BOX_ROW_COUNT * FRET_SPACING;
  const width = right + SIDE_MARGIN;

  const getX = (stringIndex: number): number =>
    isLeftHanded ? right - stringIndex * STRING_SPACING : left + stringIndex * STRING_SPACING;
  const getY = (fret: number): number => TOP_MARGIN + (fret - firstFret + 0.5) * FRET_SPACING;
  const createRow = (y: number, strokeWidth: number, x1 = left, x2 = right): Line => ({
    x1,
    y1: y,
    x2,
    y2: y,
    strokeWidth,
  });

  const strokes = frets.flatMap((fret, index) => (fret === null ? createCross(getX(index)) : []));
  if (firstFret === 1) strokes.push(createRow(TOP_MARGIN, 3));
  if (barre) {
    const { fret, firstStringIndex, lastStringIndex } = barre;
    strokes.push(
      createRow(getY(fret), DOT_RADIUS * 2, getX(firstStringIndex), getX(lastStringIndex)),
    );
  }

  const fretLabelX = isLeftHanded ? width - DOT_RADIUS : DOT_RADIUS;
  return {
    width,
    height: bottom + BOTTOM_MARGIN,
    gridLines: [
      ...frets.map((_, index) => {
        const x = getX(index);
        return { x1: x, y1: TOP_MARGIN, x2: x, y2: bottom, strokeWidth: 1 };
      }),
      ...Array.from({ length: BOX_ROW_COUNT + 1 }, (_, index) =>
        createRow(TOP_MARGIN + index * FRET_SPACING, 1),
      ),
    ],
    strokes,
    openStrings: frets.flatMap((fret, index) =>
      fret === 0 ? [{ x: getX(index), y: MARK_Y, radius: MARK_RADIUS }] : [],
    ),
    dots: frets.flatMap((fret, index) => {
      const finger = fingers[index];
      return fret && finger ? [{ x: getX(index), y: getY(fret), radius: DOT_RADIUS, finger }] : [];
    }),
    fretLabel: firstFret === 1 ? null : { x: fretLabelX, y: getY(firstFret), fret: firstFret },
  };
}
