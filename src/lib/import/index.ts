export { NOTE_NAMES_DIRECTIVE, SOUNDING_KEY_DIRECTIVE } from "./directives";
export { BARS_PER_ROW, formatBarRows, mapBarChords } from "./formatBars";
export { MAX_CHART_BYTES, parseChart } from "./parseChart";
export { escapeText } from "./text";
export type { Chart, ChartNotice, ChartNoticeCode, ChartOptions, ChartSection } from "./types";
