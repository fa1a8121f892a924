import type { ScaleDefinition } from "./types";

export const SYMMETRIC_SCALES: readonly ScaleDefinition[] = [
  { name: "whole tone", intervals: "1P 2M 3M 4A 5A 7m", aliases: ["Messiaen mode 1"] },
  {
    name: "half-whole diminished",
    intervals: "1P 2m 2A 3M 4A 5P 6M 7m",
    aliases: ["dominant diminished", "octatonic", "Messiaen mode 2"],
  },
  { name: "whole-half diminished", tonalName: "diminished", aliases: ["diminished", "octatonic"] },
  { name: "augmented", intervals: "1P 3m 3M 5P 5A 7M", aliases: ["symmetrical augmented"] },
  { name: "inverse augmented", tonalName: "six tone symmetric", aliases: ["six-tone symmetric"] },
  { name: "tritone", intervals: "1P 2m 3M 5d 5P 7m", aliases: ["Petrushka"] },
  { name: "chromatic", tonalName: "chromatic", aliases: ["twelve-tone"] },
  {
    name: "Messiaen mode 3",
    tonalName: "messiaen's mode #3",
    aliases: ["third mode of limited transposition"],
  },
  {
    name: "Messiaen mode 4",
    tonalName: "messiaen's mode #4",
    aliases: ["fourth mode of limited transposition"],
  },
  {
    name: "Messiaen mode 5",
    tonalName: "messiaen's mode #5",
    aliases: ["fifth mode of limited transposition"],
  },
  {
    name: "Messiaen mode 6",
    tonalName: "messiaen's mode #6",
    aliases: ["sixth mode of limited transposition"],
  },
  {
    name: "Messiaen mode 7",
    tonalName: "messiaen's mode #7",
    aliases: ["seventh mode of limited transposition"],
  },
];
