export { NOTE_NAMES_DIRECTIVE, SOUNDING_KEY_DIRECTIVE } from "./directives";
export { BARS_PER_ROW, formatBarRows, mapBarChords } from "./formatBars";
export { isChartTooLong, MAX_CHART_BYTES, parseChart } from "./parseChart";
export * from "./songCharts";
export { escapeText } from "./text";
export type { Chart, ChartError, ChartNotice, ChartNoticeCode, ChartOptions } from "./types";
