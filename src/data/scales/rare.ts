import type { ScaleDefinition } from "./types";

export const RARE_SCALES: readonly ScaleDefinition[] = [
  { name: "enigmatic", intervals: "1P 2m 3M 4A 5A 6A 7M", aliases: ["Verdi’s scala enigmatica"] },
  { name: "Prometheus", tonalName: "prometheus", aliases: ["mystic", "Scriabin hexatonic"] },
  { name: "Prometheus Neapolitan", tonalName: "prometheus neapolitan", aliases: ["Prometheus ♭2"] },
  {
    name: "leading whole tone",
    intervals: "1P 2M 3M 4A 5A 6A 7M",
    aliases: ["Lydian augmented ♯6"],
  },
  { name: "Lydian minor", tonalName: "lydian minor", aliases: ["Lydian dominant ♭6"] },
  { name: "major Locrian", tonalName: "locrian major", aliases: ["Arabian", "Mixolydian ♭5 ♭6"] },
  {
    name: "Lydian augmented dominant",
    tonalName: "lydian augmented dominant",
    aliases: ["Lydian ♯5 ♭7"],
  },
  { name: "Lydian augmented ♯2", tonalName: "lydian augmented #2", aliases: ["Lydian ♯2 ♯5"] },
  { name: "Lydian ♯6", tonalName: "lydian #6", aliases: ["Chitrambari"] },
  { name: "Lydian ♯2 ♯6", tonalName: "lydian #2 #6", aliases: ["Rasikapriya"] },
  { name: "Ionian ♯2", tonalName: "ionian #2", aliases: ["major ♯9", "Shulini"] },
  { name: "Ionian ♯2 ♯5", tonalName: "ionian augmented #2", aliases: ["Ionian augmented ♯2"] },
  { name: "Mixolydian augmented", tonalName: "mixolydian augmented", aliases: ["Mixolydian ♯5"] },
  { name: "Aeolian ♯4", tonalName: "aeolian #4", aliases: ["Shanmukhapriya"] },
  { name: "Phrygian ♭4", tonalName: "phrygian b4", aliases: ["altered ♮5"] },
  { name: "ultraphrygian", tonalName: "ultraphrygian", aliases: ["Phrygian ♭4 𝄫7"] },
  { name: "Locrian dominant", tonalName: "locrian dominant", aliases: ["Locrian ♮3"] },
  {
    name: "Locrian ♮2 ♭4",
    tonalName: "locrian #2 b4",
    aliases: ["half-diminished ♭4", "altered ♮2"],
  },
  { name: "Locrian 𝄫7", tonalName: "locrian bb7", aliases: ["Locrian diminished"] },
  { name: "Locrian 𝄫3 𝄫7", tonalName: "locrian bb3 bb7", aliases: ["double harmonic mode 7"] },
];
