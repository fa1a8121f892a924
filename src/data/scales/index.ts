import { ESSENTIAL_SCALES } from "./essentials";
import { JAZZ_SCALES } from "./jazz";
import { MODAL_SCALES } from "./modes";
import { PENTATONIC_SCALES } from "./pentatonic";
import { RARE_SCALES } from "./rare";
import { SYMMETRIC_SCALES } from "./symmetric";
import type { ScaleCategory, ScaleDefinition } from "./types";
import { WORLD_SCALES } from "./world";

export { SCALE_CATEGORIES } from "./types";
export type { ScaleCategory, ScaleDefinition } from "./types";

export const SCALE_DEFINITIONS: Record<ScaleCategory, readonly ScaleDefinition[]> = {
  essentials: ESSENTIAL_SCALES,
  modes: MODAL_SCALES,
  pentatonic: PENTATONIC_SCALES,
  jazz: JAZZ_SCALES,
  world: WORLD_SCALES,
  symmetric: SYMMETRIC_SCALES,
  rare: RARE_SCALES,
};
