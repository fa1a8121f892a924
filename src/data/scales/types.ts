export const SCALE_CATEGORIES = [
  "essentials",
  "modes",
  "pentatonic",
  "jazz",
  "world",
  "symmetric",
  "rare",
] as const;

export type ScaleCategory = (typeof SCALE_CATEGORIES)[number];

/**
 * `name` is written as it follows a root: "minor pentatonic", "Dorian". The formula comes from
 * tonal's dictionary, or from `intervals` where tonal lacks the scale or spells it unusually.
 */
export type ScaleDefinition = { name: string; aliases: readonly string[] } & (
  | { tonalName: string }
  | { intervals: string }
);
