import type { Notation } from "@/hooks/useNotation";
import {
  type Chord,
  type CirclePosition,
  countCircleSteps,
  formatQuality,
  getChordPosition,
  getKeyAtIndex,
  getKeySignature,
  getPositionTriad,
  type HarmonicFunction,
  isSamePosition,
  type Key,
  listEnharmonicKeys,
  spellChordRoot,
  spellTonic,
  toConcertChord,
  toConcertKey,
  toWrittenChord,
  type Transposition,
} from "@/lib/theory";

import { STEP_DEGREES } from "./geometry";

/** Colours the wedge of a concert chord by its function. The first mark on a wedge wins. */
export type CircleMark = {
  chord: Chord;
  /** Replaces the name of the wedge's triad. */
  title?: string;
  /** Replaces the numeral of the wedge's triad. */
  caption?: string;
  /** Step numbers of a path, shown in place of the caption. */
  badge?: string;
  spokenLabel?: string;
};

export type Wedge = {
  id: string;
  /** At written pitch. `chord` and `key` are at concert pitch. */
  position: CirclePosition;
  spanDegrees: number;
  chord: Chord;
  /** Null for a diminished cell. */
  key: Key | null;
  /** Sharps (positive) or flats of the written key. Null where the title names no key, as G♯ does. */
  signature: number | null;
  title: string;
  spokenLabel: string;
  /** Null for a wedge without a mark. */
  marking: { harmonicFunction: HarmonicFunction; caption: string; badge?: string } | null;
  isActive: boolean;
};

type WedgeOptions = {
  notation: Notation;
  transposition: Transposition;
  marks: readonly CircleMark[];
  activeChord: Chord | null;
};

const DIMINISHED_SPAN_DEGREES = 52;

export const CIRCLE_INDEXES = Array.from({ length: 12 }, (_, index) => index);

export function getWrittenPosition(chord: Chord, transposition: Transposition): CirclePosition {
  return getChordPosition(toWrittenChord(chord, transposition));
}

/** A diminished cell is wider than a step, for its label, unless it has a neighbour. */
function getSpanDegrees(position: CirclePosition, positions: readonly CirclePosition[]): number {
  if (position.ring !== "diminished") return STEP_DEGREES;
  const hasNeighbour = positions.some(
    ({ ring, index }) =>
      ring === position.ring && Math.abs(countCircleSteps(index, position.index)) === 1,
  );
  return hasNeighbour ? STEP_DEGREES : DIMINISHED_SPAN_DEGREES;
}

/** A marked wedge is titled as a chord of `selectedKey`, so its key takes that spelling if it can. */
function getWedgeKey(
  position: CirclePosition,
  selectedKey: Key,
  isMarked: boolean,
): { writtenKey: Key | null; signature: number | null } {
  if (position.ring === "diminished") return { writtenKey: null, signature: null };
  const usualKey = getKeyAtIndex(position.index, position.ring, selectedKey);
  const rootName = spellChordRoot(getPositionTriad(position), selectedKey);
  const titledKey = isMarked
    ? listEnharmonicKeys(usualKey).find((key) => spellTonic(key) === rootName)
    : usualKey;
  return {
    writtenKey: titledKey ?? usualKey,
    signature: titledKey ? getKeySignature(titledKey) : null,
  };
}

/** The 24 key wedges, then a cell for each diminished chord that is marked or active. */
export function listWedges(options: WedgeOptions): Wedge[] {
  const { notation, transposition, activeChord } = options;
  const marks = activeChord ? [...options.marks, { chord: activeChord }] : options.marks;
  const isAtPosition = (chord: Chord, position: CirclePosition): boolean =>
    isSamePosition(getWrittenPosition(chord, transposition), position);
  const positions = (["major", "minor", "diminished"] as const)
    .flatMap((ring) => CIRCLE_INDEXES.map((index) => ({ ring, index })))
    .filter(
      (position) =>
        position.ring !== "diminished" || marks.some(({ chord }) => isAtPosition(chord, position)),
    );

  return positions.map((position) => {
    const { ring, index } = position;
    const triad = toConcertChord(getPositionTriad(position), transposition);
    const mark: CircleMark | undefined = marks.find(({ chord }) => isAtPosition(chord, position));
    const { writtenKey, signature } = getWedgeKey(
      position,
      notation.writtenKey,
      mark !== undefined,
    );
    const wedge = {
      id: `${ring}-${index}`,
      position,
      spanDegrees: getSpanDegrees(position, positions),
      chord: mark?.chord ?? triad,
      key: writtenKey && toConcertKey(writtenKey, transposition),
      signature,
      isActive: activeChord !== null && isAtPosition(activeChord, position),
    };
    if (!mark && writtenKey) {
      const title = notation.formatNote(spellTonic(writtenKey)) + formatQuality(triad.quality);
      return { ...wedge, title, spokenLabel: notation.speakKey(writtenKey), marking: null };
    }

    const { symbol, numeral } = notation.describeChord(triad);
    const { harmonicFunction, spokenLabel } = notation.describeChord(wedge.chord);
    return {
      ...wedge,
      title: mark?.title ?? symbol,
      spokenLabel: mark?.spokenLabel ?? spokenLabel,
      marking: { harmonicFunction, caption: mark?.caption ?? numeral, badge: mark?.badge },
    };
  });
}
