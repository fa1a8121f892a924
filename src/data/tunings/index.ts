import type { Instrument } from "@/lib/instruments/types";

/** `notes` lists the open strings in physical order, from the string drawn at the bottom. */
export type TuningPreset = { slug: string; name: string; notes: string };

/** The first preset of each instrument is its default. A slug is stored in settings: keep it. */
export const TUNING_PRESETS: Record<Instrument, readonly [TuningPreset, ...TuningPreset[]]> = {
  guitar: [
    { slug: "standard", name: "Standard", notes: "E2 A2 D3 G3 B3 E4" },
    { slug: "drop-d", name: "Drop D", notes: "D2 A2 D3 G3 B3 E4" },
    { slug: "half-step-down", name: "Half step down", notes: "Eb2 Ab2 Db3 Gb3 Bb3 Eb4" },
    { slug: "whole-step-down", name: "Whole step down", notes: "D2 G2 C3 F3 A3 D4" },
    { slug: "drop-c", name: "Drop C", notes: "C2 G2 C3 F3 A3 D4" },
    { slug: "double-drop-d", name: "Double drop D", notes: "D2 A2 D3 G3 B3 D4" },
    { slug: "dadgad", name: "DADGAD", notes: "D2 A2 D3 G3 A3 D4" },
    { slug: "open-g", name: "Open G", notes: "D2 G2 D3 G3 B3 D4" },
    { slug: "open-d", name: "Open D", notes: "D2 A2 D3 F#3 A3 D4" },
    { slug: "open-e", name: "Open E", notes: "E2 B2 E3 G#3 B3 E4" },
    { slug: "open-a", name: "Open A", notes: "E2 A2 E3 A3 C#4 E4" },
    { slug: "open-c", name: "Open C", notes: "C2 G2 C3 G3 C4 E4" },
    { slug: "open-d-minor", name: "Open D minor", notes: "D2 A2 D3 F3 A3 D4" },
    { slug: "all-fourths", name: "All fourths", notes: "E2 A2 D3 G3 C4 F4" },
    { slug: "baritone", name: "Baritone", notes: "B1 E2 A2 D3 F#3 B3" },
    { slug: "seven-string", name: "7-string", notes: "B1 E2 A2 D3 G3 B3 E4" },
    { slug: "seven-string-drop-a", name: "7-string drop A", notes: "A1 E2 A2 D3 G3 B3 E4" },
    { slug: "eight-string", name: "8-string", notes: "F#1 B1 E2 A2 D3 G3 B3 E4" },
  ],
  piano: [{ slug: "standard", name: "Standard", notes: "" }],
  bass: [
    { slug: "standard", name: "Standard", notes: "E1 A1 D2 G2" },
    { slug: "drop-d", name: "Drop D", notes: "D1 A1 D2 G2" },
    { slug: "half-step-down", name: "Half step down", notes: "Eb1 Ab1 Db2 Gb2" },
    { slug: "whole-step-down", name: "Whole step down", notes: "D1 G1 C2 F2" },
    { slug: "five-string", name: "5-string", notes: "B0 E1 A1 D2 G2" },
    { slug: "five-string-high-c", name: "5-string high C", notes: "E1 A1 D2 G2 C3" },
    { slug: "six-string", name: "6-string", notes: "B0 E1 A1 D2 G2 C3" },
  ],
  ukulele: [
    { slug: "standard", name: "Standard", notes: "G4 C4 E4 A4" },
    { slug: "low-g", name: "Low G", notes: "G3 C4 E4 A4" },
    { slug: "baritone", name: "Baritone", notes: "D3 G3 B3 E4" },
    { slug: "d-tuning", name: "D tuning", notes: "A4 D4 F#4 B4" },
    { slug: "slack-key", name: "Slack key", notes: "G4 C4 E4 G4" },
  ],
  violin: [
    { slug: "standard", name: "Standard", notes: "G3 D4 A4 E5" },
    { slug: "cross-a", name: "Cross A", notes: "A3 E4 A4 E5" },
    { slug: "cross-g", name: "Cross G", notes: "G3 D4 G4 D5" },
    { slug: "high-bass", name: "High bass", notes: "A3 D4 A4 E5" },
    { slug: "calico", name: "Calico", notes: "A3 E4 A4 C#5" },
    { slug: "five-string", name: "5-string", notes: "C3 G3 D4 A4 E5" },
  ],
  viola: [
    { slug: "standard", name: "Standard", notes: "C3 G3 D4 A4" },
    { slug: "cross-d", name: "Cross D", notes: "D3 A3 D4 A4" },
    { slug: "half-step-up", name: "Half step up", notes: "Db3 Ab3 Eb4 Bb4" },
  ],
  cello: [
    { slug: "standard", name: "Standard", notes: "C2 G2 D3 A3" },
    { slug: "bach-fifth-suite", name: "Bach’s fifth suite", notes: "C2 G2 D3 G3" },
    { slug: "kodaly-sonata", name: "Kodály’s sonata", notes: "B1 F#2 D3 A3" },
    { slug: "five-string", name: "5-string", notes: "C2 G2 D3 A3 E4" },
  ],
};
