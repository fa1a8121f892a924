import type { PlaybackPattern, TimeSignature } from "@/lib/song";
import type { Mode } from "@/lib/theory";
import type templateText from "@/locales/en/templates.json";

export const GENRES = ["pop", "jazz", "blues", "rock", "folk"] as const;
export type Genre = (typeof GENRES)[number];

export type TemplateSectionName = keyof typeof templateText.sectionNames;

/** `id` and each section's `name` are keys of the `templates` text namespace. */
export type Template = {
  id: keyof typeof templateText.templates;
  genre: Genre;
  mode: Mode;
  timeSignature: TimeSignature;
  tempo: number;
  playbackPattern: PlaybackPattern;
  /** `degrees` holds Roman labels between bar lines: "I | vi | ii7 V7" ends with a split bar. */
  sections: { name: TemplateSectionName; degrees: string }[];
};
