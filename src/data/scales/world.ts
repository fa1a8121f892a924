import type { ScaleDefinition } from "./types";

export const WORLD_SCALES: readonly ScaleDefinition[] = [
  {
    name: "double harmonic major",
    tonalName: "double harmonic major",
    aliases: ["Byzantine", "Arabic", "Hijaz Kar", "Bhairav"],
  },
  {
    name: "Hungarian minor",
    tonalName: "hungarian minor",
    aliases: ["double harmonic minor", "Nawa Athar"],
  },
  { name: "Hungarian major", tonalName: "hungarian major", aliases: ["Lydian dominant ♯9"] },
  { name: "Neapolitan minor", tonalName: "neapolitan minor", aliases: ["harmonic minor ♭2"] },
  { name: "Neapolitan major", tonalName: "neapolitan major", aliases: ["melodic minor ♭2"] },
  { name: "Persian", tonalName: "persian", aliases: ["double harmonic ♭5"] },
  { name: "Tsinganikos", tonalName: "oriental", aliases: ["Oriental", "Mixolydian ♭2 ♭5"] },
  { name: "Spanish eight-tone", intervals: "1P 2m 3m 3M 4P 5d 6m 7m", aliases: ["Esplá’s scale"] },
  { name: "flamenco", tonalName: "spanish heptatonic", aliases: ["Spanish Phrygian"] },
  { name: "Hirajōshi", tonalName: "hirajoshi", aliases: ["Aeolian pentatonic"] },
  { name: "In", tonalName: "kumoijoshi", aliases: ["Miyako-bushi", "Sakura", "Kumoijōshi"] },
  { name: "Insen", tonalName: "in-sen", aliases: ["In-sen"] },
  { name: "Iwato", tonalName: "iwato", aliases: ["Hirajōshi mode 2"] },
  {
    name: "Kumoi",
    tonalName: "flat three pentatonic",
    aliases: ["Akebono", "Dorian pentatonic", "Shivaranjani"],
  },
  { name: "Pelog", tonalName: "pelog", aliases: ["Balinese", "Selisir", "Phrygian pentatonic"] },
  { name: "Todi", tonalName: "todi raga", aliases: ["raga Todi", "Shubhapantuvarali"] },
  {
    name: "Purvi",
    tonalName: "double harmonic lydian",
    aliases: ["raga Poorvi", "Kamavardhini", "double harmonic Lydian"],
  },
  {
    name: "Marwa",
    intervals: "1P 2m 3M 4A 5P 6M 7M",
    aliases: ["raga Marva", "Gamanashrama", "Lydian ♭2"],
  },
  { name: "Hamsadhwani", intervals: "1P 2M 3M 5P 7M", aliases: ["raga Hansadhvani"] },
  { name: "Abhogi", intervals: "1P 2M 3m 4P 6M", aliases: ["raga Abhogi"] },
  { name: "Chandrakauns", intervals: "1P 3m 4P 6m 7M", aliases: ["raga Chandrakauns"] },
  { name: "P’yŏngjo", tonalName: "piongio", aliases: ["Piongio", "Mixolydian hexatonic"] },
  {
    name: "Ichikotsuchō",
    intervals: "1P 2M 3M 4P 4A 5P 6M 7M",
    aliases: ["Ichikosucho", "major-Lydian"],
  },
];
