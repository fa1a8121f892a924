import * as ScaleType from "@tonaljs/scale-type";

import {
  SCALE_CATEGORIES,
  SCALE_DEFINITIONS,
  type ScaleCategory,
  type ScaleDefinition,
} from "@/data/scales";

import { normalizeScaleName } from "./normalization";

export type Scale = {
  id: string;
  /** As it follows a root: "minor pentatonic", "Dorian ♯4". */
  name: string;
  aliases: readonly string[];
  category: ScaleCategory;
  /** Ascending tonal intervals from the root, such as "3m". They fix each note's letter. */
  intervals: readonly string[];
};

function toScale(definition: ScaleDefinition, category: ScaleCategory): Scale {
  const { name, aliases } = definition;
  const id = normalizeScaleName(name).replaceAll("#", "sharp").replaceAll(" ", "-");
  const intervals =
    "tonalName" in definition
      ? ScaleType.get(definition.tonalName).intervals
      : definition.intervals.split(" ");
  return { id, name, aliases, category, intervals };
}

export const SCALES: readonly Scale[] = SCALE_CATEGORIES.flatMap((category) =>
  SCALE_DEFINITIONS[category].map((definition) => toScale(definition, category)),
);

/** @example getScale("minor-pentatonic").name // "minor pentatonic" */
export function getScale(scaleId: string): Scale {
  const scale = SCALES.find(({ id }) => id === scaleId);
  if (!scale) throw new RangeError(`scaleId "${scaleId}" is not in the scale catalog`);
  return scale;
}

/** The name on its own, with a capital: "Minor pentatonic". */
export function getScaleTitle({ name }: Scale): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}
