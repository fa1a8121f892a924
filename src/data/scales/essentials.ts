import type { ScaleDefinition } from "./types";

export const ESSENTIAL_SCALES: readonly ScaleDefinition[] = [
  { name: "major", tonalName: "major", aliases: ["Ionian", "Bilawal", "Shankarabharanam"] },
  { name: "natural minor", tonalName: "minor", aliases: ["Aeolian", "minor", "Asavari"] },
  { name: "minor pentatonic", tonalName: "minor pentatonic", aliases: ["Yu", "Min’yō"] },
  {
    name: "major pentatonic",
    tonalName: "major pentatonic",
    aliases: ["pentatonic", "Gong", "Bhupali"],
  },
  { name: "blues", tonalName: "minor blues", aliases: ["minor blues", "blues hexatonic"] },
  { name: "major blues", tonalName: "major blues", aliases: ["country blues", "gospel"] },
  { name: "harmonic minor", tonalName: "harmonic minor", aliases: ["Aeolian ♮7", "Kirwani"] },
  { name: "melodic minor", tonalName: "melodic minor", aliases: ["jazz minor", "Dorian ♮7"] },
];
