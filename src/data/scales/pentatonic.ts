import type { ScaleDefinition } from "./types";

export const PENTATONIC_SCALES: readonly ScaleDefinition[] = [
  { name: "suspended pentatonic", tonalName: "egyptian", aliases: ["Egyptian", "Shang"] },
  {
    name: "Man Gong",
    tonalName: "malkos raga",
    aliases: ["blues minor pentatonic", "Malkauns", "Jue"],
  },
  {
    name: "Ritusen",
    tonalName: "ritusen",
    aliases: ["blues major pentatonic", "Yo", "Zhi", "Durga"],
  },
  {
    name: "dominant pentatonic",
    intervals: "1P 2M 3M 5P 7m",
    aliases: ["dominant ninth pentatonic"],
  },
  {
    name: "minor sixth pentatonic",
    tonalName: "minor six pentatonic",
    aliases: ["minor 6 pentatonic"],
  },
  {
    name: "minor-major pentatonic",
    tonalName: "minor #7m pentatonic",
    aliases: ["minor ♮7 pentatonic"],
  },
  {
    name: "major ♭6 pentatonic",
    tonalName: "flat six pentatonic",
    aliases: ["major ♭13 pentatonic"],
  },
  {
    name: "major ♭2 pentatonic",
    tonalName: "scriabin",
    aliases: ["Scriabin", "major ♭9 pentatonic"],
  },
  { name: "Ionian pentatonic", tonalName: "ionian pentatonic", aliases: ["Ryukyu", "Okinawan"] },
  {
    name: "Lydian pentatonic",
    tonalName: "lydian pentatonic",
    aliases: ["Chinese", "Amritavarshini"],
  },
  {
    name: "Mixolydian pentatonic",
    tonalName: "mixolydian pentatonic",
    aliases: ["Indian pentatonic"],
  },
  {
    name: "Locrian pentatonic",
    tonalName: "locrian pentatonic",
    aliases: ["minor 7 ♭5 pentatonic"],
  },
  {
    name: "Lydian dominant pentatonic",
    tonalName: "lydian dominant pentatonic",
    aliases: ["dominant ♯11 pentatonic"],
  },
  {
    name: "Lydian augmented pentatonic",
    tonalName: "lydian #5p pentatonic",
    aliases: ["Lydian ♯5 pentatonic"],
  },
  {
    name: "whole-tone pentatonic",
    tonalName: "whole tone pentatonic",
    aliases: ["dominant ♭5 ♭13 pentatonic"],
  },
  {
    name: "superlocrian pentatonic",
    tonalName: "super locrian pentatonic",
    aliases: ["altered pentatonic"],
  },
];
