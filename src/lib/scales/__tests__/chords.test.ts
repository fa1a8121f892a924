import { formatQuality } from "@/lib/theory";

import { getScale, listScaleChords, spellScale } from "..";

it.each([
  ["C", "major", "triads", "C Dm Em F G Am B°"],
  ["C", "major", "sevenths", "Cmaj7 Dm7 Em7 Fmaj7 G7 Am7 Bm7♭5"],
  ["E", "minor-pentatonic", "triads", "Em G"],
  ["E", "minor-pentatonic", "suspendedAndSixths", "Esus4 Gsus2 G6 Asus2 Asus4 Dsus2 Dsus4"],
  ["Gb", "major", "triads", "Gb Abm Bbm Cb Db Ebm F°"],
] as const)("%s %s has the %s %s", (root, scaleId, family, expected) => {
  const chords = listScaleChords(spellScale(getScale(scaleId), root), family);
  const symbols = chords.map(({ chord, rootName }) => rootName + formatQuality(chord.quality));
  expect(symbols.join(" ")).toBe(expected);
});
