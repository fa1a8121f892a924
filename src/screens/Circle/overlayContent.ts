import type { TFunction } from "i18next";

import { formatSuggestionReason } from "@/components/ChordSuggestionRow";
import { buildPathMarks, type CircleArrow, type CircleMark } from "@/components/KeyCircle";
import type { ChordLabel, Notation } from "@/hooks/useNotation";
import {
  type Chord,
  type ChordPair,
  type ChordSize,
  formatQuality,
  getBorrowedChords,
  getChordPosition,
  getDiatonicChords,
  getDominantResolutions,
  getRelatedKeys,
  getSuggestionReason,
  isSamePosition,
  type Key,
  listDistinctChords,
  listDistinctMoves,
  removeRepeatedChords,
  spellTonic,
  suggestNextChords,
  toConcertChord,
  type Transposition,
} from "@/lib/theory";
import type { Level } from "@/stores/settings";

export type Overlay = "inKey" | "next" | "borrowed" | "dominants" | "relatedKeys" | "path";

export const OVERLAYS_BY_LEVEL: Record<Level, readonly Overlay[]> = {
  beginner: ["inKey", "next", "path", "borrowed", "relatedKeys", "dominants"],
  intermediate: ["inKey", "borrowed", "next", "dominants", "path", "relatedKeys"],
  advanced: ["inKey", "dominants", "borrowed", "relatedKeys", "path", "next"],
};

type ChordButton = { chord: Chord; label: ChordLabel };
type OverlayContent = {
  buttons: ChordButton[];
  marks: CircleMark[];
  moves: ChordPair[];
  /** The end of a move that has to be the active chord for its arrow to stand out. */
  emphasizedEnd?: keyof ChordPair;
  /** The active chord until one is played. The default is the first button's. */
  initialChord?: Chord;
};

/** Keys and chords are at concert pitch. */
type OverlayContext = {
  key: Key;
  transposition: Transposition;
  chordSize: ChordSize;
  songChords: readonly Chord[];
  /** The chords that the suggestions follow. */
  previousChords: readonly Chord[];
  notation: Notation;
  t: TFunction<"circle">;
};

const PATH_LENGTH = 6;

function toButtons(chords: readonly Chord[], notation: Notation): ChordButton[] {
  return chords.map((chord) => ({ chord, label: notation.describeChord(chord) }));
}

function buildInKey({ key, chordSize, notation }: OverlayContext): OverlayContent {
  const buttons = toButtons(getDiatonicChords(key, chordSize), notation);
  const marks = buttons.map(({ chord, label }) => ({ chord, caption: label.numeral }));
  return { buttons, marks, moves: [] };
}

function buildNext({ key, previousChords, notation, t }: OverlayContext): OverlayContent {
  const lastChords = previousChords.slice(-1);
  const buttons = suggestNextChords(previousChords, key).map((chord) => {
    const label = notation.describeChord(chord);
    const reason = formatSuggestionReason(
      getSuggestionReason(chord, previousChords, key),
      notation,
      t,
    );
    const spokenLabel = `${label.spokenLabel}, ${notation.speakAccidentals(reason)}`;
    return { chord, label: { ...label, numeral: reason, spokenLabel } };
  });
  const suggestionMarks = buttons.map(({ chord }) => ({
    chord,
    spokenLabel: t("circle.suggestedWedge", { chord: notation.describeChord(chord).spokenLabel }),
  }));
  return {
    buttons,
    marks: [...suggestionMarks, ...lastChords.map((chord) => ({ chord }))],
    moves: lastChords.flatMap((from) => buttons.map(({ chord }) => ({ from, to: chord }))),
  };
}

function buildBorrowed({ key, chordSize, notation }: OverlayContext): OverlayContent {
  const chords = getBorrowedChords(key, chordSize);
  const tonicChords = getDiatonicChords(key, chordSize).slice(0, 1);
  return {
    buttons: toButtons(chords, notation),
    marks: [...chords, ...tonicChords].map((chord) => ({ chord })),
    moves: [],
  };
}

function buildDominants({ key, notation, t }: OverlayContext): OverlayContent {
  const moves = getDominantResolutions(key);
  const buttons = moves.map(({ from, to }) => {
    const label = notation.describeChord(from);
    const target = notation.describeChord(to);
    const numeral = t("dominantTarget", { target: target.symbol });
    const spokenLabel = t("spokenDominant", {
      chord: label.spokenSymbol,
      target: target.spokenSymbol,
    });
    return { chord: from, label: { ...label, numeral, spokenLabel } };
  });
  const dominantMarks = buttons.map(({ chord, label }) => ({
    chord,
    title: label.symbol,
    caption: notation.describeChord(chord).numeral,
    spokenLabel: label.spokenLabel,
  }));
  return {
    buttons,
    marks: [...dominantMarks, ...moves.map(({ to }) => ({ chord: to }))],
    moves,
    emphasizedEnd: "from",
  };
}

function buildRelatedKeys({
  transposition,
  chordSize,
  notation,
  t,
}: OverlayContext): OverlayContent {
  const content: OverlayContent = { buttons: [], marks: [], moves: [] };
  for (const { relation, key, tonicChord } of getRelatedKeys(notation.writtenKey, chordSize)) {
    const chord = toConcertChord(tonicChord, transposition);
    // Each chord is spelled in its own key: the parallel key of D♭ major is C♯ minor.
    const tonic = notation.formatNote(spellTonic(key));
    const numeral = t(`relations.${relation}.name`);
    const spokenLabel = `${notation.speakKey(key)}, ${numeral}`;
    const symbol = tonic + formatQuality(tonicChord.quality);
    content.buttons.push({
      chord,
      label: { ...notation.describeChord(chord), symbol, numeral, spokenLabel },
    });
    content.marks.push({
      chord,
      title: tonic + formatQuality(key.mode === "major" ? "maj" : "min"),
      caption: t(`relations.${relation}.short`),
      spokenLabel,
    });
  }
  return content;
}

/** Colours every chord of the song, and numbers the last few: arrows for all would hide the labels. */
function buildPath(context: OverlayContext): OverlayContent {
  const { songChords, notation } = context;
  // Offers the chords to start a path with.
  if (songChords.length === 0) return buildInKey(context);
  const pathChords = removeRepeatedChords(songChords).slice(-PATH_LENGTH);
  return {
    buttons: toButtons(pathChords, notation),
    marks: [
      ...buildPathMarks(pathChords),
      ...listDistinctChords(songChords).map((chord) => ({ chord })),
    ],
    moves: listDistinctMoves(pathChords),
    initialChord: pathChords.at(-1),
  };
}

const OVERLAY_BUILDERS: Record<Overlay, (context: OverlayContext) => OverlayContent> = {
  inKey: buildInKey,
  next: buildNext,
  borrowed: buildBorrowed,
  dominants: buildDominants,
  relatedKeys: buildRelatedKeys,
  path: buildPath,
};

/** What `overlay` shows: the buttons under the circle, and the marks and arrows on it. */
export function buildOverlayContent(overlay: Overlay, context: OverlayContext): OverlayContent {
  return OVERLAY_BUILDERS[overlay](context);
}

export function buildArrows(
  { moves, emphasizedEnd = "to" }: OverlayContent,
  activeChord: Chord | null,
): CircleArrow[] {
  const activePosition = activeChord && getChordPosition(activeChord);
  return moves.map((move) => ({
    ...move,
    isEmphasized:
      activePosition !== null &&
      isSamePosition(getChordPosition(move[emphasizedEnd]), activePosition),
  }));
}
