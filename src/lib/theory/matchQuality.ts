import { type ChordFormula, parseChordSuffix } from "./chordSuffix";
import { CHORD_QUALITIES, type ChordQuality } from "./qualities";

export type QualityMatch = { quality: ChordQuality; isExact: boolean };

// The third and the seventh define a chord, so a substitute keeps them before anything else.
const MISMATCH_COSTS = {
  changedThird: 10,
  changedSeventh: 6,
  changedFifth: 4,
  addedExtension: 3,
  addedThird: 2,
  droppedExtension: 2,
  addedNinth: 1,
};

/** One bit for each pitch class above the root. */
function getToneMask({ third, fifth, seventh, extensions }: ChordFormula): number {
  const tones = [third ?? 0, fifth, seventh ?? 0, ...extensions];
  return tones.reduce((mask, semitones) => mask | (1 << semitones), 1);
}

// Every quality id is a valid suffix.
const QUALITY_FORMULAS = CHORD_QUALITIES.flatMap((quality) => {
  const formula = parseChordSuffix(quality);
  return formula ? [{ quality, formula }] : [];
});

const QUALITY_BY_TONE_MASK = new Map(
  QUALITY_FORMULAS.map(({ quality, formula }) => [getToneMask(formula), quality]),
);

function getMismatchCost(written: ChordFormula, candidate: ChordFormula): number {
  let cost = 0;
  if (written.third !== candidate.third) {
    cost += written.third === null ? MISMATCH_COSTS.addedThird : MISMATCH_COSTS.changedThird;
  }
  if (written.seventh !== candidate.seventh) cost += MISMATCH_COSTS.changedSeventh;
  if (written.fifth !== candidate.fifth) cost += MISMATCH_COSTS.changedFifth;
  for (const semitones of written.extensions) {
    if (!candidate.extensions.includes(semitones)) cost += MISMATCH_COSTS.droppedExtension;
  }
  for (const semitones of candidate.extensions) {
    if (written.extensions.includes(semitones)) continue;
    const isImpliedNinth = semitones === 2 && written.seventh !== null;
    cost += isImpliedNinth ? MISMATCH_COSTS.addedNinth : MISMATCH_COSTS.addedExtension;
  }
  return cost;
}

function findNearestQuality(written: ChordFormula): ChordQuality {
  let nearestQuality: ChordQuality = "maj";
  let lowestCost = Infinity;
  for (const { quality, formula } of QUALITY_FORMULAS) {
    const cost = getMismatchCost(written, formula);
    if (cost < lowestCost) {
      nearestQuality = quality;
      lowestCost = cost;
    }
  }
  return nearestQuality;
}

/**
 * The quality with the tones of a normalised `suffix`, or else the nearest one.
 *
 * @example matchQuality("7(b9,#11)") // { quality: "7b9", isExact: false }
 */
export function matchQuality(suffix: string): QualityMatch | null {
  const formula = parseChordSuffix(suffix);
  if (!formula) return null;
  const quality = QUALITY_BY_TONE_MASK.get(getToneMask(formula));
  return { quality: quality ?? findNearestQuality(formula), isExact: quality !== undefined };
}
