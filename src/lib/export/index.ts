export { formatChordPro } from "./chordPro";
export { encodeMidi } from "./midi";
export { toFileName } from "./fileName";
export { renderLeadSheetHtml } from "./leadSheet";
export {
  getRegionPaperSize,
  PAGE_MARGIN,
  PAPER_DIMENSIONS,
  type PaperSize,
} from "./leadSheet/paper";
export type { LeadSheetFonts, LeadSheetOptions } from "./leadSheet/types";
