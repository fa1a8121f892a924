import type { ScaleDefinition } from "./types";

export const JAZZ_SCALES: readonly ScaleDefinition[] = [
  {
    name: "altered",
    tonalName: "altered",
    aliases: ["superlocrian", "diminished whole tone", "altered dominant", "alt"],
  },
  {
    name: "Lydian dominant",
    tonalName: "lydian dominant",
    aliases: ["Lydian ♭7", "Mixolydian ♯11", "overtone", "acoustic", "Bartók"],
  },
  {
    name: "Locrian ♮2",
    tonalName: "locrian #2",
    aliases: ["half-diminished", "Locrian ♯2", "Locrian ♮9", "Aeolian ♭5"],
  },
  { name: "Lydian augmented", tonalName: "lydian augmented", aliases: ["Lydian ♯5"] },
  {
    name: "Mixolydian ♭6",
    tonalName: "mixolydian b6",
    aliases: ["Mixolydian ♭13", "Aeolian dominant", "Charukeshi"],
  },
  { name: "Dorian ♭2", tonalName: "dorian b2", aliases: ["Dorian ♭9", "Phrygian ♮6"] },
  { name: "bebop dominant", tonalName: "bebop", aliases: ["bebop", "bebop Mixolydian"] },
  { name: "bebop major", tonalName: "bebop major", aliases: ["major sixth diminished"] },
  { name: "bebop Dorian", tonalName: "bebop minor", aliases: ["bebop minor"] },
  {
    name: "bebop melodic minor",
    intervals: "1P 2M 3m 4P 5P 5A 6M 7M",
    aliases: ["minor sixth diminished"],
  },
  { name: "bebop harmonic minor", tonalName: "minor bebop", aliases: ["bebop natural minor"] },
  { name: "bebop Locrian", tonalName: "bebop locrian", aliases: ["bebop half-diminished"] },
  {
    name: "composite blues",
    tonalName: "composite blues",
    aliases: ["nine-note blues", "Mixolydian blues"],
  },
  { name: "harmonic major", tonalName: "harmonic major", aliases: ["Ionian ♭6", "major ♭13"] },
  { name: "Mixolydian ♭2", tonalName: "mixolydian b2", aliases: ["Mixolydian ♭9", "Ahir Bhairav"] },
  {
    name: "Lydian diminished",
    tonalName: "lydian diminished",
    aliases: ["Lydian ♭3", "melodic minor ♯4"],
  },
  { name: "Dorian ♭5", tonalName: "dorian b5", aliases: ["Locrian ♮2 ♮6"] },
  { name: "major hexatonic", intervals: "1P 2M 3M 4P 5P 6M", aliases: ["diatonic hexachord"] },
  { name: "minor hexatonic", intervals: "1P 2M 3m 4P 5P 7m", aliases: ["minor pentatonic add 9"] },
];
