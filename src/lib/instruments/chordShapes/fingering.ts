import type { Barre, Frets } from "./types";

export const FINGER_COUNT = 4;

/** How the hand holds a shape. `lowestFret` and `highestFret` are 0 when no string is fretted. */
export type Grip = {
  lowestFret: number;
  highestFret: number;
  fingerCount: number;
  barre: Barre | null;
};

/** The index of the first string that sounds. */
export function getBassIndex(frets: Frets): number {
  return frets.findIndex((fret) => fret !== null);
}

/** The index finger lies across every higher string, so none is open, and it mutes none. */
function findBarre(frets: Frets, lowestFret: number): Barre | null {
  const firstStringIndex = frets.indexOf(lowestFret);
  const lastStringIndex = frets.lastIndexOf(lowestFret);
  if (firstStringIndex === lastStringIndex || frets.includes(0, firstStringIndex)) return null;
  if (frets.slice(firstStringIndex, lastStringIndex).includes(null)) return null;
  return { fret: lowestFret, firstStringIndex, lastStringIndex };
}

/** Returns null when the shape needs more than four fingers, even with a barre. */
export function findGrip(frets: Frets): Grip | null {
  let lowestFret = 0;
  let highestFret = 0;
  let frettedCount = 0;
  let lowestFretCount = 0;
  for (const fret of frets) {
    if (fret === null || fret === 0) continue;
    frettedCount += 1;
    if (fret > highestFret) highestFret = fret;
    if (fret === lowestFret) lowestFretCount += 1;
    if (fret < lowestFret || lowestFret === 0) {
      lowestFret = fret;
      lowestFretCount = 1;
    }
  }

  // Three notes are easier with a finger each. Four take a barre if the last string is under it.
  const prefersBarre = frettedCount === FINGER_COUNT && frets[frets.length - 1] === lowestFret;
  const barre = frettedCount > FINGER_COUNT || prefersBarre ? findBarre(frets, lowestFret) : null;
  const fingerCount = barre ? frettedCount - lowestFretCount + 1 : frettedCount;
  return fingerCount <= FINGER_COUNT ? { lowestFret, highestFret, fingerCount, barre } : null;
}

/** Assigns fingers by ascending fret, then string, one finger a fret where enough remain. */
export function assignFingers(frets: Frets, grip: Grip): (number | null)[] {
  const { barre, lowestFret, fingerCount } = grip;
  const fingers = frets.map((fret): number | null => (fret === barre?.fret ? 1 : null));
  const notes = frets
    .flatMap((fret, stringIndex) => (fret && fret !== barre?.fret ? [{ fret, stringIndex }] : []))
    .sort((a, b) => a.fret - b.fret || a.stringIndex - b.stringIndex);

  // A single note near the nut is played from first position: a ukulele C takes the third finger.
  const indexFingerFret = fingerCount === 1 && lowestFret < FINGER_COUNT ? 1 : lowestFret;
  let finger = barre ? 1 : 0;
  notes.forEach(({ fret, stringIndex }, noteIndex) => {
    const lastAvailableFinger = FINGER_COUNT - (notes.length - 1 - noteIndex);
    finger = Math.min(Math.max(finger + 1, fret - indexFingerFret + 1), lastAvailableFinger);
    fingers[stringIndex] = finger;
  });
  return fingers;
}
