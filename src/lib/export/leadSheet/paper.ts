export type PaperSize = "a4" | "letter";

/** In points. */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** In points, on all four sides. */
export const PAGE_MARGIN = 38;

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

/** @param regionCode An ISO 3166-1 alpha-2 code, or null when the device reports none. */
export function getRegionPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? "letter" : "a4";
}
