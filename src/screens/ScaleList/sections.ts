import type { ScaleCategory, ScaleSearchResult } from "@/lib/scales";
import type { Level } from "@/stores/settings";

/** The level changes the order only: every level lists every category. */
export const CATEGORIES_BY_LEVEL: Record<Level, readonly ScaleCategory[]> = {
  beginner: ["essentials", "modes", "pentatonic", "jazz", "world", "symmetric", "rare"],
  intermediate: ["modes", "essentials", "jazz", "pentatonic", "world", "symmetric", "rare"],
  advanced: ["jazz", "modes", "symmetric", "essentials", "world", "pentatonic", "rare"],
};

/** A null `category` marks the single section of search results. */
export type ScaleSection = {
  key: string;
  category: ScaleCategory | null;
  data: ScaleSearchResult[];
};

/** Search results keep their ranking in one section. Otherwise each category is a section. */
export function buildSections(
  matches: ScaleSearchResult[],
  level: Level,
  isSearching: boolean,
): ScaleSection[] {
  const sections: ScaleSection[] = isSearching
    ? [{ key: "results", category: null, data: matches }]
    : CATEGORIES_BY_LEVEL[level].map((category) => ({
        key: category,
        category,
        data: matches.filter(({ scale }) => scale.category === category),
      }));
  return sections.filter(({ data }) => data.length > 0);
}
