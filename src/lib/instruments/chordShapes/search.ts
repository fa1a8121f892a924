import { FINGER_COUNT } from "./fingering";
import { countBits, toPitchClassBit } from "./tones";
import type { Frets, SearchSpace } from "./types";

/** The largest distance in frets between two fretted notes of a shape. */
const MAX_SPAN = 3;
/** Further up the neck, open strings rank too low to be worth searching. */
const MAX_POSITION_WITH_OPEN_STRINGS = 5;
const MIN_SOUNDING_COUNT = 4;

/** `frets` is reused between calls: copy it to keep it. */
type ShapeVisitor = (frets: Frets, soundingMask: number) => void;

/** For each string, the open and fretted notes within reach that belong to `mask`. */
function listFretOptions(space: SearchSpace, lowestFret: number, mask: number): number[][] {
  const reachableFrets = lowestFret <= MAX_POSITION_WITH_OPEN_STRINGS ? [0] : [];
  if (lowestFret > 0) {
    const highestFret = Math.min(lowestFret + MAX_SPAN, space.maxFret);
    for (let fret = lowestFret; fret <= highestFret; fret += 1) reachableFrets.push(fret);
  }
  return space.strings.map((openMidi) =>
    reachableFrets.filter((fret) => (toPitchClassBit(openMidi + fret) & mask) !== 0),
  );
}

/**
 * Visits, depth first, each shape that sounds every essential tone and whose lowest fretted note is
 * `lowestFret` (0 for open strings only).
 *
 * Without a required bass, every string sounds. With one, the bass is on the first sounding string,
 * and only the last string of the strum and the one next to a fretted bass can be muted.
 */
export function visitShapes(space: SearchSpace, lowestFret: number, visit: ShapeVisitor): void {
  const { strings, tones } = space;
  const fretOptions = listFretOptions(space, lowestFret, tones.allowedMask);
  const frets: (number | null)[] = strings.map(() => null);
  const minSoundingCount = Math.min(MIN_SOUNDING_COUNT, tones.strumStringCount);
  let bassMidi = 0;
  let endIndex = strings.length;

  // `upperCount` counts the notes above `lowestFret`; each takes a finger other than the index.
  function extendShape(index: number, mask: number, noteCount: number, upperCount: number): void {
    const missingCount = countBits(tones.essentialMask & ~mask);
    if (missingCount > endIndex - index || upperCount >= FINGER_COUNT) return;
    const isComplete = missingCount === 0 && noteCount >= minSoundingCount && index >= endIndex - 1;
    if (isComplete && frets.includes(lowestFret)) visit(frets, mask);
    if (index === endIndex) return;

    for (const fret of fretOptions[index] ?? []) {
      const midi = (strings[index] ?? 0) + fret;
      if (midi < bassMidi) continue;
      frets[index] = fret;
      const nextUpperCount = fret > lowestFret ? upperCount + 1 : upperCount;
      extendShape(index + 1, mask | toPitchClassBit(midi), noteCount + 1, nextUpperCount);
    }
    frets[index] = null;
  }

  if (tones.bass === null) {
    extendShape(0, 0, 0, 0);
    return;
  }

  const bassBit = toPitchClassBit(tones.bass);
  listFretOptions(space, lowestFret, bassBit).forEach((bassFrets, bassIndex) => {
    endIndex = Math.min(strings.length, bassIndex + tones.strumStringCount);
    for (const fret of bassFrets) {
      frets[bassIndex] = fret;
      bassMidi = (strings[bassIndex] ?? 0) + fret;
      const upperCount = fret > lowestFret ? 1 : 0;
      extendShape(bassIndex + 1, bassBit, 1, upperCount);
      if (fret > 0) extendShape(bassIndex + 2, bassBit, 1, upperCount);
    }
    frets[bassIndex] = null;
  });
}
