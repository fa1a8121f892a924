import type { ScaleDefinition } from "./types";

export const MODAL_SCALES: readonly ScaleDefinition[] = [
  { name: "Dorian", tonalName: "dorian", aliases: ["minor ♮6", "Kafi"] },
  { name: "Phrygian", tonalName: "phrygian", aliases: ["minor ♭2", "Bhairavi", "Kurd"] },
  { name: "Lydian", tonalName: "lydian", aliases: ["major ♯4", "major ♯11", "Kalyan", "Yaman"] },
  { name: "Mixolydian", tonalName: "mixolydian", aliases: ["dominant", "major ♭7", "Khamaj"] },
  { name: "Locrian", tonalName: "locrian", aliases: ["Phrygian ♭5"] },
  {
    name: "Phrygian dominant",
    tonalName: "phrygian dominant",
    aliases: ["Spanish", "Freygish", "Hijaz", "Mixolydian ♭9 ♭13"],
  },
  {
    name: "Dorian ♯4",
    tonalName: "dorian #4",
    aliases: ["Ukrainian Dorian", "Romanian minor", "Nikriz", "Dorian ♯11"],
  },
  { name: "Locrian ♮6", tonalName: "locrian 6", aliases: ["Locrian ♮13"] },
  {
    name: "Ionian ♯5",
    tonalName: "major augmented",
    aliases: ["major augmented", "Ionian augmented"],
  },
  { name: "Lydian ♯2", tonalName: "lydian #9", aliases: ["Lydian ♯9"] },
  {
    name: "ultralocrian",
    tonalName: "ultralocrian",
    aliases: ["altered diminished", "superlocrian 𝄫7"],
  },
];
