/** The tones that a chord suffix spells, in semitones above the root. */
export type ChordFormula = {
  /** 2 or 5 in a suspended chord; null where the third is omitted. */
  third: number | null;
  fifth: number;
  seventh: number | null;
  /** Sixths, ninths, elevenths and thirteenths, reduced to one octave. */
  extensions: number[];
};

type FormulaEdit = (formula: ChordFormula, match: RegExpExecArray) => void;

const DEGREE_SEMITONES: Record<string, number> = { 2: 2, 4: 5, 6: 9, 9: 2, 11: 5, 13: 9 };
const STACKED_EXTENSIONS: Record<string, number[]> = { 7: [], 9: [2], 11: [2, 5], 13: [2, 9] };
const ACCIDENTAL_SEMITONES: Record<string, number> = { b: -1, "-": -1, "#": 1, "+": 1 };

/** Adds a seventh and the extensions that `degree` implies: 13 implies 7 and 9. */
function stackDegree(formula: ChordFormula, degree: string, seventh = 10): void {
  formula.seventh ??= seventh;
  formula.extensions.push(...(STACKED_EXTENSIONS[degree] ?? []));
}

function addDegree(formula: ChordFormula, degree = "", accidental = ""): void {
  const offset = ACCIDENTAL_SEMITONES[accidental] ?? 0;
  if (degree === "5") formula.fifth = 7 + offset;
  else if (degree === "7") formula.seventh = offset > 0 ? 11 : 10;
  else formula.extensions.push((DEGREE_SEMITONES[degree] ?? 0) + offset);
}

function diminishTriad(formula: ChordFormula): void {
  formula.third = 3;
  formula.fifth = 6;
}

/** Parts that only open a suffix. The first match applies, so longer spellings come first. */
const OPENING_RULES: [RegExp, FormulaEdit][] = [
  [/5(?![\d+#b-])/y, (formula) => (formula.third = null)],
  [/4/y, (formula) => (formula.third = 5)],
  [
    /(?:mi(?:nor|n)?|Min(?:or)?|MIN?|moll|m(?!a(?!dd|ug))|-(?!5))/y,
    (formula) => (formula.third = 3),
  ],
  [
    /(?:[Dd]im(?:inished)?|DIM|°|o(?!mit)|0(?=7))(7|9)?/y,
    (formula, [, degree]) => {
      diminishTriad(formula);
      if (degree) stackDegree(formula, degree, 9);
    },
  ],
  [
    /(?:ø|h(?=[79]))(7|9|11)?/y,
    (formula, [, degree = "7"]) => {
      diminishTriad(formula);
      stackDegree(formula, degree);
    },
  ],
  [/(?:[Aa]ug(?:mented)?|\+)5?/y, (formula) => (formula.fifth = 8)],
];

/** The number that sets the chord's size, after the opening part: "9" in "m9". */
const SIZE_RULES: [RegExp, FormulaEdit][] = [
  [/7(?:M|maj(?![\d]))/y, (formula) => (formula.seventh = 11)],
  [/(?:dom)?(7|9|11|13)/y, (formula, [, degree = ""]) => stackDegree(formula, degree)],
  [/69|9\/6/y, (formula) => formula.extensions.push(9, 2)],
  [/(2|6)/y, (formula, [, degree]) => addDegree(formula, degree)],
];

/** Parts that follow in any order. */
const MODIFIER_RULES: [RegExp, FormulaEdit][] = [
  [
    /(?:[Mm]aj(?:or)?|MAJ?|[Mm]a(?!dd)|M|j|Δ)(7|9|11|13)/y,
    (formula, [, degree = ""]) => stackDegree(formula, degree, 11),
  ],
  [/Δ/y, (formula) => (formula.seventh = 11)],
  [/(?:[Mm]aj(?:or)?|MAJ|M|dur)(6)?/y, (formula, [, sixth]) => sixth && addDegree(formula, sixth)],
  [
    /sus(?:2(?:sus)?4|4(?:sus)?2)/iy,
    (formula) => {
      formula.third = 5;
      formula.extensions.push(2);
    },
  ],
  [/sus2/iy, (formula) => (formula.third = 2)],
  [
    /sus(?:4|(7|9|13))?/iy,
    (formula, [, degree]) => {
      formula.third = 5;
      if (degree) stackDegree(formula, degree);
    },
  ],
  [
    /add([b#]?)(2|4|6|7|9|11|13)/iy,
    (formula, [, sign, degree]) => addDegree(formula, degree, sign),
  ],
  [/(?:no|omit)3(?:rd)?/y, (formula) => (formula.third = null)],
  [/([b#+-])(5|6|7|9|11|13)/y, (formula, [, sign, degree]) => addDegree(formula, degree, sign)],
  [
    /[(/,]?(5|9|11|13)([+-])(?!\d)/y,
    (formula, [, degree, sign]) => addDegree(formula, degree, sign),
  ],
  [/[(/]4/y, (formula) => (formula.third = 5)],
  [/[(/,](2|6|7|9|11|13)/y, (formula, [, degree]) => addDegree(formula, degree)],
  [/aug|\+/y, (formula) => (formula.fifth = 8)],
  [
    /alt/y,
    (formula) => {
      stackDegree(formula, "7");
      formula.extensions.push(3, 8);
    },
  ],
  // A separator spells no tone.
  [/[(/,](?=.)|\)/y, () => {}],
];

/** Applies the first rule that matches at `index`, and returns the index after the match. */
function applyRule(
  rules: [RegExp, FormulaEdit][],
  formula: ChordFormula,
  suffix: string,
  index: number,
): number {
  if (index === suffix.length) return index;
  for (const [pattern, editFormula] of rules) {
    pattern.lastIndex = index;
    const match = pattern.exec(suffix);
    if (match) {
      editFormula(formula, match);
      return index + match[0].length;
    }
  }
  return index;
}

/**
 * Parses the part of a normalised chord symbol between its root and its slash bass.
 *
 * @example parseChordSuffix("m7(b5)") // { third: 3, fifth: 6, seventh: 10, extensions: [] }
 */
export function parseChordSuffix(suffix: string): ChordFormula | null {
  if (suffix.includes("(") !== suffix.includes(")")) return null;

  const formula: ChordFormula = { third: 4, fifth: 7, seventh: null, extensions: [] };
  let index = applyRule(OPENING_RULES, formula, suffix, 0);
  index = applyRule(SIZE_RULES, formula, suffix, index);
  while (index < suffix.length) {
    const nextIndex = applyRule(MODIFIER_RULES, formula, suffix, index);
    if (nextIndex === index) return null;
    index = nextIndex;
  }
  return formula;
}
